export function FilterStudioScreen() {
  return null;
}
