import { useEffect } from 'react';
import { useUserData } from '../../contexts/UserDataContext';
import { sortEntries } from '../../domain/journal/sortEntries';
import { filterEntries, getEntrySearchText, type EntryFilter } from '../../domain/journal/filterEntries';
import { normalizeSearchText } from '../../domain/search';
import type { JournalEntry } from '../../types/userData';
import { useCatalogText } from '../useCatalogText';

/** In UTF-16 code units. Hermes normalizes this much Japanese text, the slowest case, within one frame. */
const INDEX_BATCH_LENGTH = 8_000;
const INDEX_BATCH_DELAY_MS = 16;

/** Fills the search cache in small batches, so that the first keystroke does not normalize every entry. */
function useSearchIndexing(entries: JournalEntry[]): void {
  useEffect(() => {
    const pendingEntries = [...entries];
    const timer = setInterval(() => {
      let batchLength = 0;
      while (batchLength < INDEX_BATCH_LENGTH) {
        const entry = pendingEntries.pop();
        if (!entry) return clearInterval(timer);
        batchLength += getEntrySearchText(entry).length;
      }
    }, INDEX_BATCH_DELAY_MS);
    return () => clearInterval(timer);
  }, [entries]);
}

function useSortedEntries(): JournalEntry[] {
  return sortEntries(useUserData((data) => data.journal));
}

function useTripSearchTexts(): Map<string, string> {
  const trips = useUserData((data) => data.trips);
  const { getTripTitle } = useCatalogText();
  return new Map(trips.map((trip) => [trip.id, normalizeSearchText(getTripTitle(trip))]));
}

/** Latest first. */
export function useFilteredEntries(filter: EntryFilter): JournalEntry[] {
  const entries = useSortedEntries();
  const tripSearchTexts = useTripSearchTexts();
  useSearchIndexing(entries);
  return filterEntries(entries, filter, tripSearchTexts);
}
