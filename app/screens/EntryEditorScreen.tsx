export function EntryEditorScreen() {
  return null;
}
