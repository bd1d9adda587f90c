import type { JournalEntry } from '../../types/userData';

/** Orders by `date`, then by `createdAt`, latest first. */
export function compareEntries(left: JournalEntry, right: JournalEntry): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  if (left.createdAt !== right.createdAt) return left.createdAt < right.createdAt ? 1 : -1;
  return 0;
}

export function sortEntries(entries: JournalEntry[]): JournalEntry[] {
  return [...entries].sort(compareEntries);
}
