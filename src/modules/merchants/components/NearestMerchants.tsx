export function NearestMerchants() {
  return null;
}
