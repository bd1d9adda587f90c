export function NextTripCard() {
  return null;
}
