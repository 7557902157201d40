export function LoanApplicationScreen() {
  return null;
}
