import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { computePriceHistory } from "../../../domain/markets/priceHistory";
import { useFormatPrice } from "../../../domain/markets/useFormatPrice";
import type { PriceItem } from "../../../domain/markets/usePrices";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { LineChart } from "../../../shared/components/chart/LineChart";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";
import { PriceChange } from "./PriceChange";

const CHART_HEIGHT = 260;
// From this price range in lira, the axis ticks are whole numbers.
const MIN_RANGE_FOR_INTEGER_TICKS = 5;

export function PriceChartCard({ item, isStale }: { item: PriceItem; isStale: boolean }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const formatPrice = useFormatPrice();
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const { points, firstPoint, lowPrice, highPrice, changePct } = computePriceHistory(item);
  const fractionDigits = highPrice - lowPrice >= MIN_RANGE_FOR_INTEGER_TICKS ? 0 : 2;

  if (points.length < 2) {
    return (
      <ListGroup>
        <ListItem
          leading={<IconTile icon="analytics" tone="neutral" />}
          title={t("markets.detail.noChartTitle")}
          subtitle={t("markets.detail.singleQuote")}
        />
      </ListGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title3">
          {isStale
            ? `${formatDate(firstPoint.date, "short")} – ${formatDate(item.quotedOn, "medium")}`
            : t("markets.detail.last30Days")}
        </AppText>
        <PriceChange changePct={changePct} />
      </View>
      <LineChart
        height={CHART_HEIGHT}
        series={[{ label: item.name, points }]}
        summary={t("markets.detail.chartSummary", {
          firstDate: formatDate(firstPoint.date),
          lastDate: formatDate(item.quotedOn),
          firstPrice: formatPrice(firstPoint.value),
          lastPrice: formatPrice(item.price),
          lowPrice: formatPrice(lowPrice),
          highPrice: formatPrice(highPrice),
        })}
        formatValue={formatPrice}
        formatAxisValue={(value) => formatNumber(value, { fractionDigits, maxFractionDigits: 5 })}
        selectedDate={selectedDate ?? item.quotedOn}
        onSelectDate={setSelectedDate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
