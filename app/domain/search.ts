// Latin letters that Unicode does not decompose into a base letter and a mark.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ß: 'ss',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
  '‘': "'",
  ʻ: "'",
};
const NON_ASCII_PATTERN = /[^\0-\x7f]/;
// Covers diacritics (U+0300 to U+036F), katakana and LETTER_REPLACEMENTS. Kana voicing marks are
// outside the range and stay, because they distinguish words.
const FOLDED_CHARACTER_PATTERN = /[\u0300-\u036f\u30a1-\u30f6łøıđðßþæœ’‘ʻ]/g;
const KATAKANA_START = 0x30a1;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

function foldCharacter(character: string): string {
  const codeUnit = character.charCodeAt(0);
  if (codeUnit >= KATAKANA_START) return String.fromCharCode(codeUnit - KATAKANA_TO_HIRAGANA_OFFSET);
  return LETTER_REPLACEMENTS[character] ?? '';
}

/** Folds case, diacritics, character width and the kana script. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTER_PATTERN, foldCharacter)
    .normalize('NFC');
}

export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** For callers that normalize a long list once and search it on every keystroke. */
export function containsAllTerms(normalizedText: string, terms: string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

/** True when `text` contains every word of `query`, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  return containsAllTerms(normalizeSearchText(text), getSearchTerms(query));
}
