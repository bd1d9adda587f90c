import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` is one of a group, `checkbox` a toggle, and `button` an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: string;
  /** For a chip directly over artwork. */
  isGlass?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
  iconColor,
  isGlass,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const textColor = isSelected ? 'onImage' : 'text';
  const surface = isGlass
    ? { backgroundColor: colors.glass, borderColor: colors.border }
    : { backgroundColor: colors.card, borderColor: colors.divider };
  return (
    <PressableScale
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hasHaptic={role !== 'button'}
      onPress={onPress}
      style={[styles.chip, isSelected ? styles.selected : surface, style]}
    >
      {isSelected && <GradientFill name="primary" borderRadius={RADII.round} />}
      {icon && (
        <Icon name={icon} size={16} color={textColor} customColor={isSelected ? undefined : iconColor} />
      )}
      <AppText preset="label" color={textColor} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 13,
    borderRadius: RADII.round,
    borderWidth: 1,
  },
  selected: { borderWidth: 0, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
