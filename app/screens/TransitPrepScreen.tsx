export function TransitPrepScreen() {
  return null;
}
