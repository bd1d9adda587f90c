import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SceneId } from '../../../constants/artwork';
import { CONTENT_COLUMN, HEADER_HEIGHT, RADII, SPACING } from '../../../constants/layout';
import { useTheme } from '../../../contexts/ThemeContext';
import { Row } from '../Stack';
import { GlassSheet } from './GlassSheet';
import { HeroScrim } from './HeroScrim';
import { ScenicBackground } from './ScenicBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  sceneId: SceneId;
  /** A destination's picture, shown instead of the scene. */
  artwork?: number;
  /** How much of the picture shows above the sheet at rest. Use `small` where the keyboard opens at once. */
  pictureSize?: keyof typeof PICTURE_HEIGHT_FRACTIONS;
  /** White text over the bottom of the picture. The header's title then appears only as the sheet rises. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. It is laid out as a row. */
  footer?: ReactNode;
}

interface ScrollLayout {
  onScroll: ReturnType<typeof useAnimatedScrollHandler>;
  /** The first element of the scroll content. The picture shows through it. */
  spacer: ReactElement;
  paddingBottom: number;
  /** The distance to keep between the keyboard and a focused field. */
  keyboardOffset: number;
}

/** Fractions of the window's height. */
const PICTURE_HEIGHT_FRACTIONS = { small: 0.02, regular: 0.19, large: 0.315 };
const SHORT_WINDOW_HEIGHT = 700;

/** Owns a screen's artwork, insets, header, sheet and footer. Screen and ListScreen add the scrolling view. */
export function ScreenFrame({
  sceneId,
  artwork,
  pictureSize = 'regular',
  hero,
  footer,
  renderScrollView,
  ...headerProps
}: ScreenFrameProps & { renderScrollView: (layout: ScrollLayout) => ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(HEADER_HEIGHT);
  const [heroHeight, setHeroHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    // A covered screen can lose its size and then report an offset of 0.
    if (layoutMeasurement.height > 0) scrollOffset.set(contentOffset.y);
  });

  const hasHero = hero !== undefined;
  const shortWindowScale = windowHeight < SHORT_WINDOW_HEIGHT && !hasHero ? 0.7 : 1;
  const restOffset = Math.round(windowHeight * PICTURE_HEIGHT_FRACTIONS[pictureSize] * shortWindowScale);
  const contentTop = insets.top + headerHeight + restOffset;

  const titleStyle = useAnimatedStyle(() => ({
    opacity: hasHero
      ? interpolate(scrollOffset.get(), [restOffset * 0.5, restOffset * 0.85], [0, 1], 'clamp')
      : 1,
  }));
  const washStyle = useAnimatedStyle(() => ({
    opacity: hasHero ? interpolate(scrollOffset.get(), [0, restOffset * 0.5], [0.5, 1], 'clamp') : 1,
  }));
  const heroStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [restOffset * 0.15, restOffset * 0.55], [1, 0], 'clamp'),
  }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [restOffset * 0.15, restOffset * 0.55], [1, 0], 'clamp'),
    transform: [{ translateY: -scrollOffset.get() }],
  }));

  const spacer = (
    <View style={[styles.spacer, { height: restOffset }]}>
      {hasHero && (
        <Animated.View onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)} style={heroStyle}>
          {hero}
        </Animated.View>
      )}
    </View>
  );

  return (
    <ScenicBackground
      sceneId={sceneId}
      artwork={artwork}
      contentTop={contentTop}
      headerHeight={headerHeight}
      washStyle={washStyle}
    >
      {hasHero && <HeroScrim contentTop={contentTop} heroHeight={heroHeight} style={scrimStyle} />}
      <ScreenHeader
        {...headerProps}
        titleStyle={titleStyle}
        onLayout={(event) => setHeaderHeight(Math.round(event.nativeEvent.layout.height))}
      />
      <View style={styles.body}>
        <GlassSheet sceneId={sceneId} restOffset={restOffset} scrollOffset={scrollOffset} />
        {renderScrollView({
          onScroll,
          spacer,
          paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom),
          keyboardOffset: 2 * SPACING.lg + (footer ? footerHeight - insets.bottom : 0),
        })}
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            { paddingBottom: insets.bottom, backgroundColor: colors.solid, borderColor: colors.divider },
          ]}
        >
          <Row gap={SPACING.stack} style={styles.footerContent}>
            {footer}
          </Row>
        </KeyboardStickyView>
      ) : null}
    </ScenicBackground>
  );
}

const styles = StyleSheet.create({
  body: {
    ...CONTENT_COLUMN,
    flex: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  spacer: { justifyContent: 'flex-end', marginBottom: SPACING.xxs },
  footer: { borderTopWidth: 1 },
  footerContent: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.stack },
});
