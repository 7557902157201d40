import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { useBudgetLabels } from "../../../domain/budget/budgetLabels";
import { groupEntries } from "../../../domain/budget/budgetRecords";
import { getMonthStart } from "../../../domain/budget/periods";
import { sumEntries } from "../../../domain/budget/totals";
import type { LocalRecord } from "../../../domain/sync/activeRecords";
import { AppText } from "../../../shared/components/AppText";
import { ListGroupCell } from "../../../shared/components/ListGroupCell";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";
import { EntryRow } from "./EntryRow";
import { RowAmount } from "./RowAmount";
import { SplitRow } from "./SplitRow";

type Entry = LocalRecord<"budget_entry">;
type ListRow =
  | { type: "month"; month: CalendarDate; profit: number }
  | { type: "entry"; entry: Entry; index: number; rowCount: number };

function buildRows(entries: Entry[]): ListRow[] {
  const groups = groupEntries(entries, (entry) => getMonthStart(entry.date));
  return [...groups].flatMap(([month, group]): ListRow[] => [
    { type: "month", month, profit: sumEntries(group).profit },
    ...group.map((entry, index) => ({
      type: "entry" as const,
      entry,
      index,
      rowCount: group.length,
    })),
  ]);
}

/** A virtualized list of `entries`, with one card and one total per month. */
export function EntryList({ entries }: { entries: Entry[] }) {
  const { formatDate } = useFormatters();
  const labels = useBudgetLabels();
  const rows = useMemo(() => buildRows(entries), [entries]);

  function renderRow({ item: row }: { item: ListRow }) {
    if (row.type === "month") {
      return (
        <SplitRow style={styles.month}>
          <AppText role="heading" variant="title3">
            {formatDate(row.month, "monthYear")}
          </AppText>
          <RowAmount amount={row.profit} />
        </SplitRow>
      );
    }
    return (
      <ListGroupCell index={row.index} rowCount={row.rowCount}>
        <EntryRow showsNote entry={row.entry} labels={labels} />
      </ListGroupCell>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === "month" ? row.month : row.entry.id)}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  month: { paddingHorizontal: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
