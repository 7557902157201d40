export function BudgetEntryScreen() {
  return null;
}
