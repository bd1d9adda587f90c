import { useUserData } from '../../contexts/UserDataContext';
import { toCalendarDate } from '../../domain/calendarDate';
import { findNextTrip } from '../../domain/trips/nextTrip';
import { getReadiness } from '../../domain/trips/readiness';
import type { Trip } from '../../types/userData';
import { useNow } from '../useNow';

/** Undefined once the trip is deleted. */
export function useTrip(tripId: string | null | undefined): Trip | undefined {
  return useUserData((data) => data.trips.find((trip) => trip.id === tripId));
}

export function useNextTrip(): Trip | undefined {
  const today = toCalendarDate(useNow());
  return useUserData((data) => findNextTrip(data.trips, today));
}

export function useReadiness(trip: Trip): number {
  return useUserData((data) => getReadiness(trip, data));
}
