import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';

export interface IconLabelProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

export function IconLabel({ icon, tone, title, description }: IconLabelProps) {
  return (
    <Row gap={SPACING.stack} style={{ flexShrink: 1, flexGrow: 1 }}>
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible gap={1}>
        <AppText preset="strong">{title}</AppText>
        <AppText preset="caption" color="muted">
          {description}
        </AppText>
      </Column>
    </Row>
  );
}
