import fc from 'fast-check';
import * as v from 'valibot';
import { createBlankDraft, createDraftFromEntry, findInvalidField } from '../../../app/domain/journal/drafts';
import { deleteEntry, getExcerpt, restoreEntry, saveEntry } from '../../../app/domain/journal/entries';
import { sortEntries } from '../../../app/domain/journal/sortEntries';
import { journalEntrySchema } from '../../../app/types/userData';
import { createContext, createJournalEntry, createTrip, createUserData } from '../../fakes/records';
import { PROPERTY_OPTIONS } from '../scenarioFixtures';

const context = createContext();
const createDraft = (fields) => ({ ...createBlankDraft('entry-1', '2027-05-30'), title: 'Lake', ...fields });
const saveDraft = (collections, draft) => saveEntry(createUserData(collections), draft, context).journal;

describe('saveEntry', () => {
  test('trims the title and body', () => {
    expect(saveDraft({}, createDraft({ title: ' Lake ', body: 'Mist\n' }))).toMatchObject([
      { title: 'Lake', body: 'Mist' },
    ]);
  });

  test('stores one entry when the same draft is saved twice', () => {
    expect(saveDraft({ journal: saveDraft({}, createDraft()) }, createDraft())).toHaveLength(1);
  });

  test('changes updatedAt and keeps createdAt on an edit', () => {
    const entry = createJournalEntry();
    expect(saveDraft({ journal: [entry] }, createDraftFromEntry(entry))).toEqual([
      { ...entry, updatedAt: context.now },
    ]);
  });

  test('copies the archetype of the linked trip', () => {
    const journal = saveDraft({ trips: [createTrip()] }, createDraft({ tripId: 'trip-1' }));
    expect(journal).toMatchObject([{ tripId: 'trip-1', archetypeId: 'lakeSilence' }]);
  });

  test('drops a link to a trip that no longer exists', () => {
    expect(saveDraft({}, createDraft({ tripId: 'trip-1' }))).toMatchObject([{ tripId: null }]);
  });

  test('keeps the archetype of a deleted trip', () => {
    const entry = createJournalEntry({ tripId: null, archetypeId: 'cityWander' });
    expect(saveDraft({ journal: [entry] }, createDraftFromEntry(entry))).toMatchObject([
      { archetypeId: 'cityWander' },
    ]);
  });

  test('clears the archetype when the trip is unlinked', () => {
    const entry = createJournalEntry({ tripId: 'trip-1', archetypeId: 'lakeSilence' });
    const draft = { ...createDraftFromEntry(entry), tripId: null };
    expect(saveDraft({ trips: [createTrip()], journal: [entry] }, draft)).toMatchObject([
      { archetypeId: null },
    ]);
  });

  test('throws for an invalid draft', () => {
    expect(() => saveDraft({}, createDraft({ title: '' }))).toThrow('invalid body');
  });

  test('stores a schema-valid record for every valid draft', () => {
    const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' });
    const property = fc.property(textArbitrary, textArbitrary, (title, body) => {
      const draft = createDraft({ title, body });
      fc.pre(findInvalidField(draft) === null);
      return v.is(journalEntrySchema, saveDraft({}, draft)[0]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('deleteEntry', () => {
  test('removes only the given entry', () => {
    const journal = [createJournalEntry(), createJournalEntry()];
    expect(deleteEntry(createUserData({ journal }), journal[0].id).journal).toEqual([journal[1]]);
  });
});

describe('restoreEntry', () => {
  const entry = createJournalEntry({ tripId: 'trip-1', archetypeId: 'lakeSilence' });

  test('restores the entry with its link', () => {
    const { journal } = restoreEntry(createUserData({ trips: [createTrip()] }), entry, context);
    expect(journal).toEqual([{ ...entry, updatedAt: context.now }]);
  });

  test('clears the link to a trip that was deleted in the meantime', () => {
    expect(restoreEntry(createUserData(), entry, context).journal).toMatchObject([{ tripId: null }]);
  });

  test('changes nothing when the entry exists', () => {
    expect(restoreEntry(createUserData({ journal: [entry] }), entry, context)).toEqual({});
  });
});

describe('sortEntries', () => {
  test('puts the latest date first', () => {
    const entries = [createJournalEntry({ date: '2027-04-01' }), createJournalEntry({ date: '2027-05-01' })];
    expect(sortEntries(entries)).toEqual([entries[1], entries[0]]);
  });

  test('puts the entry created last first within one date', () => {
    const entries = [createJournalEntry(), createJournalEntry({ createdAt: context.now })];
    expect(sortEntries(entries)).toEqual([entries[1], entries[0]]);
  });
});

describe('getExcerpt', () => {
  test('joins lines into one paragraph', () => {
    expect(getExcerpt('Mist\n\nand herons')).toBe('Mist and herons');
  });

  test('truncates long text without splitting a surrogate pair', () => {
    expect(getExcerpt(`${'a'.repeat(279)}🌲 forest`)).toBe(`${'a'.repeat(279)}…`);
  });
});
