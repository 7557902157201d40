export function PolicyDetailScreen() {
  return null;
}
