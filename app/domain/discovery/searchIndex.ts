import { containsAllTerms, getSearchTerms, normalizeSearchText } from '../search';

export interface SearchFields {
  names: string[];
  /** Country and region names. */
  locations: string[];
  details: string[];
}

/** Each text is normalized, includes the text before it, and has a space before every word. */
interface SearchEntry<Item> {
  item: Item;
  nameText: string;
  locationText: string;
  fullText: string;
}

export type SearchIndex<Item> = SearchEntry<Item>[];

const WORD_SEPARATOR_PATTERN = /[-'(/]/g;

/** Keeps the original text, so that symbols match, and appends a copy that is split at word separators. */
function toSearchableText(values: string[]): string {
  return [...new Set(values)]
    .map((value) => {
      const text = normalizeSearchText(value);
      const splitText = text.replace(WORD_SEPARATOR_PATTERN, ' ');
      return splitText === text ? ` ${text}` : ` ${text} ${splitText}`;
    })
    .join('');
}

/** Normalizes every text once, so that a query only compares substrings. */
export function buildSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): SearchIndex<Item> {
  return items.map((item) => {
    const { names, locations, details } = getFields(item);
    const nameText = toSearchableText(names);
    const locationText = nameText + toSearchableText(locations);
    return { item, nameText, locationText, fullText: locationText + toSearchableText(details) };
  });
}

/**
 * Returns the items that contain every word of `query`, and all items for a blank query. Matches at the start
 * of a word come first (in a name, then a location, then a detail), and matches inside a word last.
 */
export function queryIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const terms = getSearchTerms(query);
  const prefixes = terms.map((term) => ` ${term}`);
  const nameMatches: Item[] = [];
  const locationMatches: Item[] = [];
  const detailMatches: Item[] = [];
  const infixMatches: Item[] = [];
  for (const { item, nameText, locationText, fullText } of index) {
    if (!containsAllTerms(fullText, terms)) continue;
    if (!containsAllTerms(fullText, prefixes)) infixMatches.push(item);
    else if (!containsAllTerms(locationText, prefixes)) detailMatches.push(item);
    else if (!containsAllTerms(nameText, prefixes)) locationMatches.push(item);
    else nameMatches.push(item);
  }
  return nameMatches.concat(locationMatches, detailMatches, infixMatches);
}
