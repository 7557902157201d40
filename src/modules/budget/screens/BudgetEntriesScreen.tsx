export function BudgetEntriesScreen() {
  return null;
}
