import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import type { MonthTotals } from "../../../domain/budget/totals";
import { AppText } from "../../../shared/components/AppText";
import { Divider } from "../../../shared/components/Divider";
import { useLayoutWidth } from "../../../shared/hooks/useLayoutWidth";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";
import { playHaptic } from "../../../shared/utils/haptics";
import { ProfitBar } from "./ProfitBar";
import { RowAmount } from "./RowAmount";
import { SplitRow } from "./SplitRow";

const MIN_LABEL_WIDTH = 30;

interface MonthlyProfitChartProps {
  monthTotals: MonthTotals[];
  initialMonth: CalendarDate;
}

/** One column per month. Touching or dragging selects the month whose figures are shown below. */
export function MonthlyProfitChart({ monthTotals, initialMonth }: MonthlyProfitChartProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { width, onLayout } = useLayoutWidth();
  const [selectedMonth, setSelectedMonth] = useState(initialMonth);
  const selectedIndex = monthTotals.findIndex(({ month }) => month === selectedMonth);
  const selectedTotals = monthTotals[selectedIndex];
  const profits = monthTotals.map(({ profit }) => profit);
  const columnWidth = width / monthTotals.length;
  const labelStep = columnWidth < MIN_LABEL_WIDTH ? 2 : 1;
  const summary = monthTotals
    .filter(({ income, expense }) => income + expense > 0)
    .map(({ month, profit }) => `${formatDate(month, "monthYear")}: ${formatAmount(profit)}`)
    .join("; ");

  function selectTouchedMonth(event: GestureResponderEvent) {
    const month = monthTotals[Math.floor(event.nativeEvent.locationX / columnWidth)]?.month;
    if (!month || month === selectedMonth) return;
    playHaptic("selection");
    setSelectedMonth(month);
  }

  return (
    <>
      <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.chart}>
        {monthTotals.map(({ month, profit }, index) => (
          <View key={month} style={styles.column}>
            <View style={[styles.plot, index === selectedIndex && styles.selectedPlot]}>
              <ProfitBar orientation="vertical" profit={profit} profits={profits} />
            </View>
            {(index - selectedIndex) % labelStep === 0 && (
              <AppText
                variant="caption"
                align="center"
                weight={index === selectedIndex ? "bold" : "medium"}
                color={index === selectedIndex ? "text" : "textSecondary"}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {formatDate(month, "shortMonth")}
              </AppText>
            )}
          </View>
        ))}
        <View
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedMonth}
          onResponderMove={selectTouchedMonth}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Divider />
      {selectedTotals && (
        <View accessible>
          <SplitRow>
            <AppText weight="semibold">{formatDate(selectedMonth, "monthYear")}</AppText>
            <RowAmount amount={selectedTotals.profit} />
          </SplitRow>
          <SplitRow>
            {(["income", "expense"] as const).map((type) => (
              <AppText key={type} variant="label" color="textSecondary">
                {`${t(`budget.${type}`)} ${formatAmount(selectedTotals[type])}`}
              </AppText>
            ))}
          </SplitRow>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: "row" },
  column: { flex: 1, gap: spacing.xs },
  plot: { height: 148, paddingVertical: spacing.sm, borderRadius: spacing.sm },
  selectedPlot: { backgroundColor: colors.warningTint },
  label: { marginHorizontal: -spacing.sm },
}));
