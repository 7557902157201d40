export function MoveEntriesScreen() {
  return null;
}
