import { scaleLinear } from "d3-scale";

import { parseCalendarDate, serializeCalendarDate, type CalendarDate } from "../../utils/dates";
import { getAxisTime, type ChartSeries } from "./chartSeries";

const LEFT_MARGIN = 8;
// These are at the default font scale.
const MARGIN = { top: 10, topWithLabel: 44, bottom: 28 };
const AXIS_CHARACTER_WIDTH = 7.5;
const AXIS_GAP = 14;
const DATE_LABEL_SPACING = 80;
const VALUE_LABEL_SPACING = 56;

export interface ChartLayoutInput {
  series: ChartSeries[];
  width: number;
  height: number;
  /** The default spans the values. */
  valueDomain?: [number, number];
  formatAxisValue: (value: number) => string;
}

export type ChartLayout = ReturnType<typeof computeChartLayout>;

function computeValueDomain(values: number[]): [number, number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = (max - min) * 0.05 || Math.abs(max) * 0.05 || 1;
  return [min >= 0 ? Math.max(0, min - margin) : min - margin, max + margin];
}

function listDateTicks(firstDate: CalendarDate, lastDate: CalendarDate, intervalCount: number) {
  const start = parseCalendarDate(firstDate);
  const dayCount = parseCalendarDate(lastDate).diff(start, "day");
  const ticks = Array.from({ length: intervalCount + 1 }, (_, index) =>
    serializeCalendarDate(start.add(Math.round((dayCount * index) / intervalCount), "day")),
  );
  return [...new Set(ticks)];
}

/** Computes the scales and ticks of a chart whose `series` hold at least one point. */
export function computeChartLayout(
  { series, width, height, valueDomain, formatAxisValue }: ChartLayoutInput,
  { hasReadoutLabel, fontScale }: { hasReadoutLabel: boolean; fontScale: number },
) {
  const points = series.flatMap((line) => line.points);
  const dates = [...new Set(points.map((point) => point.date))].sort();
  const [firstDate = "", lastDate = firstDate] = [dates[0], dates.at(-1)];
  const top = (hasReadoutLabel ? MARGIN.topWithLabel : MARGIN.top) * fontScale;
  const bottom = height - MARGIN.bottom * fontScale;

  const tickCount = Math.max(2, Math.round((bottom - top) / VALUE_LABEL_SPACING));
  const domain = valueDomain ?? computeValueDomain(points.map((point) => point.value));
  const valueScale = scaleLinear(domain, [bottom, top]).nice(tickCount);
  const valueTicks = valueScale
    .ticks(tickCount)
    .map((value) => ({ value, label: formatAxisValue(value) }));

  const labelLength = Math.max(...valueTicks.map((tick) => tick.label.length));
  const right = width - (labelLength * AXIS_CHARACTER_WIDTH + AXIS_GAP) * fontScale;
  const timeScale = scaleLinear([firstDate, lastDate].map(getAxisTime), [LEFT_MARGIN, right]);
  const getX = (date: CalendarDate) => timeScale(getAxisTime(date));

  return {
    plot: { left: LEFT_MARGIN, right, top, bottom },
    fontScale,
    valueTicks,
    dateTicks: listDateTicks(
      firstDate,
      lastDate,
      Math.max(1, Math.floor(right / (DATE_LABEL_SPACING * fontScale))),
    ),
    getX,
    getY: (value: number) => valueScale(value),
    findNearestDate: (x: number) =>
      dates.reduce((nearest, date) =>
        Math.abs(getX(date) - x) < Math.abs(getX(nearest) - x) ? date : nearest,
      ),
  };
}
