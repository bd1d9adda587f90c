export function TripJournalSection(_: { tripId: string }) {
  return null;
}
