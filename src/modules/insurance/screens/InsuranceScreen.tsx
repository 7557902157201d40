export function InsuranceScreen() {
  return null;
}
