// A calendar date is a local `YYYY-MM-DD` string. It denotes the same day in every time zone.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns local midnight. `new Date(calendarDate)` would return UTC midnight and shift the day. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(toDate), parseCalendarDate(fromDate));
}
