import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { PRESS_DURATION_MS, PRESS_SCALE } from '../../constants/motion';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It shrinks while pressed, or only dims under reduced motion. */
export function PressableScale({
  onPress,
  hasHaptic,
  style,
  role = 'button',
  disabled,
  ...pressableProps
}: PressableScaleProps) {
  const { isMotionReduced } = useTheme();
  const { playHaptic } = useServices();
  const [isPressed, setIsPressed] = useState(false);

  function handlePress() {
    if (hasHaptic) playHaptic();
    onPress();
  }

  const feedbackStyle = isMotionReduced
    ? { opacity: isPressed ? 0.7 : 1 }
    : {
        transform: [{ scale: isPressed ? PRESS_SCALE : 1 }],
        transitionProperty: 'transform' as const,
        transitionDuration: PRESS_DURATION_MS,
      };

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, feedbackStyle, disabled && { opacity: 0.45 }]}
      {...pressableProps}
    />
  );
}
