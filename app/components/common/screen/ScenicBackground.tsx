import { BlurTargetView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BACKGROUNDS, type SceneId } from '../../../constants/artwork';
import { applyOpacity, OVERLAY_COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/layout';
import { TRANSITION_DURATION_MS } from '../../../constants/motion';
import { useTheme } from '../../../contexts/ThemeContext';
import { useUserData } from '../../../contexts/UserDataContext';
import { Artwork } from '../Artwork';
import { BlurTargetContext } from '../GlassBlur';
import { AmbientParticles } from './AmbientParticles';

interface ScenicBackgroundProps extends PropsWithChildren {
  sceneId: SceneId;
  /** The y coordinate where content starts to cover the picture. The scene's subject is placed above it. */
  contentTop: number;
  headerHeight: number;
  /** A destination's card picture, shown above `contentTop` instead of the scene. */
  artwork?: number;
  /** Lightens the wash behind the header while the header shows no text. */
  washStyle?: AnimatedStyle<ViewStyle>;
}

const SCENE_ASPECT_RATIO = 2340 / 1080;
/** A sheet that rests higher than this covers the subject, which would otherwise sit behind the header. */
const MIN_SUBJECT_BOTTOM = 250;
/** On a wide window the subject is taller than the space above the sheet. This keeps its top in view. */
const MAX_CROP_FRACTION = 0.26;
const WASH_OPACITY = 0.64;
/** The header's padding under its text, where the wash may already fade. */
const HEADER_PADDING = 6;
const WASH_FADE_HEIGHT = 44;

export function ScenicBackground({
  sceneId,
  contentTop,
  headerHeight,
  artwork,
  washStyle,
  children,
}: ScenicBackgroundProps) {
  const { colors, isDark, isMotionReduced } = useTheme();
  const hasParticles = useUserData((data) => data.settings.particles) && !isMotionReduced;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const blurTarget = useRef<View>(null);

  const scene = BACKGROUNDS[sceneId];
  const sceneHeight = Math.max(width * SCENE_ASPECT_RATIO, height);
  const subjectOverflow = sceneHeight * scene.subjectBottom - Math.max(contentTop, MIN_SUBJECT_BOTTOM);
  const sceneTop = -Math.max(0, Math.min(subjectOverflow, sceneHeight * MAX_CROP_FRACTION));
  const washColor = isDark ? OVERLAY_COLORS.nightSky : scene.skyColor;
  const washHeight = insets.top + headerHeight - HEADER_PADDING + WASH_FADE_HEIGHT;
  const getWashColor = (fraction: number) => applyOpacity(washColor, WASH_OPACITY * fraction);

  return (
    <View style={[styles.screen, { backgroundColor: colors.ground }]}>
      <BlurTargetView ref={blurTarget} style={styles.picture}>
        {artwork === undefined ? (
          <Artwork
            source={isDark ? scene.night : scene.day}
            transitionMs={isMotionReduced ? 0 : TRANSITION_DURATION_MS}
            style={{ marginTop: sceneTop, height: Math.max(sceneHeight, height - sceneTop) }}
          />
        ) : (
          <Artwork source={artwork} style={{ height: contentTop + RADII.sheet }} />
        )}
        <Animated.View style={[styles.wash, washStyle]}>
          <LinearGradient
            colors={[getWashColor(1), getWashColor(1), getWashColor(0.35), getWashColor(0)]}
            locations={[0, 1 - WASH_FADE_HEIGHT / washHeight, 1 - WASH_FADE_HEIGHT / 2 / washHeight, 1]}
            style={{ height: washHeight }}
          />
        </Animated.View>
      </BlurTargetView>
      {hasParticles && <AmbientParticles sceneId={sceneId} />}
      <BlurTargetContext value={blurTarget}>{children}</BlurTargetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  picture: { position: 'absolute', inset: 0, overflow: 'hidden' },
  wash: { position: 'absolute', top: 0, left: 0, right: 0 },
});
