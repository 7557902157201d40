import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useBudgetLabels } from "../../../domain/budget/budgetLabels";
import type { ProductTotals } from "../../../domain/budget/totals";
import { AppText } from "../../../shared/components/AppText";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { ProfitBar } from "./ProfitBar";
import { CHARACTER_WIDTH, RowAmount } from "./RowAmount";
import { SplitRow } from "./SplitRow";

// The screen's gutters, the card's padding and the shortest readable plot.
const RESERVED_WIDTH = 170;

/** Shows each product on one line, or its bar below its text when the line has no room. */
export function ProductProfitChart({ productTotals }: { productTotals: ProductTotals[] }) {
  const { formatAmount } = useFormatters();
  const { getProductName } = useBudgetLabels();
  const { width, fontScale } = useWindowDimensions();

  function estimateWidth(texts: string[]): number {
    return Math.max(...texts.map((text) => text.length)) * CHARACTER_WIDTH * fontScale;
  }

  const profits = productTotals.map(({ profit }) => profit);
  const names = productTotals.map(({ productId }) => getProductName(productId));
  // A name may wrap between its words onto a second line.
  const nameWidth = Math.max(estimateWidth(names.join(" ").split(" ")), estimateWidth(names) / 2);
  const amountWidth = estimateWidth(
    profits.map((profit) => formatAmount(profit, { isSigned: true })),
  );
  const fitsOneLine = nameWidth + amountWidth + RESERVED_WIDTH <= width;

  return (
    <View style={!fitsOneLine && styles.stackedRows}>
      {productTotals.map(({ productId, profit }) => {
        const bar = <ProfitBar orientation="horizontal" profit={profit} profits={profits} />;
        return fitsOneLine ? (
          <View key={productId} accessible style={styles.row}>
            <AppText style={{ width: nameWidth }}>{getProductName(productId)}</AppText>
            {bar}
            <RowAmount amount={profit} align="right" style={{ minWidth: amountWidth }} />
          </View>
        ) : (
          <View key={productId} accessible>
            <SplitRow>
              <AppText>{getProductName(productId)}</AppText>
              <RowAmount amount={profit} />
            </SplitRow>
            <View style={styles.stackedPlot}>{bar}</View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stackedRows: { gap: spacing.sm },
  stackedPlot: { height: 30 },
});
