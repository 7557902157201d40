export function LiabilityDetailScreen() {
  return null;
}
