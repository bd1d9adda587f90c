import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { STAGGER_DELAY_MS, TRANSITION_DURATION_MS } from '../../constants/motion';
import { useTheme } from '../../contexts/ThemeContext';

interface FadeInProps extends PropsWithChildren {
  /** Position in a staggered group. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

const FADE_AND_RISE = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: 14 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
});

export function FadeIn({ index = 0, style, children }: FadeInProps) {
  const { isMotionReduced } = useTheme();
  const animationStyle = {
    animationName: FADE_AND_RISE,
    animationDuration: TRANSITION_DURATION_MS,
    animationDelay: index * STAGGER_DELAY_MS,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  } as const;
  return <Animated.View style={[style, !isMotionReduced && animationStyle]}>{children}</Animated.View>;
}
