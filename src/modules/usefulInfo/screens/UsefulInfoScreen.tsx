export function UsefulInfoScreen() {
  return null;
}
