import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { PRESS_DURATION_MS } from '../../constants/motion';
import { useTheme } from '../../contexts/ThemeContext';
import { PressableScale } from '../common/PressableScale';
import { IconLabel, type IconLabelProps } from './IconLabel';

interface SwitchRowProps extends IconLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The whole row is the switch, since the system's own control is smaller than a touch target. */
export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps) {
  const { colors, isMotionReduced } = useTheme();
  const thumbStyle = {
    backgroundColor: colors.onImage,
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform' as const,
    transitionDuration: isMotionReduced ? 0 : PRESS_DURATION_MS,
  };
  return (
    <PressableScale
      role="switch"
      aria-checked={isOn}
      hasHaptic
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <IconLabel {...labelProps} />
      <View style={[styles.track, { backgroundColor: isOn ? colors.progressFill : colors.outline }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.stack, minHeight: TOUCH_TARGET_SIZE },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.round },
});
