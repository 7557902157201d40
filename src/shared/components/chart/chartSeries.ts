import { symbolCircle, symbolDiamond, symbolSquare, symbolTriangle } from "d3-shape";

import { parseCalendarDate, type CalendarDate } from "../../utils/dates";

export interface ChartPoint {
  date: CalendarDate;
  value: number;
}

export interface ChartSeries {
  label: string;
  /** Oldest first. */
  points: ChartPoint[];
}

// Series differ by dash and marker as well as colour.
const SERIES_STYLES = [
  { color: "series1", dashArray: undefined, symbolType: symbolCircle },
  { color: "series2", dashArray: "8 6", symbolType: symbolSquare },
  { color: "series3", dashArray: "1 6", symbolType: symbolTriangle },
  { color: "series4", dashArray: "12 6 1 6", symbolType: symbolDiamond },
] as const;

export function getSeriesStyle(seriesIndex: number): (typeof SERIES_STYLES)[number] {
  return SERIES_STYLES[seriesIndex] ?? SERIES_STYLES[0];
}

/** Returns the position of `date` on a true time axis. */
export function getAxisTime(date: CalendarDate): number {
  return parseCalendarDate(date).valueOf();
}
