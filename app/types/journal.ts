import * as v from 'valibot';
import { journalEntrySchema, type JournalEntry } from './userData';

export type JournalCategory = JournalEntry['category'];
export type JournalTag = NonNullable<JournalEntry['tag']>;

/** The values of the entry editor. `title` and `body` have no limit here, so that over-long text is kept. */
export const entryDraftSchema = v.object({
  ...v.pick(journalEntrySchema, ['id', 'tripId', 'category', 'tag', 'rating', 'date']).entries,
  title: v.string(),
  body: v.string(),
  promptId: v.nullable(v.string()),
});

export type EntryDraft = v.InferOutput<typeof entryDraftSchema>;
