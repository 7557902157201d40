import type { CalendarDate } from "../../shared/utils/dates";
import type { RecordData } from "../sync/recordActions";
import { groupEntries, type BudgetEntry } from "./budgetRecords";
import { addMonths, getMonthStart, PERIOD_MONTH_COUNTS, type Period } from "./periods";

const DECARES_PER_HECTARE = 10;

/** Amounts are integer kuruş. */
export interface Totals {
  income: number;
  expense: number;
  profit: number;
}

export type ProductTotals = Totals & { productId: string };
export type MonthTotals = Totals & { month: CalendarDate };
export type CategoryTotals = Totals & { category: string };

export interface FieldFigures {
  field: RecordData["field"];
  costPerDecare: number;
  profitPerDecare: number;
}

export function sumEntries(entries: BudgetEntry[]): Totals {
  const sums = { income: 0, expense: 0 };
  for (const { type, amount } of entries) sums[type] += amount;
  return { ...sums, profit: sums.income - sums.expense };
}

/** Highest profit first. */
export function sumByProduct(entries: BudgetEntry[]): ProductTotals[] {
  return [...groupEntries(entries, (entry) => entry.productId)]
    .map(([productId, group]) => ({ productId, ...sumEntries(group) }))
    .sort((left, right) => right.profit - left.profit);
}

/** Highest expense first. */
export function sumExpensesByCategory(entries: BudgetEntry[]): CategoryTotals[] {
  const expenses = entries.filter((entry) => entry.type === "expense");
  return [...groupEntries(expenses, (entry) => entry.category)]
    .map(([category, group]) => ({ category, ...sumEntries(group) }))
    .sort((left, right) => right.expense - left.expense);
}

/** Returns every month of `period`, including those without entries. */
export function sumByMonth(entries: BudgetEntry[], period: Period): MonthTotals[] {
  const groups = groupEntries(entries, (entry) => getMonthStart(entry.date));
  return Array.from({ length: PERIOD_MONTH_COUNTS[period.kind] }, (_, index) => {
    const month = addMonths(period.start, index);
    return { month, ...sumEntries(groups.get(month) ?? []) };
  });
}

/** Omits the fields that have no entries. */
export function computeFieldFigures(
  entries: BudgetEntry[],
  fields: RecordData["field"][],
): FieldFigures[] {
  const groups = groupEntries(entries, (entry) => entry.fieldId);
  return fields.flatMap((field) => {
    const group = groups.get(field.id);
    if (!group) return [];
    const { expense, profit } = sumEntries(group);
    const decares = field.areaHa * DECARES_PER_HECTARE;
    return {
      field,
      costPerDecare: Math.round(expense / decares),
      profitPerDecare: Math.round(profit / decares),
    };
  });
}
