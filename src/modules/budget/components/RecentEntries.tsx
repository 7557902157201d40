import { useBudgetLabels } from "../../../domain/budget/budgetLabels";
import type { LocalRecord } from "../../../domain/sync/activeRecords";
import { ListGroup } from "../../../shared/components/ListGroup";
import { EntryRow } from "./EntryRow";

const RECENT_ENTRY_COUNT = 4;

/** `entries` is in creation order, so a backdated entry comes first right after it is saved. */
export function RecentEntries({ entries }: { entries: LocalRecord<"budget_entry">[] }) {
  const labels = useBudgetLabels();
  const recentEntries = entries.slice(-RECENT_ENTRY_COUNT).reverse();
  return (
    <ListGroup>
      {recentEntries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} labels={labels} />
      ))}
    </ListGroup>
  );
}
