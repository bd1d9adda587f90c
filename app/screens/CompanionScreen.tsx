export function CompanionScreen() {
  return null;
}
