import type { RecordData } from "../sync/recordActions";

export type BudgetEntry = RecordData["budget_entry"];
export type EntryType = BudgetEntry["type"];
export type Product = RecordData["product"];

export const MIN_ENTRY_DATE = "2000-01-01";
export const MAX_ENTRY_DATE = "2099-12-31";

export const CATEGORIES_BY_TYPE = {
  income: ["sale", "subsidy", "insurance_payout", "other"],
  expense: [
    "fertilizer",
    "seed",
    "pesticide",
    "fuel",
    "feed",
    "irrigation",
    "labor",
    "machinery",
    "veterinary",
    "rent",
    "transport",
    "insurance",
    "other",
  ],
} as const;

export type Category = (typeof CATEGORIES_BY_TYPE)[EntryType][number];

export const UNITS = ["kg", "tonne", "litre", "piece", "head", "sack", "bale", "day"] as const;

/** Sorts by date, newest first. `entries` is in creation order, which breaks ties. */
export function sortNewestFirst<Entry extends BudgetEntry>(entries: Entry[]): Entry[] {
  return [...entries]
    .reverse()
    .sort((left, right) => Number(left.date < right.date) - Number(left.date > right.date));
}

export function groupEntries<Entry extends BudgetEntry, Key>(
  entries: Entry[],
  getKey: (entry: Entry) => Key,
): Map<Key, Entry[]> {
  const groups = new Map<Key, Entry[]>();
  for (const entry of entries) {
    const key = getKey(entry);
    const group = groups.get(key) ?? [];
    group.push(entry);
    groups.set(key, group);
  }
  return groups;
}

export function getSignedAmount({ type, amount }: BudgetEntry): number {
  return type === "income" ? amount : -amount;
}
