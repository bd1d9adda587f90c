import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADII } from '../../constants/layout';
import { TRANSITION_DURATION_MS } from '../../constants/motion';
import { useTheme } from '../../contexts/ThemeContext';

interface ProgressBarProps {
  /** 0 to 1. Larger values fill the bar. */
  fraction: number;
  color?: string;
}

/** Decorative: the text beside a bar states its value. */
export function ProgressBar({ fraction, color }: ProgressBarProps) {
  const { colors, isMotionReduced } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View
        style={[
          styles.fill,
          { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: color ?? colors.progressFill },
          !isMotionReduced && { transitionProperty: 'width', transitionDuration: TRANSITION_DURATION_MS },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.round },
});
