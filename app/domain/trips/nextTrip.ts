import type { Trip } from '../../types/userData';
import { addCalendarDays, countDaysBetween } from '../calendarDate';

export type TripTiming =
  | { kind: 'undated' }
  | { kind: 'upcoming'; daysUntilStart: number }
  /** `day` is 1-based. */
  | { kind: 'inProgress'; day: number };

export function getTripEndDate(trip: Trip): string | null {
  return trip.startDate === null ? null : addCalendarDays(trip.startDate, trip.dayTitleIds.length - 1);
}

/**
 * Returns the trip in progress on `today`, else the one that starts soonest, else the most recently
 * changed trip without a date. Completed and past trips never count.
 */
export function findNextTrip(trips: Trip[], today: string): Trip | undefined {
  let earliestTrip: Trip | undefined;
  let latestUndatedTrip: Trip | undefined;
  for (const trip of trips) {
    if (trip.status === 'Completed') continue;
    if (trip.startDate === null) {
      if (!latestUndatedTrip || trip.updatedAt >= latestUndatedTrip.updatedAt) latestUndatedTrip = trip;
      continue;
    }
    const isEarliest = !earliestTrip?.startDate || trip.startDate < earliestTrip.startDate;
    if (isEarliest && (getTripEndDate(trip) ?? '') >= today) earliestTrip = trip;
  }
  return earliestTrip ?? latestUndatedTrip;
}

/** `trip` must not have ended before `today`, which holds for a result of findNextTrip. */
export function getTripTiming(trip: Trip, today: string): TripTiming {
  if (trip.startDate === null) return { kind: 'undated' };
  const daysUntilStart = countDaysBetween(today, trip.startDate);
  return daysUntilStart > 0
    ? { kind: 'upcoming', daysUntilStart }
    : { kind: 'inProgress', day: 1 - daysUntilStart };
}
