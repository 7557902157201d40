import { useMemo, useState } from "react";

import { useFields, type Field } from "../fields/useFields";
import type { LocalRecord } from "../sync/activeRecords";
import { hasSameContent } from "../sync/hasSameContent";
import { useRecords } from "../sync/useRecords";
import { computeBreakEvens } from "./breakEven";
import { sortNewestFirst, type BudgetEntry } from "./budgetRecords";
import { filterByPeriod, getPeriod, type Period } from "./periods";
import {
  computeFieldFigures,
  sumByMonth,
  sumByProduct,
  sumEntries,
  sumExpensesByCategory,
} from "./totals";

type EntryRecord = LocalRecord<"budget_entry">;
export type BudgetReport = ReturnType<typeof buildReport>;

function buildReport(allEntries: BudgetEntry[], fields: Field[], period: Period) {
  // A crop's costs and sales fall in different months, so unit figures of one month would mislead.
  const annualPeriod = period.kind === "month" ? getPeriod("season", period.start) : period;
  const annualEntries = filterByPeriod(allEntries, annualPeriod);
  const entries = sortNewestFirst(filterByPeriod(annualEntries, period));
  return {
    period,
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

function isSameEntry(left: EntryRecord, right: EntryRecord | undefined): boolean {
  if (left === right) return true;
  if (!right || left.fieldId !== right.fieldId) return false;
  const rightWithSameStatus = { ...right, syncStatus: left.syncStatus };
  return hasSameContent(left, rightWithSameStatus);
}

/** Returns the entries as an array that stays the same when only their `syncStatus` changes. */
function useEntryContents(): BudgetEntry[] {
  const entries = useRecords("budget_entry");
  const [contents, setContents] = useState(entries);
  const isUnchanged =
    entries.length === contents.length &&
    entries.every((entry, index) => isSameEntry(entry, contents[index]));
  if (!isUnchanged) setContents(entries);
  return contents;
}

export function useBudgetReport(period: Period): BudgetReport {
  const entries = useEntryContents();
  const fields = useFields();
  return useMemo(() => buildReport(entries, fields, period), [entries, fields, period]);
}
