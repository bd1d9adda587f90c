import * as v from 'valibot';
import { entryDraftSchema, type EntryDraft } from '../../types/journal';
import { MAX_LENGTHS, type JournalEntry } from '../../types/userData';
import { parseJson } from '../json';
import { fitsLength } from '../text';

export const ENTRY_DRAFT_ID_PREFIX = 'entry:';

const EDITABLE_FIELDS = ['tripId', 'category', 'tag', 'title', 'body', 'rating', 'date'] as const;

/** Each entry has its own draft id, so starting an entry never replaces the draft of another. */
export function getEntryDraftId(entryId: string): string {
  return ENTRY_DRAFT_ID_PREFIX + entryId;
}

export function createBlankDraft(id: string, date: string): EntryDraft {
  return {
    id,
    date,
    tripId: null,
    category: 'place',
    tag: null,
    title: '',
    body: '',
    rating: null,
    promptId: null,
  };
}

export function createDraftFromEntry(entry: JournalEntry): EntryDraft {
  const { id, date, tripId, category, tag, title, body, rating } = entry;
  return { id, date, tripId, category, tag, title, body, rating, promptId: null };
}

/** Returns undefined when `text` is missing or is not a valid draft. */
export function parseEntryDraft(text: string | undefined): EntryDraft | undefined {
  const value = parseJson(text ?? '');
  return v.is(entryDraftSchema, value) ? value : undefined;
}

export function hasEntryText(draft: EntryDraft): boolean {
  return draft.title.trim() !== '' || draft.body.trim() !== '';
}

/** Without `savedEntry`, only text counts as a change, so a blank form stores no draft. */
export function hasUnsavedChanges(draft: EntryDraft, savedEntry: JournalEntry | undefined): boolean {
  if (!savedEntry) return hasEntryText(draft);
  return EDITABLE_FIELDS.some((field) => draft[field] !== savedEntry[field]);
}

/** Returns the first field that prevents saving. An entry with no text at all is reported as `body`. */
export function findInvalidField(draft: EntryDraft): 'title' | 'body' | null {
  if (!fitsLength(draft.title, MAX_LENGTHS.entryTitle)) return 'title';
  if (!fitsLength(draft.body, MAX_LENGTHS.entryBody) || !hasEntryText(draft)) return 'body';
  return null;
}

/** Makes `question` the title. The body, and a tag that is already chosen, are kept. */
export function applyPrompt(
  draft: EntryDraft,
  prompt: Pick<EntryDraft, 'id' | 'category' | 'tag'>,
  question: string,
): EntryDraft {
  return {
    ...draft,
    promptId: prompt.id,
    title: question,
    category: prompt.category,
    tag: draft.tag ?? prompt.tag,
  };
}
