import fc from 'fast-check';
import { splitIntoChunks } from '../../../app/services/storage/chunks';
import { Repository } from '../../../app/services/storage/repository';
import { EMPTY_USER_DATA } from '../../../app/types/userData';
import { FakeStore } from '../../fakes/FakeStore';
import {
  createBudgetCategory,
  createChecklistItem,
  createId,
  createJournalEntry,
  createQuizResults,
  createTrip,
} from '../../fakes/records';
import { createStoreWithData, findChunkKey, loadRepository, readStoredData } from '../../fakes/storedData';

const addEntry = (entry) => (data) => ({ journal: [...data.journal, entry] });
const getKeys = (store, text) => [...store.values.keys()].filter((key) => key.includes(text));

describe('splitIntoChunks', () => {
  const inputs = [fc.string({ unit: 'binary' }), fc.integer({ min: 2, max: 9 })];

  it('loses no text', () => {
    fc.assert(
      fc.property(...inputs, (text, maxLength) => splitIntoChunks(text, maxLength).join('') === text),
      { seed: 1 },
    );
  });

  it('keeps each chunk within the limit and splits no surrogate pair', () => {
    fc.assert(
      fc.property(...inputs, (text, maxLength) =>
        splitIntoChunks(text, maxLength).every((chunk) => chunk.length <= maxLength && chunk.isWellFormed()),
      ),
      { seed: 1 },
    );
  });
});

describe('a commit', () => {
  it('is loaded after a restart', async () => {
    const store = new FakeStore();
    const entry = createJournalEntry();
    await (await loadRepository(store)).update(addEntry(entry));
    expect((await readStoredData(store)).journal).toEqual([entry]);
  });

  it('applies concurrent updates in order, each to the latest data', async () => {
    const repository = await loadRepository(new FakeStore());
    const entries = [createJournalEntry(), createJournalEntry()];
    await Promise.all(entries.map((entry) => repository.update(addEntry(entry))));
    expect(repository.getSnapshot().data.journal).toEqual(entries);
  });

  it('keeps stored records when it is requested before loading ends', async () => {
    const store = await createStoreWithData({ journal: [createJournalEntry()] });
    await new Repository(store, createId).update(addEntry(createJournalEntry()));
    expect((await readStoredData(store)).journal).toHaveLength(2);
  });

  it('removes the chunks that it replaces', async () => {
    const store = await createStoreWithData({ journal: [createJournalEntry()] });
    await (await loadRepository(store)).update(addEntry(createJournalEntry()));
    expect(getKeys(store, ':journal:')).toHaveLength(1);
  });

  it('writes nothing when no record changes', async () => {
    const store = await createStoreWithData({ trips: [createTrip()] });
    const repository = await loadRepository(store);
    const writeCount = store.writeCount;
    await repository.update((data) => ({ trips: [...data.trips] }));
    expect(store.writeCount).toBe(writeCount);
  });

  it('keeps the manifest of all seven collections within 1,024 characters', async () => {
    const store = new FakeStore();
    await new Repository(store, () => crypto.randomUUID()).update(() => ({
      trips: [createTrip()],
      favorites: [{ scenarioId: 'si-lake-bohinj', addedAt: '2027-05-01T08:00:00.000Z' }],
      checklist: [createChecklistItem()],
      budget: [createBudgetCategory()],
      journal: [createJournalEntry()],
      quizResults: createQuizResults(),
      settings: { ...EMPTY_USER_DATA.settings },
    }));
    expect(store.values.get('moodway:manifest').length).toBeLessThanOrEqual(1024);
  });

  it('stores a journal that is larger than the 2 MB read limit', async () => {
    const journal = Array.from({ length: 500 }, () => createJournalEntry({ body: '湖'.repeat(5000) }));
    expect((await readStoredData(await createStoreWithData({ journal }))).journal).toHaveLength(500);
  });
});

describe('a failed write', () => {
  it('publishes nothing', async () => {
    const store = new FakeStore();
    const repository = await loadRepository(store);
    store.rejectWrite();
    await expect(repository.update(addEntry(createJournalEntry()))).rejects.toThrow();
    expect(repository.getSnapshot().data.journal).toEqual([]);
  });

  it('leaves a readable store when the manifest persisted despite the rejection', async () => {
    const store = new FakeStore();
    const repository = await loadRepository(store);
    store.rejectWrite(2, { isPersisted: true });
    await expect(repository.update(addEntry(createJournalEntry()))).rejects.toThrow();
    expect((await readStoredData(store)).journal).toHaveLength(1);
  });

  it('has its unreferenced chunks removed at the next load', async () => {
    const store = new FakeStore();
    const repository = await loadRepository(store);
    store.rejectWrite(2);
    await expect(repository.update(() => ({ trips: [createTrip()] }))).rejects.toThrow();
    await loadRepository(store);
    expect(await store.listKeys()).toEqual([]);
  });

  it('is refused for a record that the next load would reject', async () => {
    const repository = await loadRepository(new FakeStore());
    await expect(
      repository.update(() => ({ trips: [createTrip({ title: 'x'.repeat(61) })] })),
    ).rejects.toThrow('invalid');
  });
});

