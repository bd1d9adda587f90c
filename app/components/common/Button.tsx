import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SHADOWS, type ColorName } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { BUTTON_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANT_COLORS = {
  primary: { text: 'onImage', fill: null },
  soft: { text: 'accent', fill: 'accentSoft' },
  neutral: { text: 'text', fill: 'track' },
  success: { text: 'success', fill: 'successSoft' },
  plain: { text: 'accent', fill: null },
} satisfies Record<string, { text: ColorName; fill: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Names the button when `label` alone is ambiguous, as in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { text, fill } = VARIANT_COLORS[variant];
  const isPrimary = variant === 'primary';
  const borderRadius = isCompact ? RADII.tile + 2 : RADII.button;
  return (
    <PressableScale
      onPress={onPress}
      hasHaptic={isPrimary}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        { borderRadius },
        fill && { backgroundColor: colors[fill] },
        isPrimary && !isCompact && { boxShadow: SHADOWS.primaryButton },
        style,
      ]}
    >
      {isPrimary && <GradientFill name="primary" borderRadius={borderRadius} />}
      {icon && !isTextLarge && <Icon name={icon} size={isCompact ? 16 : 19} color={text} />}
      <AppText preset={isCompact ? 'label' : 'button'} color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, gap: SPACING.xs, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
