export function BudgetProductsScreen() {
  return null;
}
