import type { ChangeContext, Trip, UserData, UserDataChange } from '../../types/userData';

/** Merges the fields that `getFields` returns into one trip. An unknown `tripId` changes nothing. */
export function updateTrip(
  data: UserData,
  tripId: string,
  getFields: (trip: Trip) => Partial<Trip>,
  context: ChangeContext,
): UserDataChange {
  return {
    trips: data.trips.map((trip) =>
      trip.id === tripId ? { ...trip, ...getFields(trip), updatedAt: context.now } : trip,
    ),
  };
}
