export function ResponsibleTravelScreen() {
  return null;
}
