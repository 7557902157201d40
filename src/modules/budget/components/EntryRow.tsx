import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BudgetLabels } from "../../../domain/budget/budgetLabels";
import { getSignedAmount } from "../../../domain/budget/budgetRecords";
import type { LocalRecord } from "../../../domain/sync/activeRecords";
import { AppText } from "../../../shared/components/AppText";
import { IconTile } from "../../../shared/components/IconTile";
import { SyncMark } from "../../../shared/components/SyncMark";
import { Touchable } from "../../../shared/components/Touchable";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";
import { getIstanbulDate, parseCalendarDate } from "../../../shared/utils/dates";
import { getCategoryTile } from "../budgetIcons";
import { RowAmount } from "./RowAmount";
import { SplitRow } from "./SplitRow";

interface EntryRowProps {
  entry: LocalRecord<"budget_entry">;
  labels: BudgetLabels;
  /** Adds the note, which explains why a search matched. */
  showsNote?: boolean;
}

export function EntryRow({ entry, labels, showsNote }: EntryRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const ageDays = parseCalendarDate(getIstanbulDate()).diff(parseCalendarDate(entry.date), "day");
  const day =
    [t("budget.today"), t("budget.yesterday")][ageDays] ?? formatDate(entry.date, "short");

  return (
    <Touchable
      onPress={() => navigation.navigate("BudgetEntry", { entryId: entry.id })}
      style={styles.row}
    >
      <IconTile {...getCategoryTile(entry.category)} />
      <View style={styles.body}>
        <SplitRow>
          <AppText weight="semibold">{labels.getCategoryName(entry.category)}</AppText>
          <RowAmount
            amount={getSignedAmount(entry)}
            color={entry.type === "income" ? "primary" : "text"}
          />
        </SplitRow>
        <SplitRow style={styles.details}>
          <AppText variant="label" color="textSecondary">
            {`${labels.getProductName(entry.productId)} · ${day}`}
          </AppText>
          <SyncMark status={entry.syncStatus} />
        </SplitRow>
        {showsNote && entry.note ? (
          <AppText variant="label" color="textSecondary" numberOfLines={1}>
            {entry.note}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1 },
  details: { alignItems: "center" },
});
