import { Image, type ImageStyle } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getScrimColor } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';

interface ArtworkProps {
  source: number;
  /** Defaults to filling the parent. */
  style?: StyleProp<ImageStyle>;
  /** The duration of the cross-fade when `source` changes. */
  transitionMs?: number;
}

/** A decorative bundled picture, cropped to cover its box. */
export function Artwork({ source, style = StyleSheet.absoluteFill, transitionMs }: ArtworkProps) {
  return (
    <Image
      source={source}
      contentFit="cover"
      transition={transitionMs}
      cachePolicy="memory"
      accessibilityLabel=""
      accessible={false}
      style={style}
    />
  );
}

export function Thumbnail({ source, size }: { source: number; size: number }) {
  return (
    <Artwork
      source={source}
      style={{ width: size, height: size, borderRadius: size > 56 ? RADII.button : RADII.tile }}
    />
  );
}

interface ScrimContentProps extends PropsWithChildren {
  /** The height above the children over which the scrim fades in. */
  fadeHeight?: number;
  style?: StyleProp<ViewStyle>;
}

/** White text at the bottom of a picture. The scrim grows with the text and is at least 60% behind it. */
export function ScrimContent({ fadeHeight = 44, style, children }: ScrimContentProps) {
  return (
    <View>
      <LinearGradient
        colors={[getScrimColor(0), getScrimColor(0.18), getScrimColor(0.6)]}
        locations={[0, 0.4, 1]}
        style={{ height: fadeHeight }}
      />
      <LinearGradient colors={[getScrimColor(0.6), getScrimColor(0.8)]} style={[styles.scrimContent, style]}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  scrimContent: { paddingHorizontal: 14, paddingBottom: SPACING.stack },
});
