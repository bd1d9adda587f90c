import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/layout';
import { useCatalogText } from '../../hooks/useCatalogText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';

interface DayCardProps extends PropsWithChildren {
  day: number;
  dayTitleId: string;
}

export function DayCard({ day, dayTitleId, children }: DayCardProps) {
  const { t } = useTranslation();
  const { getContentText } = useCatalogText();
  return (
    <Card>
      <Row accessible role="heading" gap={SPACING.md}>
        <Badge tone="accent" label={t('catalog.dayNumber', { day })} />
        <AppText preset="heading" style={{ flex: 1 }}>
          {getContentText('plans.dayTitles', dayTitleId)}
        </AppText>
      </Row>
      <Column>{children}</Column>
    </Card>
  );
}
