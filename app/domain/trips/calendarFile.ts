// Writes the part of RFC 5545 that one all-day event needs. The published writers either call the Web
// Crypto API, which Hermes lacks, or fold lines inside a surrogate pair.
import type { SharedFile } from '../../types/services';
import { addCalendarDays } from '../calendarDate';

interface AllDayEvent {
  /** Stable across exports, so that a calendar updates the event instead of adding another. */
  id: string;
  title: string;
  location: string;
  description: string;
  startDate: string;
  dayCount: number;
}

const MAX_LINE_BYTE_COUNT = 75;
const FALLBACK_FILE_NAME = 'moodway';

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|\r|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterByteCount = encoder.encode(character).length;
    if (byteCount + characterByteCount > MAX_LINE_BYTE_COUNT) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterByteCount;
  }
  return foldedLine;
}

/** Converts an ISO 8601 date or UTC timestamp to the basic format, without milliseconds. */
function toBasicFormat(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, '');
}

function createFileName(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [FALLBACK_FILE_NAME];
  return `${words.join('-')}.ics`;
}

export function createCalendarFile(event: AllDayEvent, now: Date): SharedFile {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Moodway//Trip planner//EN',
    'BEGIN:VEVENT',
    `UID:${escapeText(event.id)}`,
    `DTSTAMP:${toBasicFormat(now.toISOString())}`,
    `DTSTART;VALUE=DATE:${toBasicFormat(event.startDate)}`,
    // DTEND is exclusive.
    `DTEND;VALUE=DATE:${toBasicFormat(addCalendarDays(event.startDate, event.dayCount))}`,
    `SUMMARY:${escapeText(event.title)}`,
    `LOCATION:${escapeText(event.location)}`,
    `DESCRIPTION:${escapeText(event.description)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return {
    fileName: createFileName(event.title),
    mimeType: 'text/calendar',
    uti: 'com.apple.ical.ics',
    text: lines.map((line) => `${foldLine(line)}\r\n`).join(''),
  };
}
