import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OVERLAY_COLORS, SHADOWS } from '../../constants/colors';
import { CONTENT_COLUMN, MAX_CONTENT_WIDTH, RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getFullScreenFontSize, hasAlternatives } from '../../domain/companion/phrases';
import { useCatalogText } from '../../hooks/useCatalogText';
import type { TranslatedPhrase } from '../../hooks/companion/usePhrases';
import { AppText } from '../common/AppText';
import { GradientFill } from '../common/GradientFill';
import { IconTile } from '../common/IconTile';
import { RoundButton } from '../common/RoundButton';
import { Column, Row } from '../common/Stack';
import { FullScreenModal } from './FullScreenModal';
import { PhraseText } from './PhraseText';
import { PHRASE_CATEGORY_STYLES } from './topicStyles';

interface FullScreenPhraseProps {
  phrase: TranslatedPhrase;
  onClose: () => void;
}

/** A phrase in type large enough to show to another person. */
export function FullScreenPhrase({ phrase, onClose }: FullScreenPhraseProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getContentText } = useCatalogText();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const { icon, gradient } = PHRASE_CATEGORY_STYLES[phrase.category];
  const lineWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 4 * SPACING.gutter;
  return (
    <FullScreenModal label={phrase.meaning} onClose={onClose}>
      <StatusBar style="light" />
      <GradientFill name={gradient} borderRadius={0} />
      <Row gap={SPACING.stack} style={[styles.header, { marginTop: insets.top }]}>
        <IconTile icon={icon} size={44} fillColor={OVERLAY_COLORS.highlight} />
        <Column isFlexible gap={2}>
          <AppText preset="overline" color="onImage">
            {t(`phrases.categories.${phrase.category}`)}
          </AppText>
          <AppText preset="section" color="onImage" role="heading">
            {getContentText('phrases.languages', phrase.languageCode)}
          </AppText>
        </Column>
        <RoundButton
          icon="close"
          variant="onImage"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
      </Row>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <Column gap={SPACING.gutter} style={[styles.card, { backgroundColor: colors.solid }]}>
          {/* The size already fills the line, so the system's text scale would only split words. */}
          <PhraseText
            phrase={phrase}
            fontSize={getFullScreenFontSize(phrase.text, lineWidth)}
            maxFontScale={1}
            isCentered
          />
        </Column>
        <AppText preset="section" color="onImage" isCentered>
          {phrase.meaning}
        </AppText>
        {hasAlternatives(phrase.text) && (
          <AppText preset="caption" color="onImage" isCentered>
            {t('companion.phrasebook.alternatives')}
          </AppText>
        )}
      </ScrollView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.stack },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.gutter, paddingHorizontal: SPACING.gutter },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.raised,
  },
});
