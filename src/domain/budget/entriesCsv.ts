import type { TFunction } from "i18next";

import { serializeMinorUnits } from "../../shared/utils/money";
import type { BudgetLabels } from "./budgetLabels";
import { getSignedAmount, type BudgetEntry } from "./budgetRecords";

// Without it, Turkish Excel decodes the file as Windows-1254.
const BYTE_ORDER_MARK = "\ufeff";
const FORMULA_PREFIX = /^\s*[=+\-@]/;
const COLUMNS = [
  "date",
  "type",
  "product",
  "category",
  "field",
  "amount",
  "quantity",
  "unit",
  "note",
] as const;

/** Quotes `text`. A spreadsheet evaluates a formula even in quotes, but not after an apostrophe. */
function formatTextCell(text: string): string {
  const literalText = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return literalText && `"${literalText.replace(/"/g, '""')}"`;
}

function formatNumberCell(decimal: string): string {
  return decimal.replace(".", ",");
}

/** Builds a file for Turkish Excel: semicolons, decimal commas and day-first dates. */
export function buildEntriesCsv(
  entries: BudgetEntry[],
  labels: BudgetLabels,
  t: TFunction,
): string {
  const typeNames = { income: t("budget.income"), expense: t("budget.expense") };
  const header = COLUMNS.map((column) => t(`budget.export.columns.${column}`));
  const rows = entries.map((entry) => [
    entry.date.split("-").reverse().join("."),
    typeNames[entry.type],
    formatTextCell(labels.getProductName(entry.productId)),
    formatTextCell(labels.getCategoryName(entry.category)),
    formatTextCell(labels.getFieldName(entry.fieldId)),
    formatNumberCell(serializeMinorUnits(getSignedAmount(entry))),
    formatNumberCell(String(entry.quantity ?? "")),
    formatTextCell(labels.getUnitName(entry.unit ?? "")),
    formatTextCell(entry.note ?? ""),
  ]);
  return BYTE_ORDER_MARK + [header, ...rows].map((cells) => `${cells.join(";")}\r\n`).join("");
}
