import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Artwork, ScrimContent } from './Artwork';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface ArtworkTileProps {
  source: number;
  label: string;
  /** A count in the top corner. */
  detail?: string;
  /** Makes the tile one option of a group. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ArtworkTile({ source, label, detail, isSelected, onPress, style }: ArtworkTileProps) {
  const { colors } = useTheme();
  const isOption = isSelected !== undefined;
  return (
    <PressableScale
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      hasHaptic={isOption}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.track }, style]}
    >
      <Artwork source={source} />
      <ScrimContent>
        <AppText preset="strong" color="onImage" maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
      </ScrimContent>
      {detail !== undefined && (
        <View style={styles.detail}>
          <Badge tone="onImage" label={detail} />
        </View>
      )}
      {isSelected && (
        <View style={[styles.selection, { borderColor: colors.progressFill }]}>
          <View style={[styles.innerRing, { borderColor: colors.onImage }]} />
          <View
            style={[styles.checkmark, { backgroundColor: colors.progressFill, borderColor: colors.onImage }]}
          >
            <Icon name="checkmark" size={16} color="onImage" />
          </View>
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: 126, justifyContent: 'flex-end', borderRadius: RADII.card, overflow: 'hidden' },
  detail: { position: 'absolute', top: 10, right: 10 },
  selection: { position: 'absolute', inset: 0, borderWidth: 3, borderRadius: RADII.card },
  innerRing: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADII.card - 3 },
  checkmark: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
