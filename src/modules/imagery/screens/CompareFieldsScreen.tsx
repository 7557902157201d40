export function CompareFieldsScreen() {
  return null;
}
