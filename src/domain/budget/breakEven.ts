import { groupEntries, type BudgetEntry } from "./budgetRecords";
import { sumEntries } from "./totals";

/** Prices are integer kuruş per `unit`. */
export interface BreakEven {
  productId: string;
  unit: string;
  breakEvenPrice: number;
  averageSalePrice: number;
}

/**
 * Divides each product's expenses by its quantity sold. A product is omitted unless it has expenses
 * and every sale has a quantity in the same unit, since a partial quantity overstates the price.
 */
export function computeBreakEvens(entries: BudgetEntry[]): BreakEven[] {
  return [...groupEntries(entries, (entry) => entry.productId)].flatMap(([productId, group]) => {
    const sales = group.filter(({ type, category }) => type === "income" && category === "sale");
    const unit = sales[0]?.unit;
    const { expense } = sumEntries(group);
    const hasOneUnit = sales.every((sale) => sale.quantity && sale.unit === unit);
    if (!unit || !hasOneUnit || expense === 0) return [];

    const soldQuantity = sales.reduce((sum, sale) => sum + (sale.quantity ?? 0), 0);
    return {
      productId,
      unit,
      breakEvenPrice: Math.round(expense / soldQuantity),
      averageSalePrice: Math.round(sumEntries(sales).income / soldQuantity),
    };
  });
}
