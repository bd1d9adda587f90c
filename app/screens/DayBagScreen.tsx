export function DayBagScreen() {
  return null;
}
