import type { ChartPoint } from "../../shared/components/chart/chartSeries";
import {
  getAgeDays,
  parseCalendarDate,
  serializeCalendarDate,
  type Instant,
} from "../../shared/utils/dates";
import type { PriceItem } from "./usePrices";

// Friday's price is still the current one on Monday morning.
const MAX_CURRENT_AGE_DAYS = 3;

export interface PriceHistory {
  /** The quoted days, oldest first. */
  points: ChartPoint[];
  firstPoint: ChartPoint;
  lowPrice: number;
  highPrice: number;
  changePct: number;
}

export function isStalePrice(item: Pick<PriceItem, "quotedOn">, now: Instant): boolean {
  return getAgeDays(item.quotedOn, now) > MAX_CURRENT_AGE_DAYS;
}

export function computePriceHistory({ dailyPrices, quotedOn, price }: PriceItem): PriceHistory {
  const firstDay = parseCalendarDate(quotedOn).subtract(dailyPrices.length - 1, "day");
  const points = dailyPrices.flatMap((value, index) =>
    value === null ? [] : [{ date: serializeCalendarDate(firstDay.add(index, "day")), value }],
  );
  const values = points.map((point) => point.value);
  const firstPoint = points[0] ?? { date: quotedOn, value: price };
  return {
    points,
    firstPoint,
    lowPrice: Math.min(...values),
    highPrice: Math.max(...values),
    changePct: Number(((price / firstPoint.value - 1) * 100).toFixed(2)),
  };
}
