import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CONTENT_COLUMN,
  HEADER_HEIGHT,
  MAX_CONTENT_WIDTH,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../../constants/layout';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Row } from '../Stack';
import { HeaderTitle } from './HeaderTitle';

export interface ScreenHeaderProps {
  /** A string, or a component that takes the title's place. */
  title: ReactNode;
  subtitle?: string;
  /** A RoundButton at the trailing edge. */
  headerAction?: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  headerAction,
  onBack,
  titleStyle,
  onLayout,
}: ScreenHeaderProps & {
  titleStyle: AnimatedStyle<ViewStyle>;
  onLayout: (event: LayoutChangeEvent) => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const buttonsWidth = (headerAction ? 2 : 1) * (TOUCH_TARGET_SIZE + SPACING.stack);
  const titleWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.gutter - buttonsWidth;
  return (
    <Row gap={SPACING.stack} onLayout={onLayout} style={[styles.header, { marginTop: insets.top }]}>
      <RoundButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Animated.View style={[styles.titles, titleStyle]}>
        {typeof title === 'string' ? <HeaderTitle title={title} availableWidth={titleWidth} /> : title}
        {subtitle ? (
          <AppText preset="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        ) : null}
      </Animated.View>
      {headerAction}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1 },
});
