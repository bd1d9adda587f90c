import { TRIP_STATUSES, type ChecklistItem, type TripStatus } from '../../types/userData';
import { getTripRecords } from './tripRecords';

/** Returns null when the trip's packing list is empty. */
export function countUnpackedItems(checklist: ChecklistItem[], tripId: string): number | null {
  const packingItems = getTripRecords(checklist, tripId).filter((item) => item.list === 'packing');
  return packingItems.length === 0 ? null : packingItems.filter((item) => !item.checked).length;
}

const isPackedOrLater = (status: TripStatus) =>
  TRIP_STATUSES.indexOf(status) >= TRIP_STATUSES.indexOf('Packed');

/** True when the move reaches or passes Packed while the packing list is incomplete or empty. */
export function needsPackingWarning(
  fromStatus: TripStatus,
  toStatus: TripStatus,
  unpackedItemCount: number | null,
): boolean {
  return !isPackedOrLater(fromStatus) && isPackedOrLater(toStatus) && unpackedItemCount !== 0;
}
