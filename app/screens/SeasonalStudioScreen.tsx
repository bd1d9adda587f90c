export function SeasonalStudioScreen() {
  return null;
}
