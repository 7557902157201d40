import { useMemo } from "react";

import { useBudgetLabels } from "../../../domain/budget/budgetLabels";
import { listLastCreated, type BudgetEntry } from "../../../domain/budget/budgetRecords";
import { useRecords } from "../../../domain/sync/useRecords";
import { ListGroup } from "../../../shared/components/ListGroup";
import { EntryRow } from "./EntryRow";

const RECENT_ENTRY_COUNT = 4;

/** Lists by creation time, so that a backdated entry is visible right after it is saved. */
export function RecentEntries({ entries }: { entries: BudgetEntry[] }) {
  const labels = useBudgetLabels();
  const recentEntries = useMemo(() => listLastCreated(entries, RECENT_ENTRY_COUNT), [entries]);
  // The report's entries do not follow the sync status.
  const records = useRecords("budget_entry");
  const recentRecords = recentEntries.flatMap(
    ({ id }) => records.find((record) => record.id === id) ?? [],
  );
  return (
    <ListGroup>
      {recentRecords.map((entry) => (
        <EntryRow key={entry.id} entry={entry} labels={labels} />
      ))}
    </ListGroup>
  );
}
