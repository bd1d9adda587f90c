export function PhrasebookScreen() {
  return null;
}
