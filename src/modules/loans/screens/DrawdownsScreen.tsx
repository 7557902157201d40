export function DrawdownsScreen() {
  return null;
}
