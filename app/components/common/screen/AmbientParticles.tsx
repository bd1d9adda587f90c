import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import type { SceneId } from '../../../constants/artwork';
import { PARTICLE_STYLES, PARTICLES_BY_SCENE } from '../../../constants/particles';
import { useTheme } from '../../../contexts/ThemeContext';

const PARTICLE_COUNT = 16;
// Multiples of an irrational number spread evenly modulo 1, so no random source is needed.
const GOLDEN_RATIO = 1.618034;

function createDriftKeyframes(verticalDistance: number) {
  return css.keyframes({
    '0%': { opacity: 0, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
    '20%': { opacity: 0.9 },
    '50%': { transform: [{ translateX: 22 }, { translateY: verticalDistance / 2 }, { rotate: '120deg' }] },
    '80%': { opacity: 0.7 },
    '100%': {
      opacity: 0,
      transform: [{ translateX: -8 }, { translateY: verticalDistance }, { rotate: '260deg' }],
    },
  });
}

const FALLING_KEYFRAMES = createDriftKeyframes(220);
const RISING_KEYFRAMES = createDriftKeyframes(-90);

/** Reanimated runs these keyframes on the UI thread. They pause while the screen is covered. */
export function AmbientParticles({ sceneId }: { sceneId: SceneId }) {
  const isFocused = useIsFocused();
  const { isDark } = useTheme();
  const { isFalling, shape } = PARTICLE_STYLES[PARTICLES_BY_SCENE[sceneId][isDark ? 'night' : 'day']];
  return (
    <View testID="ambient-particles" style={styles.layer}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => {
        const offset = (index * GOLDEN_RATIO) % 1;
        return (
          <Animated.View
            key={index}
            style={{
              ...shape,
              position: 'absolute',
              left: `${((index + 0.5) / PARTICLE_COUNT) * 100}%`,
              top: (isFalling ? 20 : 160) + offset * 200,
              opacity: 0,
              animationName: isFalling ? FALLING_KEYFRAMES : RISING_KEYFRAMES,
              animationDuration: 8000 + offset * 6000,
              animationDelay: (index % 7) * 900,
              animationIterationCount: 'infinite',
              animationTimingFunction: 'linear',
              animationPlayState: isFocused ? 'running' : 'paused',
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
