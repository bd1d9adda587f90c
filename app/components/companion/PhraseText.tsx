import { StyleSheet, Text } from 'react-native';
import { getTextStyle } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { isRightToLeft } from '../../domain/companion/phrases';
import type { TranslatedPhrase } from '../../hooks/companion/usePhrases';

interface PhraseTextProps {
  phrase: TranslatedPhrase;
  fontSize: number;
  maxFontScale?: number;
  isCentered?: boolean;
}

const LATIN_FONT_FAMILY = getTextStyle('heading', 'en').fontFamily;
const LATIN_LINE_HEIGHT_RATIO = 1.3;
/** Thai, Sinhala, Devanagari and Arabic stack marks above and below the line. */
const NON_LATIN_LINE_HEIGHT_RATIO = 1.65;
const ROMANIZATION_SIZE_RATIO = 0.5;
const MIN_ROMANIZATION_SIZE = 14;

/** A phrase and its romanization. The bundled fonts are Latin only, so other scripts use the system font. */
export function PhraseText({ phrase, fontSize, maxFontScale = 1.5, isCentered }: PhraseTextProps) {
  const { colors } = useTheme();
  const { text, romanization, languageCode } = phrase;
  const isLatin = romanization === undefined;
  const lineHeightRatio = isLatin ? LATIN_LINE_HEIGHT_RATIO : NON_LATIN_LINE_HEIGHT_RATIO;
  const romanizationSize = Math.max(MIN_ROMANIZATION_SIZE, Math.round(fontSize * ROMANIZATION_SIZE_RATIO));
  return (
    <>
      <Text
        accessibilityLanguage={languageCode}
        maxFontSizeMultiplier={maxFontScale}
        style={[
          isLatin ? styles.latin : styles.nonLatin,
          { color: colors.text, fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) },
          isRightToLeft(languageCode) && styles.rightToLeft,
          isCentered && styles.centered,
        ]}
      >
        {text}
      </Text>
      {!isLatin && (
        <Text
          maxFontSizeMultiplier={2}
          style={[
            styles.romanization,
            { color: colors.link, fontSize: romanizationSize },
            isCentered && styles.centered,
          ]}
        >
          {romanization}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  latin: { fontFamily: LATIN_FONT_FAMILY },
  nonLatin: { fontWeight: '600' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  centered: { textAlign: 'center' },
  romanization: { fontStyle: 'italic' },
});
