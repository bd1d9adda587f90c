import type { ChangeContext, Trip, UserData, UserDataChange } from '../../types/userData';
import { getTripRecords, hasTrip } from './tripRecords';

/** Changes nothing when a trip with `copy.id` exists, so a double tap or a retry makes one copy. */
export function duplicateTrip(
  data: UserData,
  tripId: string,
  copy: { id: string; title: string },
  context: ChangeContext,
): UserDataChange {
  const original = data.trips.find((trip) => trip.id === tripId);
  if (!original || hasTrip(data, copy.id)) return {};

  const tripCopy: Trip = {
    ...original,
    ...copy,
    status: 'Idea',
    memoryNote: '',
    steps: original.steps.map((step) => ({ ...step, id: context.createId(), checked: false })),
    checkedChallengeIds: [],
    createdAt: context.now,
    updatedAt: context.now,
  };
  const createRecordFields = () => ({ id: context.createId(), tripId: copy.id, updatedAt: context.now });
  const itemCopies = getTripRecords(data.checklist, tripId).map((item) => ({
    ...item,
    ...createRecordFields(),
    checked: false,
  }));
  const categoryCopies = getTripRecords(data.budget, tripId).map((category) => ({
    ...category,
    ...createRecordFields(),
  }));
  return {
    trips: [...data.trips, tripCopy],
    checklist: [...data.checklist, ...itemCopies],
    budget: [...data.budget, ...categoryCopies],
  };
}
