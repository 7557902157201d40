export function LoanApplicationsScreen() {
  return null;
}
