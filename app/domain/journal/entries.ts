import type { EntryDraft } from '../../types/journal';
import type { ChangeContext, JournalEntry, UserData, UserDataChange } from '../../types/userData';
import { upsertRecord } from '../records';
import { sliceAtCodePoint } from '../text';
import { findInvalidField } from './drafts';

const MAX_EXCERPT_LENGTH = 280;

export function findEntry(data: UserData, entryId: string | undefined): JournalEntry | undefined {
  return data.journal.find((entry) => entry.id === entryId);
}

/** An unchanged link is kept as it is, because its trip may be deleted or unreadable. */
function getTripLink(
  data: UserData,
  draft: EntryDraft,
  savedEntry?: JournalEntry,
): Pick<JournalEntry, 'tripId' | 'archetypeId'> {
  const trip = data.trips.find(({ id }) => id === draft.tripId);
  if (trip) return { tripId: trip.id, archetypeId: trip.archetypeId };
  const isLinkUnchanged =
    savedEntry !== undefined && (savedEntry.tripId === draft.tripId || savedEntry.tripId === null);
  return isLinkUnchanged
    ? { tripId: savedEntry.tripId, archetypeId: savedEntry.archetypeId }
    : { tripId: null, archetypeId: null };
}

/** Inserts or replaces the entry with `draft.id`. Throws when `findInvalidField` rejects `draft`. */
export function saveEntry(data: UserData, draft: EntryDraft, context: ChangeContext): UserDataChange {
  const invalidField = findInvalidField(draft);
  if (invalidField) throw new Error(`Entry "${draft.id}" has an invalid ${invalidField}`);

  const savedEntry = findEntry(data, draft.id);
  const entry: JournalEntry = {
    id: draft.id,
    ...getTripLink(data, draft, savedEntry),
    category: draft.category,
    tag: draft.tag,
    title: draft.title.trim(),
    body: draft.body.trim(),
    rating: draft.rating,
    date: draft.date,
    createdAt: savedEntry?.createdAt ?? context.now,
    updatedAt: context.now,
  };
  return { journal: upsertRecord(data.journal, entry) };
}

export function deleteEntry(data: UserData, entryId: string): UserDataChange {
  return { journal: data.journal.filter((entry) => entry.id !== entryId) };
}

/** Undoes `deleteEntry`. The link is cleared when its trip has been deleted in the meantime. */
export function restoreEntry(data: UserData, entry: JournalEntry, context: ChangeContext): UserDataChange {
  if (findEntry(data, entry.id)) return {};
  const tripId = data.trips.some((trip) => trip.id === entry.tripId) ? entry.tripId : null;
  return { journal: [...data.journal, { ...entry, tripId, updatedAt: context.now }] };
}

/** Returns the start of `text` as one paragraph, so that a card does not lay out 5,000 characters. */
export function getExcerpt(text: string): string {
  const trimmedText = text.trim();
  const excerpt = sliceAtCodePoint(trimmedText, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return trimmedText.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}
