import type { UserData } from '../../types/userData';

const NO_RECORDS: never[] = [];
const indexCache = new WeakMap<object, Map<string | null, unknown[]>>();

/**
 * Returns the records of one trip. The index is built once for each `records` array, and the result
 * keeps its identity while `records` does, so a store selector may return it.
 */
export function getTripRecords<TripRecord extends { tripId: string | null }>(
  records: TripRecord[],
  tripId: string,
): TripRecord[] {
  let index = indexCache.get(records) as Map<string | null, TripRecord[]> | undefined;
  if (!index) {
    index = new Map();
    for (const record of records) {
      const group = index.get(record.tripId);
      if (group) group.push(record);
      else index.set(record.tripId, [record]);
    }
    indexCache.set(records, index);
  }
  return index.get(tripId) ?? NO_RECORDS;
}

export function hasTrip(data: UserData, tripId: string): boolean {
  return data.trips.some((trip) => trip.id === tripId);
}
