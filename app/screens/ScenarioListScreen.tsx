export function ScenarioListScreen() {
  return null;
}
