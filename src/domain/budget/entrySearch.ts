import type { Language } from "../../shared/i18n/language";
import { formatAmountInput } from "../../shared/utils/amountInput";
import { serializeMinorUnits } from "../../shared/utils/money";
import { createSearchMatcher, normalizeSearchText } from "../../shared/utils/search";
import type { BudgetLabels } from "./budgetLabels";
import type { BudgetEntry } from "./budgetRecords";

function buildSearchText(entry: BudgetEntry, labels: BudgetLabels, language: Language): string {
  const texts = [
    labels.getProductName(entry.productId),
    labels.getCategoryName(entry.category),
    labels.getFieldName(entry.fieldId),
    entry.note,
    formatAmountInput(entry.amount, language),
    serializeMinorUnits(entry.amount),
  ];
  return normalizeSearchText(texts.join(" "));
}

/** Returns a search function. It normalizes the entries once, on the first query. */
export function createEntrySearch<Entry extends BudgetEntry>(
  entries: Entry[],
  labels: BudgetLabels,
  language: Language,
): (query: string) => Entry[] {
  let searchIndex: { entry: Entry; text: string }[] | undefined;
  return function searchEntries(query) {
    if (query.trim() === "") return entries;
    searchIndex ??= entries.map((entry) => ({
      entry,
      text: buildSearchText(entry, labels, language),
    }));
    const matchesQuery = createSearchMatcher(query);
    return searchIndex.filter(({ text }) => matchesQuery(text)).map(({ entry }) => entry);
  };
}
