import fc from 'fast-check';
import { mergeBackup, summarizeRestore } from '../../../app/domain/backup/mergeBackup';
import { deleteTrip } from '../../../app/domain/trips/deleteTrip';
import {
  createBudgetCategory,
  createChecklistItem,
  createJournalEntry,
  createQuizResults,
  createTrip,
  createUserData,
} from '../../fakes/records';
import { createStoreWithData, loadRepository } from '../../fakes/storedData';

const PROPERTY_OPTIONS = { seed: 20270530 };
const EARLIER = '2027-05-01T08:00:00.000Z';
const LATER = '2027-05-02T08:00:00.000Z';
const EXPORTED_AT = '2027-05-30T09:41:00.000Z';

const createBackup = (collections) => ({ exportedAt: EXPORTED_AT, data: createUserData(collections) });
const mergeCollections = (localCollections, backupCollections) =>
  mergeBackup(createUserData(localCollections), createBackup(backupCollections));

describe('two versions of one record', () => {
  const earlierTrip = createTrip({ title: 'Earlier', updatedAt: EARLIER });
  const laterTrip = createTrip({ title: 'Later', updatedAt: LATER });

  it('keeps a later local version', () => {
    expect(mergeCollections({ trips: [laterTrip] }, { trips: [earlierTrip] }).trips).toEqual([laterTrip]);
  });

  it('takes a later version from the backup', () => {
    expect(mergeCollections({ trips: [earlierTrip] }, { trips: [laterTrip] }).trips).toEqual([laterTrip]);
  });

  it('keeps the local version on a tie', () => {
    const backupTrip = { ...laterTrip, title: 'Backup' };
    expect(mergeCollections({ trips: [laterTrip] }, { trips: [backupTrip] }).trips).toEqual([laterTrip]);
  });

  it('compares timestamps across UTC offsets', () => {
    const backupTrip = createTrip({ updatedAt: '2027-05-02T09:00:00.000+02:00' });
    expect(mergeCollections({ trips: [laterTrip] }, { trips: [backupTrip] }).trips).toEqual([laterTrip]);
  });

  it('takes the later one when the backup holds both', () => {
    expect(mergeCollections({}, { trips: [laterTrip, earlierTrip] }).trips).toEqual([laterTrip]);
  });
});

describe('records whose trip is not in the backup', () => {
  const orphans = { checklist: [createChecklistItem()], budget: [createBudgetCategory()] };

  it('omits checklist items and budget categories', () => {
    expect(mergeCollections({}, orphans)).toMatchObject({ checklist: [], budget: [] });
  });

  it('restores them when the trip exists locally', () => {
    expect(mergeCollections({ trips: [createTrip()] }, orphans)).toMatchObject(orphans);
  });

  it('restores a journal entry without its link', () => {
    const entry = createJournalEntry({ tripId: 'trip-1', archetypeId: 'lakeSilence' });
    expect(mergeCollections({}, { journal: [entry] }).journal).toEqual([{ ...entry, tripId: null }]);
  });
});

describe('records that are never edited', () => {
  it('keeps the latest quiz result last', () => {
    const earlierResult = { ...createQuizResults()[0], takenAt: EARLIER };
    const laterResult = { ...createQuizResults()[0], takenAt: LATER };
    const { quizResults } = mergeCollections(
      { quizResults: [laterResult] },
      { quizResults: [earlierResult] },
    );
    expect(quizResults).toEqual([earlierResult, laterResult]);
  });

  it('keeps one favorite for each scenario', () => {
    const favorites = [{ scenarioId: 'pl-krakow', addedAt: LATER }];
    const backupFavorites = [{ scenarioId: 'pl-krakow', addedAt: EARLIER }];
    expect(mergeCollections({ favorites }, { favorites: backupFavorites }).favorites).toEqual(favorites);
  });
});

