import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';

interface FactProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}

/** A labelled value in a two-column TileGrid. */
export function Fact({ icon, tone, label, value }: FactProps) {
  return (
    <Row accessible aria-label={`${label}: ${value}`} role="group" gap={SPACING.sm}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Column isFlexible>
        <AppText preset="caption" color="muted">
          {label}
        </AppText>
        <AppText preset="strong" style={styles.value}>
          {value}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { fontSize: 14 },
});
