export function CultureCompassScreen() {
  return null;
}
