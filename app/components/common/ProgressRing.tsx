import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';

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
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={styles.graphic}>
        <Circle {...circleProps} stroke={colors.track} />
        {value > 0 && (
          <Circle
            {...circleProps}
            stroke={color ?? (value === 100 ? colors.successFill : colors.progressFill)}
            strokeLinecap="round"
            strokeDasharray={[(circumference * value) / 100, circumference]}
          />
        )}
      </Svg>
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
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { marginTop: -4, maxWidth: '76%' },
});
