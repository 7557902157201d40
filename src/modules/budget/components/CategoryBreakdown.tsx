import { StyleSheet, useWindowDimensions, View } from "react-native";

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

const PERCENT_WIDTH = 36;

interface CategoryBreakdownProps {
  categoryTotals: CategoryTotals[];
  totalExpense: number;
}

export function CategoryBreakdown({ categoryTotals, totalExpense }: CategoryBreakdownProps) {
  const { formatPercent } = useFormatters();
  const { getCategoryName } = useBudgetLabels();
  const { fontScale } = useWindowDimensions();

  return categoryTotals.map(({ category, expense }) => (
    <View key={category} accessible style={styles.row}>
      <IconTile {...getCategoryTile(category)} size={36} />
      <View style={styles.body}>
        <SplitRow>
          <AppText>{getCategoryName(category)}</AppText>
          <RowAmount amount={expense} isSigned={false} />
        </SplitRow>
        <View style={styles.share}>
          <View style={styles.bar}>
            <ProgressBar
              height={8}
              segments={[
                { value: expense, color: "series2" },
                { value: totalExpense - expense, color: "surfaceMuted" },
              ]}
            />
          </View>
          <AppText
            isTabular
            variant="label"
            color="textSecondary"
            align="right"
            style={{ minWidth: PERCENT_WIDTH * fontScale }}
          >
            {formatPercent((100 * expense) / totalExpense)}
          </AppText>
        </View>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  body: { flex: 1 },
  share: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  bar: { flex: 1 },
});
