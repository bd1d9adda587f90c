import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../../../constants/layout';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Row } from '../Stack';

export interface ScreenHeaderProps {
  /** A string, or a component that takes the title's place. */
  title: ReactNode;
  subtitle?: string;
  /** A RoundButton at the trailing edge. */
  headerAction?: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

export const HEADER_HEIGHT = 70;
const MAX_LARGE_TITLE_LENGTH = 16;

export function ScreenHeader({
  title,
  subtitle,
  headerAction,
  onBack,
  titleStyle,
}: ScreenHeaderProps & { titleStyle?: AnimatedStyle<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row gap={SPACING.stack} style={[styles.header, { marginTop: insets.top }]}>
      <RoundButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Animated.View style={[styles.titles, titleStyle]}>
        {typeof title === 'string' ? (
          <AppText
            preset={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.8}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle ? (
          <AppText preset="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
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
