import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { RingChart } from './RingChart';

interface ProgressRingProps {
  /** 0 to 100. */
  value: number;
  accessibilityLabel: string;
  size?: keyof typeof RING_SIZES;
  /** A word under the number, at the larger sizes. */
  caption?: string;
  /** Defaults to rose, and to green at 100. */
  color?: string;
}

const RING_SIZES = {
  small: { diameter: 52, strokeWidth: 5, preset: 'strong' },
  medium: { diameter: 76, strokeWidth: 6, preset: 'heading' },
  large: { diameter: 104, strokeWidth: 9, preset: 'title' },
} as const;

export function ProgressRing({
  value,
  accessibilityLabel,
  size = 'small',
  caption,
  color,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const { diameter, strokeWidth, preset } = RING_SIZES[size];
  const arcColor = color ?? (value === 100 ? colors.successFill : colors.progressFill);
  const arcs = value > 0 ? [{ start: 0, length: value / 100, color: arcColor }] : [];
  return (
    <RingChart
      diameter={diameter}
      strokeWidth={strokeWidth}
      arcs={arcs}
      hasRoundCaps
      accessibilityLabel={accessibilityLabel}
    >
      <AppText preset={preset} maxFontSizeMultiplier={1.15}>
        {value}
      </AppText>
      {caption && (
        <AppText
          preset="caption"
          color="muted"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </RingChart>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: -4, maxWidth: '76%' },
});
