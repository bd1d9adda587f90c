import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';

const PROMISES = [
  { id: 'offline', icon: 'airplane', gradient: 'blue' },
  { id: 'noTracking', icon: 'eye-off', gradient: 'violet' },
  { id: 'noPermissions', icon: 'hand-left', gradient: 'orange' },
  { id: 'ownership', icon: 'key', gradient: 'green' },
] as const;

export function PrivacyPromises() {
  const { t } = useTranslation();
  return (
    <Card>
      {PROMISES.map(({ id, icon, gradient }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <Row gap={SPACING.stack} style={{ alignItems: 'flex-start' }}>
            <IconTile icon={icon} gradient={gradient} />
            <Column isFlexible gap={2}>
              <AppText preset="strong">{t(`settings.about.promises.${id}.title`)}</AppText>
              <AppText color="muted">{t(`settings.about.promises.${id}.message`)}</AppText>
            </Column>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
