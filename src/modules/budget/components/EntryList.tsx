import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { View } from "react-native";

import { useBudgetLabels } from "../../../domain/budget/budgetLabels";
import { groupEntries } from "../../../domain/budget/budgetRecords";
import { getMonthStart } from "../../../domain/budget/periods";
import { sumEntries } from "../../../domain/budget/totals";
import type { LocalRecord } from "../../../domain/sync/activeRecords";
import { AppText } from "../../../shared/components/AppText";
import { Divider } from "../../../shared/components/Divider";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";
import { EntryRow } from "./EntryRow";
import { SignedAmount } from "./SignedAmount";
import { SplitRow } from "./SplitRow";

type Entry = LocalRecord<"budget_entry">;
type ListRow =
  | { type: "month"; month: CalendarDate; profit: number }
  | { type: "entry"; entry: Entry; isFirst: boolean; isLast: boolean };

function buildRows(entries: Entry[]): ListRow[] {
  const groups = groupEntries(entries, (entry) => getMonthStart(entry.date));
  return [...groups].flatMap(([month, group]): ListRow[] => [
    { type: "month", month, profit: sumEntries(group).profit },
    ...group.map((entry, index) => ({
      type: "entry" as const,
      entry,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  ]);
}

/** A virtualized list of `entries`, with one card and one total per month. */
export function EntryList({ entries }: { entries: Entry[] }) {
  const styles = useStyles();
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
          <SignedAmount amount={row.profit} />
        </SplitRow>
      );
    }
    return (
      <View style={[styles.cell, row.isFirst && styles.firstCell, row.isLast && styles.lastCell]}>
        <EntryRow showsNote entry={row.entry} labels={labels} />
        {!row.isLast && <Divider />}
      </View>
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

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  month: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
