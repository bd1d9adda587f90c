export function WeekendBuilderScreen() {
  return null;
}
