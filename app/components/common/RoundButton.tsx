import { StyleSheet } from 'react-native';
import { OVERLAY_COLORS } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { RADII, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface RoundButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `glass` is for a header, `onImage` for artwork and `plain` for a list row. */
  variant?: 'glass' | 'onImage' | 'plain' | 'primary';
  iconColor?: string;
  /** Makes the button a toggle. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'glass',
  iconColor,
  isChecked,
  isDisabled,
}: RoundButtonProps) {
  const { colors } = useTheme();
  const isToggle = isChecked !== undefined;
  const { surface, color } = {
    glass: {
      surface: { backgroundColor: colors.glass, borderColor: colors.border, borderWidth: 1 },
      color: colors.text,
    },
    onImage: { surface: { backgroundColor: OVERLAY_COLORS.pill }, color: colors.onImage },
    plain: { surface: null, color: colors.muted },
    primary: { surface: null, color: colors.onImage },
  }[variant];
  return (
    <PressableScale
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      hasHaptic={isToggle}
      onPress={onPress}
      style={[styles.button, surface]}
    >
      {variant === 'primary' && <GradientFill name="primary" borderRadius={RADII.round} />}
      <Icon name={icon} size={21} customColor={iconColor ?? color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
