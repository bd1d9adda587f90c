import type { JournalCategory } from '../../types/journal';
import type { JournalEntry } from '../../types/userData';
import { containsAllTerms, getSearchTerms, normalizeSearchText } from '../search';

export interface EntryFilter {
  query: string;
  /** Null matches every category. */
  category: JournalCategory | null;
}

// Entries are immutable, so an edit creates a new key and the old text is garbage-collected.
const searchTextCache = new WeakMap<JournalEntry, string>();

/** Normalizes the title and body on the first call for `entry`, and returns the cached text afterwards. */
export function getEntrySearchText(entry: JournalEntry): string {
  let searchText = searchTextCache.get(entry);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${entry.title}\n${entry.body}`);
    searchTextCache.set(entry, searchText);
  }
  return searchText;
}

/**
 * Keeps the order of `entries`. Every word of the query must occur in an entry's title, its body or the
 * title of its trip. `tripSearchTexts` maps a trip id to its title after `normalizeSearchText`.
 */
export function filterEntries(
  entries: JournalEntry[],
  { query, category }: EntryFilter,
  tripSearchTexts: Map<string, string>,
): JournalEntry[] {
  const categoryEntries = category ? entries.filter((entry) => entry.category === category) : entries;
  const terms = getSearchTerms(query);
  if (terms.length === 0) return categoryEntries;

  const remainingTermsByTripId = new Map<string | null, string[]>();
  tripSearchTexts.forEach((tripText, tripId) => {
    remainingTermsByTripId.set(
      tripId,
      terms.filter((term) => !tripText.includes(term)),
    );
  });
  return categoryEntries.filter((entry) =>
    containsAllTerms(getEntrySearchText(entry), remainingTermsByTripId.get(entry.tripId) ?? terms),
  );
}
