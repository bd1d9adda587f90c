import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { RADII } from '../../../constants/layout';
import { ScrimContent } from '../Artwork';

interface HeroScrimProps {
  /** The y coordinate of the sheet at rest. */
  contentTop: number;
  heroHeight: number;
  style: AnimatedStyle<ViewStyle>;
}

const FADE_HEIGHT = 90;

/** Darkens the picture behind the hero text and under the sheet's rounded corners. */
export function HeroScrim({ contentTop, heroHeight, style }: HeroScrimProps) {
  return (
    <Animated.View style={[styles.scrim, { top: contentTop - heroHeight - FADE_HEIGHT }, style]}>
      <ScrimContent fadeHeight={FADE_HEIGHT}>
        <View style={{ height: heroHeight + RADII.sheet }} />
      </ScrimContent>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
