import { TRIP_STATUSES, type Trip, type UserData } from '../../types/userData';
import { countDaysBetween } from '../calendarDate';
import { getTripEndDate } from './nextTrip';
import { getReadiness } from './readiness';

export const TRIP_SORT_ORDERS = ['status', 'readiness', 'date'] as const;
export type TripSortOrder = (typeof TRIP_SORT_ORDERS)[number];

type SortData = Pick<UserData, 'trips' | 'checklist' | 'budget'>;
/** Compared element by element, ascending. */
type SortKey = [number, number];

/** Current and upcoming trips come soonest first, then undated trips, then past trips latest first. */
function getDateKey(trip: Trip, today: string): SortKey {
  const endDate = getTripEndDate(trip);
  if (trip.startDate === null || endDate === null) return [1, 0];
  const dayOffset = countDaysBetween(today, trip.startDate);
  return endDate >= today ? [0, dayOffset] : [2, -dayOffset];
}

function getSortKey(trip: Trip, data: SortData, order: TripSortOrder, today: string): SortKey {
  switch (order) {
    case 'status':
      return [TRIP_STATUSES.indexOf(trip.status), 0];
    case 'readiness':
      return [-getReadiness(trip, data), 0];
    case 'date':
      return getDateKey(trip, today);
  }
}

/** In a tie the newest trip comes first. */
export function sortTrips(data: SortData, order: TripSortOrder, today: string): Trip[] {
  return data.trips
    .map((trip, index) => ({ trip, index, key: getSortKey(trip, data, order, today) }))
    .sort(
      (first, second) =>
        first.key[0] - second.key[0] || first.key[1] - second.key[1] || second.index - first.index,
    )
    .map(({ trip }) => trip);
}
