import {
  EMPTY_USER_DATA,
  type CollectionName,
  type JournalEntry,
  type Settings,
  type UserData,
} from '../../types/userData';
import type { Backup } from './backupFile';

export type RecordCollectionName = Exclude<CollectionName, 'settings'>;

export interface CollectionSummary {
  collectionName: RecordCollectionName;
  /** The records that the file holds. */
  recordCount: number;
  /** The records that a restore would add or update. */
  restoredCount: number;
}

const SUMMARY_ORDER: RecordCollectionName[] = [
  'trips',
  'journal',
  'favorites',
  'checklist',
  'budget',
  'quizResults',
];

/** Keeps the later version of each id, and the local one on a tie. */
function mergeEditableRecords<Item extends { id: string; updatedAt: string }>(
  localRecords: Item[],
  backupRecords: Item[],
): Item[] {
  const recordsById = new Map(localRecords.map((record) => [record.id, record]));
  for (const record of backupRecords) {
    const currentRecord = recordsById.get(record.id);
    if (!currentRecord || Date.parse(record.updatedAt) > Date.parse(currentRecord.updatedAt)) {
      recordsById.set(record.id, record);
    }
  }
  return [...recordsById.values()];
}

/** Deleting a trip unlinks its entries without editing them. Restoring the trip links them again. */
function restoreTripLinks(entries: JournalEntry[], backupEntries: JournalEntry[]): JournalEntry[] {
  const backupEntriesById = new Map(backupEntries.map((entry) => [entry.id, entry]));
  return entries.map((entry) => {
    const backupEntry = backupEntriesById.get(entry.id);
    const wasUnlinked =
      entry.tripId === null && backupEntry?.tripId && backupEntry.updatedAt === entry.updatedAt;
    return wasUnlinked ? { ...entry, tripId: backupEntry.tripId } : entry;
  });
}

/** Adds the records whose key is missing, and sorts oldest first if it added any. */
function mergeImmutableRecords<Item>(
  localRecords: Item[],
  backupRecords: Item[],
  getKey: (record: Item) => string,
  getTimestamp: (record: Item) => string,
): Item[] {
  const missingRecordsByKey = new Map(backupRecords.map((record) => [getKey(record), record]));
  localRecords.forEach((record) => missingRecordsByKey.delete(getKey(record)));
  if (missingRecordsByKey.size === 0) return localRecords;
  return [...localRecords, ...missingRecordsByKey.values()].sort(
    (left, right) => Date.parse(getTimestamp(left)) - Date.parse(getTimestamp(right)),
  );
}

/**
 * Settings have no updatedAt. An install that has exported or restored before keeps its own. Any other
 * takes the backup's value for each setting that is still at its default.
 */
function mergeSettings(localSettings: Settings, backup: Backup): Settings {
  if (localSettings.lastExportedAt !== null) return localSettings;
  const changedEntries = Object.entries(localSettings).filter(
    ([name, value]) => value !== EMPTY_USER_DATA.settings[name as keyof Settings],
  );
  return {
    ...backup.data.settings,
    ...Object.fromEntries(changedEntries),
    lastExportedAt: backup.exportedAt,
  };
}

/** Removes no local record. An unchanged record keeps its identity, so a second restore writes nothing. */
export function mergeBackup(data: UserData, backup: Backup): UserData {
  const trips = mergeEditableRecords(data.trips, backup.data.trips);
  const tripIds = new Set(trips.map((trip) => trip.id));
  const hasTrip = ({ tripId }: { tripId: string | null }) => tripId !== null && tripIds.has(tripId);
  const backupEntries = backup.data.journal.map((entry) =>
    hasTrip(entry) ? entry : { ...entry, tripId: null },
  );

  return {
    trips,
    checklist: mergeEditableRecords(data.checklist, backup.data.checklist.filter(hasTrip)),
    budget: mergeEditableRecords(data.budget, backup.data.budget.filter(hasTrip)),
    journal: restoreTripLinks(mergeEditableRecords(data.journal, backupEntries), backupEntries),
    favorites: mergeImmutableRecords(
      data.favorites,
      backup.data.favorites,
      (favorite) => favorite.scenarioId,
      (favorite) => favorite.addedAt,
    ),
    quizResults: mergeImmutableRecords(
      data.quizResults,
      backup.data.quizResults,
      (result) => result.id,
      (result) => result.takenAt,
    ),
    settings: mergeSettings(data.settings, backup),
  };
}

export function summarizeRestore(data: UserData, backup: Backup): CollectionSummary[] {
  const mergedData = mergeBackup(data, backup);
  return SUMMARY_ORDER.map((collectionName) => {
    const localRecords = new Set<unknown>(data[collectionName]);
    return {
      collectionName,
      recordCount: backup.data[collectionName].length,
      restoredCount: mergedData[collectionName].filter((record) => !localRecords.has(record)).length,
    };
  });
}
