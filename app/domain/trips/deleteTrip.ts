import type { ChangeContext, UserData, UserDataChange } from '../../types/userData';

/** Removes the trip with its checklists and budget. Its journal entries are kept and unlinked. */
export function deleteTrip(data: UserData, tripId: string, context: ChangeContext): UserDataChange {
  return {
    trips: data.trips.filter((trip) => trip.id !== tripId),
    checklist: data.checklist.filter((item) => item.tripId !== tripId),
    budget: data.budget.filter((category) => category.tripId !== tripId),
    journal: data.journal.map((entry) =>
      entry.tripId === tripId ? { ...entry, tripId: null, updatedAt: context.now } : entry,
    ),
  };
}
