// docs/backup.md describes the file format.
import * as v from 'valibot';
import { RECORD_SCHEMAS, settingsSchema, type UserData } from '../../types/userData';
import { toCalendarDate } from '../calendarDate';
import { parseJson } from '../json';

const FORMAT_NAME = 'moodway-backup';
const FORMAT_VERSION = 1;
/** A UTF-8 decoder emits this character for each byte sequence that is not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export interface Backup {
  /** ISO 8601 timestamp. */
  exportedAt: string;
  data: UserData;
}

export type BackupFault = 'tooLarge' | 'wrongEncoding' | 'truncated' | 'foreign' | 'newerVersion' | 'invalid';

const headerSchema = v.object({ format: v.literal(FORMAT_NAME), formatVersion: v.optional(v.unknown()) });

const backupSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  exportedAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((text) => !Number.isNaN(Date.parse(text))),
  ),
  data: v.object({
    trips: v.array(RECORD_SCHEMAS.trips),
    favorites: v.array(RECORD_SCHEMAS.favorites),
    checklist: v.array(RECORD_SCHEMAS.checklist),
    budget: v.array(RECORD_SCHEMAS.budget),
    journal: v.array(RECORD_SCHEMAS.journal),
    quizResults: v.array(RECORD_SCHEMAS.quizResults),
    settings: settingsSchema,
  }),
});

/** Validates the whole file: one invalid record is a fault. */
export function parseBackup(fileText: string): { backup: Backup } | { fault: BackupFault } {
  // trim() also removes a byte-order mark.
  const text = fileText.trim();
  const document = parseJson(text);
  if (document === undefined) return { fault: text === '' || text.startsWith('{') ? 'truncated' : 'foreign' };
  if (!v.is(headerSchema, document)) return { fault: 'foreign' };
  if (typeof document.formatVersion === 'number' && document.formatVersion > FORMAT_VERSION) {
    return { fault: 'newerVersion' };
  }
  if (text.includes(REPLACEMENT_CHARACTER)) return { fault: 'wrongEncoding' };

  const result = v.safeParse(backupSchema, document, { abortEarly: true });
  if (!result.success) return { fault: 'invalid' };
  return { backup: { exportedAt: result.output.exportedAt, data: result.output.data } };
}

/** Returns a fault instead of text that `parseBackup` would reject. */
export function serializeBackup(backup: Backup): { text: string } | { fault: BackupFault } {
  const document = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...backup };
  // Escaped, a replacement character in the user's own text is distinct from a decoding error.
  const text = JSON.stringify(document).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTE_COUNT) return { fault: 'tooLarge' };
  const result = parseBackup(text);
  return 'fault' in result ? result : { text };
}

export function getBackupFileName(exportDate: Date, isComplete: boolean): string {
  return `${FORMAT_NAME}-${toCalendarDate(exportDate)}${isComplete ? '' : '-partial'}.json`;
}