describe('settings', () => {
  const backupCollections = { settings: { theme: 'dark', language: 'de' } };

  it('replaces only default values on a new install', () => {
    const { settings } = mergeCollections({ settings: { language: 'pl' } }, backupCollections);
    expect(settings).toMatchObject({ theme: 'dark', language: 'pl' });
  });

  it('takes the date of the backup as the last export on a new install', () => {
    expect(mergeCollections({}, backupCollections).settings.lastExportedAt).toBe(EXPORTED_AT);
  });

  it('keeps every setting of an install that has exported', () => {
    const { settings } = mergeCollections({ settings: { lastExportedAt: EARLIER } }, backupCollections);
    expect(settings).toMatchObject({ theme: 'system', language: null });
  });
});

describe('for any local data and backup', () => {
  const id = fc.constantFrom('a', 'b', 'c', 'd');
  const timestamp = fc.constantFrom(EARLIER, LATER, EXPORTED_AT);
  const [quizResult] = createQuizResults();

  function createDataArbitrary(createArray) {
    const tripRecord = fc.record({ id, tripId: id, updatedAt: timestamp });
    return fc
      .record({
        trips: createArray(fc.record({ id, updatedAt: timestamp }).map(createTrip)),
        checklist: createArray(tripRecord.map(createChecklistItem)),
        budget: createArray(tripRecord.map(createBudgetCategory)),
        journal: createArray(tripRecord.map(createJournalEntry)),
        favorites: createArray(fc.record({ scenarioId: id, addedAt: timestamp })),
        quizResults: createArray(
          fc.record({ id, takenAt: timestamp }).map((fields) => ({ ...quizResult, ...fields })),
        ),
        settings: fc.record({ particles: fc.boolean(), lastExportedAt: fc.option(timestamp, { freq: 2 }) }),
      })
      .map(createUserData);
  }

  const localData = createDataArbitrary((record) =>
    fc.uniqueArray(record, { selector: (value) => value.id ?? value.scenarioId }),
  );
  const backupWithDuplicates = createDataArbitrary(fc.array).map(createBackup);
  const assertProperty = (predicate) =>
    fc.assert(fc.asyncProperty(localData, backupWithDuplicates, predicate), PROPERTY_OPTIONS);

  it('every local record remains, in the same or a later version', () =>
    assertProperty(async (data, backup) => {
      const mergedData = mergeBackup(data, backup);
      for (const name of ['trips', 'checklist', 'budget', 'journal', 'favorites', 'quizResults']) {
        for (const record of data[name]) {
          const isSameOrLater = (other) =>
            other === record || (other.id === record.id && other.updatedAt > record.updatedAt);
          expect(mergedData[name].filter(isSameOrLater)).toHaveLength(1);
        }
      }
    }));

  it('a second restore writes nothing', () =>
    assertProperty(async (data, backup) => {
      const store = await createStoreWithData(data);
      const repository = await loadRepository(store);
      await repository.update((currentData) => mergeBackup(currentData, backup));
      const { writeCount } = store;
      await repository.update((currentData) => mergeBackup(currentData, JSON.parse(JSON.stringify(backup))));
      expect(store.writeCount).toBe(writeCount);
    }));
});

describe('summarizeRestore', () => {
  it('counts the records in the file and those that would change', () => {
    const backup = createBackup({ trips: [createTrip(), createTrip({ id: 'trip-2' })] });
    expect(summarizeRestore(createUserData({ trips: [createTrip()] }), backup)).toContainEqual({
      collectionName: 'trips',
      recordCount: 2,
      restoredCount: 1,
    });
  });
});

describe('an entry whose trip was deleted', () => {
  const entry = createJournalEntry({ tripId: 'trip-1', body: 'Old' });
  const data = createUserData({ trips: [createTrip()], journal: [entry] });
  const dataAfterDeletion = { ...data, ...deleteTrip(data, 'trip-1') };
  const exportedAt = '2027-06-01T00:00:00.000Z';

  it('is linked again when the trip is restored', () => {
    expect(mergeBackup(dataAfterDeletion, { exportedAt, data }).journal).toEqual([entry]);
  });

  it('does not replace text that was edited on another phone', () => {
    const editedEntry = { ...entry, body: 'New', updatedAt: '2027-05-02T00:00:00.000Z' };
    expect(
      mergeBackup({ ...data, journal: [editedEntry] }, { exportedAt, data: dataAfterDeletion }).journal,
    ).toEqual([editedEntry]);
  });
});
