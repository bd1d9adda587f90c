import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';

interface RingChartProps extends PropsWithChildren {
  diameter: number;
  strokeWidth: number;
  /** `start` and `length` are fractions of the ring, clockwise from the top. */
  arcs: { start: number; length: number; color: string }[];
  hasRoundCaps?: boolean;
  /** The chart's text equivalent. */
  accessibilityLabel: string;
}

/** Draws arcs on a track, around its children. */
export function RingChart({
  diameter,
  strokeWidth,
  arcs,
  hasRoundCaps,
  accessibilityLabel,
  children,
}: RingChartProps) {
  const { colors } = useTheme();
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
        {arcs.map(({ start, length, color }) => (
          <Circle
            key={start}
            {...circleProps}
            stroke={color}
            strokeLinecap={hasRoundCaps ? 'round' : 'butt'}
            strokeDasharray={[length * circumference, circumference]}
            strokeDashoffset={-start * circumference}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
