export function SurpriseScreen() {
  return null;
}
