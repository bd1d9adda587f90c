import { MAX_LENGTHS } from '../../types/userData';

// Hermes has no Intl.Segmenter. This matches a flag, or a code point with its marks, modifiers and joined parts.
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

function truncateAtGrapheme(text: string, maxLength: number): string {
  let prefix = '';
  for (const grapheme of text.match(GRAPHEME_PATTERN) ?? []) {
    if (prefix.length + grapheme.length > maxLength) break;
    prefix += grapheme;
  }
  return prefix;
}

/** Returns null for blank text and for `scenarioTitle` itself, so that the title follows the language. */
export function toStoredTitle(text: string, scenarioTitle: string): string | null {
  const title = text.trim();
  return title === '' || title === scenarioTitle ? null : title;
}

/** Shortens `title` so that the result of `formatCopyTitle` fits the title limit. */
export function createCopyTitle(title: string, formatCopyTitle: (title: string) => string): string {
  const maxLength = MAX_LENGTHS.tripTitle - formatCopyTitle('').length;
  return formatCopyTitle(truncateAtGrapheme(title, maxLength).trimEnd());
}
