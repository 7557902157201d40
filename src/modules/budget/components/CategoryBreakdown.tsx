import { StyleSheet, View } from "react-native";

import { useBudgetLabels } from "../../../domain/budget/budgetLabels";
import type { CategoryTotals } from "../../../domain/budget/totals";
import { AppText } from "../../../shared/components/AppText";
import { IconTile } from "../../../shared/components/IconTile";
import { ProgressBar } from "../../../shared/components/ProgressBar";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { getCategoryTile } from "../budgetIcons";
import { RowAmount } from "./RowAmount";
import { SplitRow } from "./SplitRow";

interface CategoryBreakdownProps {
  categoryTotals: CategoryTotals[];
  totalExpense: number;
}

export function CategoryBreakdown({ categoryTotals, totalExpense }: CategoryBreakdownProps) {
  const { formatPercent } = useFormatters();
  const { getCategoryName } = useBudgetLabels();

  return categoryTotals.map(({ category, expense }) => (
    <View key={category} accessible style={styles.row}>
      <IconTile {...getCategoryTile(category)} size={36} />
      <View style={styles.body}>
        <SplitRow>
          <AppText>
            {getCategoryName(category)}
            <AppText variant="label" color="textSecondary">
              {` · ${formatPercent((100 * expense) / totalExpense)}`}
            </AppText>
          </AppText>
          <RowAmount amount={expense} isSigned={false} />
        </SplitRow>
        <ProgressBar
          height={8}
          segments={[
            { value: expense, color: "series2" },
            { value: totalExpense - expense, color: "surfaceMuted" },
          ]}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  body: { flex: 1, gap: spacing.xs },
});