describe('an unreadable collection', () => {
  async function loadWithUnreadableJournal() {
    const store = await createStoreWithData({
      journal: [createJournalEntry()],
      quizResults: createQuizResults(),
    });
    store.unreadableKeyPattern = /:journal:/;
    return { store, repository: await loadRepository(store) };
  }

  it('refuses writes', async () => {
    const { repository } = await loadWithUnreadableJournal();
    await expect(repository.update(addEntry(createJournalEntry()))).rejects.toThrow(
      '"journal" is unreadable',
    );
  });

  it('survives a write to another collection', async () => {
    const { store, repository } = await loadWithUnreadableJournal();
    await repository.update(() => ({ checklist: [createChecklistItem()] }));
    expect((await readStoredData(store)).journal).toHaveLength(1);
  });

  it('accepts writes once a retry succeeds', async () => {
    const { store, repository } = await loadWithUnreadableJournal();
    store.unreadableKeyPattern = null;
    await repository.load();
    await repository.update(addEntry(createJournalEntry()));
    expect((await readStoredData(store)).journal).toHaveLength(2);
  });
});

describe('a damaged collection', () => {
  const validEntry = createJournalEntry();

  async function loadWithJournalText(text) {
    const store = await createStoreWithData({ journal: [validEntry] });
    store.values.set(findChunkKey(store, 'journal'), text);
    return { store, repository: await loadRepository(store) };
  }

  it('loads the valid records beside an invalid one', async () => {
    const { repository } = await loadWithJournalText(JSON.stringify([{ id: 7 }, validEntry]));
    expect(repository.getSnapshot()).toMatchObject({
      data: { journal: [validEntry] },
      documentFaults: { journal: 'damaged' },
    });
  });

  it('is quarantined before it is replaced', async () => {
    const { store, repository } = await loadWithJournalText('[{"id": "trunc');
    await repository.update(addEntry(validEntry));
    expect(getKeys(store, ':quarantine:').map((key) => store.values.get(key))).toEqual(['[{"id": "trunc']);
  });

  it('is not replaced when the quarantine copy fails', async () => {
    const { store, repository } = await loadWithJournalText('[{"id": "trunc');
    store.rejectWrite();
    await expect(repository.update(addEntry(validEntry))).rejects.toThrow();
    expect(store.values.get(findChunkKey(store, 'journal'))).toBe('[{"id": "trunc');
  });
});

describe.each([
  ['a malformed manifest', '{"formatVers', 'unreadable'],
  ['a newer manifest', '{"formatVersion":2}', 'newerFormat'],
])('%s', (_, manifestText, manifestFault) => {
  it('blocks every write and removes no chunk', async () => {
    const store = await createStoreWithData({ trips: [createTrip()] });
    store.values.set('moodway:manifest', manifestText);
    const expectedValues = new Map(store.values);
    const repository = await loadRepository(store);
    await expect(repository.update(addEntry(createJournalEntry()))).rejects.toThrow(manifestFault);
    expect(store.values).toEqual(expectedValues);
  });
});

describe('deleteAll', () => {
  it('waits for pending writes, then leaves no key', async () => {
    const store = new FakeStore([['moodway:quarantine:journal:old:0', '[']]);
    const repository = await loadRepository(store);
    repository.drafts.set('entry', '"text"');
    await Promise.all([repository.update(addEntry(createJournalEntry())), repository.deleteAll()]);
    expect(await store.listKeys()).toEqual([]);
  });
});

describe('drafts', () => {
  it('load after a restart', async () => {
    const store = new FakeStore();
    const repository = await loadRepository(store);
    repository.drafts.set('entry', 'first');
    repository.drafts.set('entry', 'second');
    await repository.update(() => ({}));
    expect((await loadRepository(store)).drafts.get('entry')).toBe('second');
  });

  it('are removed with their record', async () => {
    const store = new FakeStore([
      ['moodway:draft:notes:trip-1', 'text'],
      ['moodway:draft:notes:trip-2', 'text'],
    ]);
    const repository = await loadRepository(store);
    repository.drafts.removeForRecord('trip-1');
    await repository.update(() => ({}));
    expect(await store.listKeys()).toEqual(['moodway:draft:notes:trip-2']);
  });
});
