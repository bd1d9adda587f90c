import { matchesQuery } from '../search';

interface SearchablePhrase {
  category: string;
  meaning: string;
  text: string;
  romanization?: string;
}

/** Searches the meaning, the native text and the romanization. A null `category` matches every category. */
export function filterPhrases<Phrase extends SearchablePhrase>(
  phrases: Phrase[],
  category: string | null,
  query: string,
): Phrase[] {
  return phrases.filter(
    (phrase) =>
      (category === null || phrase.category === category) &&
      matchesQuery(`${phrase.meaning} ${phrase.text} ${phrase.romanization ?? ''}`, query),
  );
}

/** True when `text` offers gendered or regional forms. */
export function hasAlternatives(text: string): boolean {
  return text.includes(' / ');
}

export function isRightToLeft(languageCode: string): boolean {
  return languageCode === 'ar';
}

const FONT_SIZES = { short: 54, medium: 40, long: 32, minimum: 24 };
const MAX_SHORT_LENGTH = 14;
const MAX_MEDIUM_LENGTH = 44;
/** An average glyph's width as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;
// Latin, Greek and Cyrillic words, with their punctuation. Japanese, Chinese and Thai wrap without spaces.
const UNBREAKABLE_WORD_PATTERN = /[\u0021-\u04ff\u1e00-\u1eff]+/g;

function getPreferredFontSize(textLength: number): number {
  if (textLength <= MAX_SHORT_LENGTH) return FONT_SIZES.short;
  return textLength <= MAX_MEDIUM_LENGTH ? FONT_SIZES.medium : FONT_SIZES.long;
}

/** Returns the full-screen font size of `text`, reduced so that its longest word fits in `lineWidth`. */
export function getFullScreenFontSize(text: string, lineWidth: number): number {
  const words = text.match(UNBREAKABLE_WORD_PATTERN) ?? [];
  const longestWordLength = Math.max(1, ...words.map((word) => word.length));
  const fittingSize = Math.floor(lineWidth / (longestWordLength * GLYPH_WIDTH_RATIO));
  return Math.max(FONT_SIZES.minimum, Math.min(getPreferredFontSize(text.length), fittingSize));
}
