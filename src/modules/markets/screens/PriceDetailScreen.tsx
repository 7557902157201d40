export function PriceDetailScreen() {
  return null;
}
