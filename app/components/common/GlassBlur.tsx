import { BlurView } from 'expo-blur';
import { createContext, useContext, type RefObject } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';

/** Android blurs only a view that it is pointed at. ScenicBackground provides that view. */
export const BlurTargetContext = createContext<RefObject<View | null> | undefined>(undefined);

/**
 * Fills its parent with the blurred artwork, or with an opaque ground under Reduce Transparency. A blur
 * needs its own corner radii in `style`.
 */
export function GlassBlur({ style }: { style: ViewStyle }) {
  const { colors, isDark, isTransparencyReduced } = useTheme();
  const blurTarget = useContext(BlurTargetContext);
  if (isTransparencyReduced)
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]} />;
  return (
    <BlurView
      intensity={60}
      tint={isDark ? 'systemUltraThinMaterialDark' : 'systemUltraThinMaterialLight'}
      blurTarget={blurTarget}
      blurMethod="dimezisBlurViewSdk31Plus"
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
