import type { UserData, UserDataChange } from '../../types/userData';

/**
 * Removes the trip with its checklists and budget. Its journal entries are kept and unlinked. They keep
 * their `updatedAt`, so that a restore does not take their text for newer work.
 */
export function deleteTrip(data: UserData, tripId: string): UserDataChange {
  return {
    trips: data.trips.filter((trip) => trip.id !== tripId),
    checklist: data.checklist.filter((item) => item.tripId !== tripId),
    budget: data.budget.filter((category) => category.tripId !== tripId),
    journal: data.journal.map((entry) => (entry.tripId === tripId ? { ...entry, tripId: null } : entry)),
  };
}
