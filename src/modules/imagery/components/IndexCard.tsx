import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import type { ChartPoint } from "../../../shared/components/chart/chartSeries";
import { Icon } from "../../../shared/components/Icon";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";
import { IndexChart } from "./IndexChart";
import { useFormatIndex } from "./useFormatIndex";

const CHART_HEIGHT = 136;
// Below this window width, relative to the text size, the badge and the change each move down.
const MIN_TWO_COLUMN_WIDTH = 280;

interface IndexChangeProps {
  point: ChartPoint;
  previousPoint: ChartPoint;
  isHigherBetter: boolean;
}

interface IndexCardProps {
  title: string;
  badge: ReactNode;
  points: ChartPoint[];
  isHigherBetter: boolean;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

function useHasTwoColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_TWO_COLUMN_WIDTH;
}

function IndexChange({ point, previousPoint, isHigherBetter }: IndexChangeProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const hasTwoColumns = useHasTwoColumns();
  // The difference of the displayed values, so that it adds up for the reader.
  const change = (Math.round(point.value * 100) - Math.round(previousPoint.value * 100)) / 100;
  const isRise = change > 0;
  const changeColor = isRise === isHigherBetter ? "primary" : "warning";

  return (
    <View accessible style={hasTwoColumns ? styles.change : styles.changeRow}>
      <View style={styles.changeValue}>
        {change !== 0 && (
          <Icon name={isRise ? "caret-up" : "caret-down"} size={16} color={changeColor} />
        )}
        <AppText weight="semibold" color={change === 0 ? "textSecondary" : changeColor} isTabular>
          {formatNumber(change, { fractionDigits: 2, isSigned: true })}
        </AppText>
      </View>
      <AppText variant="label" color="textSecondary">
        {t("imagery.previousImage", { date: formatDate(previousPoint.date, "short") })}
      </AppText>
    </View>
  );
}

/** The selected value of an index, its change and its chart. */
export function IndexCard({ title, badge, points, isHigherBetter, ...selection }: IndexCardProps) {
  const formatIndex = useFormatIndex();
  const hasTwoColumns = useHasTwoColumns();
  const selectedIndex = points.findIndex(({ date }) => date === selection.selectedDate);
  const [previousPoint, point] = [points[selectedIndex - 1], points[selectedIndex]];

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.row}>
          <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
            {title}
          </AppText>
          {hasTwoColumns && badge}
        </View>
        <View style={styles.row}>
          <AppText variant="display" isTabular>
            {formatIndex(point?.value)}
          </AppText>
          {!hasTwoColumns && badge}
          {point && previousPoint && (
            <IndexChange
              point={point}
              previousPoint={previousPoint}
              isHigherBetter={isHigherBetter}
            />
          )}
        </View>
      </View>
      <IndexChart series={[{ label: title, points }]} height={CHART_HEIGHT} {...selection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  change: { flexGrow: 1, alignItems: "flex-end" },
  changeRow: { width: "100%" },
  changeValue: { flexDirection: "row", alignItems: "center", gap: 2 },
});
