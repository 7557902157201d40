import { useDeferredValue, useMemo } from "react";

import { useFields, type Field } from "../fields/useFields";
import type { LocalRecord } from "../sync/activeRecords";
import { useRecords } from "../sync/useRecords";
import { computeBreakEvens } from "./breakEven";
import { filterByPeriod, getPeriod, type Period } from "./periods";
import {
  computeFieldFigures,
  sumByMonth,
  sumByProduct,
  sumEntries,
  sumExpensesByCategory,
} from "./totals";

export type BudgetReport = ReturnType<typeof buildReport>;

function buildReport(allEntries: LocalRecord<"budget_entry">[], fields: Field[], period: Period) {
  // A crop's costs and sales fall in different months, so unit figures of one month would mislead.
  const annualPeriod = period.kind === "month" ? getPeriod("season", period.start) : period;
  const annualEntries = filterByPeriod(allEntries, annualPeriod);
  const entries = filterByPeriod(annualEntries, period);
  return {
    period,
    hasAnyEntry: allEntries.length > 0,
    /** In creation order. */
    entries,
    totals: sumEntries(entries),
    productTotals: sumByProduct(entries),
    categoryTotals: sumExpensesByCategory(entries),
    annualPeriod,
    monthTotals: sumByMonth(annualEntries, annualPeriod),
    fieldFigures: computeFieldFigures(annualEntries, fields),
    breakEvens: computeBreakEvens(annualEntries),
  };
}

export function useBudgetReport(period: Period): BudgetReport {
  // Each sync acknowledgement replaces the array. A deferred rebuild yields to touches.
  const entries = useDeferredValue(useRecords("budget_entry"));
  const fields = useFields();
  return useMemo(() => buildReport(entries, fields, period), [entries, fields, period]);
}
