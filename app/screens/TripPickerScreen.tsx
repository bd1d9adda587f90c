export function TripPickerScreen() {
  return null;
}
