import { TRIP_STATUSES, type Trip, type TripStatus } from '../../types/userData';

export type BoardTripRow =
  { kind: 'status'; status: TripStatus; tripCount: number } | { kind: 'trip'; trip: Trip };

/** One heading for each status that has trips, followed by its trips, newest first. */
export function groupTripsByStatus(trips: Trip[]): BoardTripRow[] {
  return TRIP_STATUSES.flatMap((status): BoardTripRow[] => {
    const statusTrips = trips.filter((trip) => trip.status === status).reverse();
    if (statusTrips.length === 0) return [];
    return [
      { kind: 'status', status, tripCount: statusTrips.length },
      ...statusTrips.map((trip) => ({ kind: 'trip' as const, trip })),
    ];
  });
}
