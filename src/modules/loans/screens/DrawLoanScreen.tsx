export function DrawLoanScreen() {
  return null;
}
