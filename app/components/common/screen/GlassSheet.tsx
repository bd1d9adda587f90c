import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { BACKGROUNDS, type SceneId } from '../../../constants/artwork';
import { applyOpacity } from '../../../constants/colors';
import { RADII } from '../../../constants/layout';
import { useTheme } from '../../../contexts/ThemeContext';
import { GlassBlur } from '../GlassBlur';

interface GlassSheetProps {
  sceneId: SceneId;
  restOffset: number;
  scrollOffset: SharedValue<number>;
}

const FADE_HEIGHT = 220;

/** The surface behind a screen's content. It follows the scroll offset up to the header, on the UI thread. */
export function GlassSheet({ sceneId, restOffset, scrollOffset }: GlassSheetProps) {
  const { colors, isDark } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, restOffset - scrollOffset.get()) }],
  }));
  const topColor = applyOpacity(isDark ? colors.ground : colors.solid, 0.86);
  const bottomColor = applyOpacity(isDark ? colors.ground : BACKGROUNDS[sceneId].tintColor, 0.95);
  return (
    <View style={styles.clip}>
      <Animated.View style={[styles.sheet, styles.corners, positionStyle]}>
        <GlassBlur style={styles.corners} />
        <LinearGradient colors={[topColor, bottomColor]} style={{ height: FADE_HEIGHT }} />
        <View style={{ flex: 1, backgroundColor: bottomColor }} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  sheet: { flex: 1 },
  corners: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
});
