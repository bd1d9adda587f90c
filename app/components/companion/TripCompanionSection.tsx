export function TripCompanionSection(_: { tripId: string }) {
  return null;
}
