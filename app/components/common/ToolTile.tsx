import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { useCardStyle } from './Card';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';

interface ToolTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A small card in a two-column TileGrid that opens a tool. */
export function ToolTile({ icon, tone, title, subtitle, onPress }: ToolTileProps) {
  return (
    <PressableScale onPress={onPress} style={[useCardStyle(true), styles.tile]}>
      <IconTile icon={icon} tone={tone} size={38} />
      <Column isFlexible>
        <AppText preset="strong" style={styles.title}>
          {title}
        </AppText>
        <AppText preset="caption" color="muted">
          {subtitle}
        </AppText>
      </Column>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  title: { fontSize: 14 },
});
