import { useMemo } from "react";

import { EntryRow } from "./EntryRow";
import { useBudgetLabels } from "../../../domain/budget/budgetLabels";
import { listLastCreated } from "../../../domain/budget/budgetRecords";
import type { LocalRecord } from "../../../domain/sync/activeRecords";
import { ListGroup } from "../../../shared/components/ListGroup";

const RECENT_ENTRY_COUNT = 4;

/** Lists by creation time, so that a backdated entry is visible right after it is saved. */
export function RecentEntries({ entries }: { entries: LocalRecord<"budget_entry">[] }) {
  const labels = useBudgetLabels();
  const recentEntries = useMemo(() => listLastCreated(entries, RECENT_ENTRY_COUNT), [entries]);
  return (
    <ListGroup>
      {recentEntries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} labels={labels} />
      ))}
    </ListGroup>
  );
}
