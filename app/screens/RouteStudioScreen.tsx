export function RouteStudioScreen() {
  return null;
}
