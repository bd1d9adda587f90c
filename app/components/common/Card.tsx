import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SHADOWS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface CardProps extends ViewProps {
  isSmall?: boolean;
}

/** The look of a card inside a sheet, for a pressable that is itself the card. */
export function useCardStyle(isSmall = false): ViewStyle {
  const { colors, isDark } = useTheme();
  return {
    ...(isSmall ? styles.small : styles.regular),
    backgroundColor: colors.card,
    borderColor: colors.border,
    boxShadow: isDark ? undefined : SHADOWS.card,
  };
}

export function Card({ isSmall, style, ...viewProps }: CardProps) {
  return <View style={[useCardStyle(isSmall), style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  regular: { borderWidth: 1, borderRadius: RADII.card, padding: SPACING.gutter, gap: SPACING.stack },
  small: { borderWidth: 1, borderRadius: RADII.button, padding: SPACING.stack, gap: SPACING.sm },
});
