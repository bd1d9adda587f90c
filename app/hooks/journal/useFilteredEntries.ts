import { useEffect } from 'react';
import { useUserData } from '../../contexts/UserDataContext';
import { sortEntries } from '../../domain/journal/entries';
import { filterEntries, getEntrySearchText, type EntryFilter } from '../../domain/journal/filterEntries';
import { normalizeSearchText } from '../../domain/search';
import type { JournalEntry } from '../../types/userData';
import { useCatalogText } from '../useCatalogText';

const INDEX_BATCH_SIZE = 20;
const INDEX_BATCH_DELAY_MS = 16;

/** Fills the search cache in small batches, so that the first keystroke does not normalize every entry. */
function useSearchIndexing(entries: JournalEntry[]): void {
  useEffect(() => {
    let startIndex = 0;
    const timer = setInterval(() => {
      entries.slice(startIndex, startIndex + INDEX_BATCH_SIZE).forEach(getEntrySearchText);
      startIndex += INDEX_BATCH_SIZE;
      if (startIndex >= entries.length) clearInterval(timer);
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
