import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { GlassBlur } from './GlassBlur';

/** A card directly over artwork. Blur is too costly for list rows, which use Card. */
export function GlassCard({ style, children, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { borderColor: colors.border }, style]} {...viewProps}>
      <GlassBlur style={styles.blur} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.glass }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blur: { borderRadius: RADII.card, overflow: 'hidden' },
  card: {
    borderWidth: 1,
    borderRadius: RADII.card,
    padding: SPACING.stack,
    gap: SPACING.stack,
    overflow: 'hidden',
  },
});
