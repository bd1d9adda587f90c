import {
  applyPrompt,
  createBlankDraft,
  createDraftFromEntry,
  findInvalidField,
  hasUnsavedChanges,
  parseEntryDraft,
} from '../../../app/domain/journal/drafts';
import { createJournalEntry } from '../../fakes/records';

const createDraft = (fields) => ({ ...createBlankDraft('entry-1', '2027-05-30'), ...fields });

describe('findInvalidField', () => {
  test.each([
    ['only a title', { title: 'Lake' }, null],
    ['only a body', { body: 'Lake' }, null],
    ['only white space', { title: ' ', body: '\n' }, 'body'],
    ['a title of 120 characters', { title: 'a'.repeat(120) }, null],
    ['a title of 121 characters', { title: 'a'.repeat(121) }, 'title'],
    ['a body of 5,000 characters and a line break', { body: `${'a'.repeat(5000)}\n` }, null],
    ['a body of 5,001 characters', { body: 'a'.repeat(5001) }, 'body'],
  ])('checks a draft with %s', (_, fields, expectedField) => {
    expect(findInvalidField(createDraft(fields))).toBe(expectedField);
  });
});

describe('hasUnsavedChanges', () => {
  const entry = createJournalEntry();

  test('is false for a new entry without text', () => {
    expect(hasUnsavedChanges(createDraft({ tag: 'repeat' }), undefined)).toBe(false);
  });

  test('is true for a new entry with text', () => {
    expect(hasUnsavedChanges(createDraft({ body: 'Lake' }), undefined)).toBe(true);
  });

  test('is false for an unchanged entry', () => {
    expect(hasUnsavedChanges(createDraftFromEntry(entry), entry)).toBe(false);
  });

  test('is true when only the rating of an entry changed', () => {
    expect(hasUnsavedChanges({ ...createDraftFromEntry(entry), rating: 4 }, entry)).toBe(true);
  });
});

describe('parseEntryDraft', () => {
  test('keeps text that is too long to save', () => {
    const draft = createDraft({ body: 'a'.repeat(6000) });
    expect(parseEntryDraft(JSON.stringify(draft))).toEqual(draft);
  });

  test.each([undefined, '{', 'null', '{"id":"entry-1"}'])('rejects %s', (text) => {
    expect(parseEntryDraft(text)).toBeUndefined();
  });
});

describe('applyPrompt', () => {
  const prompt = { id: 'bestBite', category: 'food', tag: 'repeat' };

  test('sets the title, category and tag', () => {
    expect(applyPrompt(createDraft(), prompt, 'Best bite?')).toMatchObject({
      title: 'Best bite?',
      category: 'food',
      tag: 'repeat',
    });
  });

  test('keeps the body and a chosen tag', () => {
    const fields = { body: 'Simit', tag: 'memory' };
    expect(applyPrompt(createDraft(fields), prompt, 'Best bite?')).toMatchObject(fields);
  });
});
