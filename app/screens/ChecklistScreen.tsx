export function ChecklistScreen() {
  return null;
}
