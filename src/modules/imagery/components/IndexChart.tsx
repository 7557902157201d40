import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { LineChart } from "../../../shared/components/chart/LineChart";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useFormatIndex } from "./useFormatIndex";

type IndexChartProps = Omit<
  ComponentProps<typeof LineChart>,
  "summary" | "valueDomain" | "formatAxisValue"
>;

/** A chart of indices from 0 to 1. Its summary gives the first and last value of each line. */
export function IndexChart(props: IndexChartProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const formatIndex = useFormatIndex();
  const sentences = props.series.flatMap(({ label, points }) => {
    const [first, last] = [points[0], points.at(-1)];
    if (!first || !last) return [];
    return t("imagery.chartSummary", {
      label,
      firstDate: formatDate(first.date),
      firstValue: formatIndex(first.value),
      lastDate: formatDate(last.date),
      lastValue: formatIndex(last.value),
    });
  });

  return (
    <LineChart
      {...props}
      summary={sentences.join(" ")}
      valueDomain={[0, 1]}
      formatAxisValue={(value) => formatNumber(value, { fractionDigits: 1 })}
    />
  );
}
