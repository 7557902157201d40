export function MerchantMapScreen() {
  return null;
}
