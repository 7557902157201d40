import { useDeferredValue, useMemo } from "react";

import { useFormatters } from "../../shared/i18n/useFormatters";
import type { LocalRecord } from "../sync/activeRecords";
import { useRecords } from "../sync/useRecords";
import { useBudgetLabels } from "./budgetLabels";
import { sortNewestFirst, type EntryType } from "./budgetRecords";
import { createEntrySearch } from "./entrySearch";
import { filterByPeriod, type Period } from "./periods";

interface EntryFilter {
  query: string;
  period: Period | null;
  type: EntryType | null;
}

/** Returns the matching entries, newest first. */
export function useFilteredEntries({
  query,
  period,
  type,
}: EntryFilter): LocalRecord<"budget_entry">[] {
  const { language } = useFormatters();
  const entries = useRecords("budget_entry");
  const labels = useBudgetLabels();
  const deferredQuery = useDeferredValue(query);

  const searchEntries = useMemo(() => {
    const periodEntries = period ? filterByPeriod(entries, period) : entries;
    const candidates = periodEntries.filter((entry) => type === null || entry.type === type);
    return createEntrySearch(sortNewestFirst(candidates), labels, language);
  }, [entries, period, type, labels, language]);

  return useMemo(() => searchEntries(deferredQuery), [searchEntries, deferredQuery]);
}
