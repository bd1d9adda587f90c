import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';

interface TipRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}

/** A piece of advice inside a Card. */
export function TipRow({ icon, tone, title, text }: TipRowProps) {
  return (
    <Row accessible gap={SPACING.stack} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible gap={2}>
        <AppText preset="strong">{title}</AppText>
        <AppText color="muted">{text}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
