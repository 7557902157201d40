import {
  getIstanbulDate,
  parseCalendarDate,
  serializeCalendarDate,
  type CalendarDate,
} from "../../shared/utils/dates";
import type { Observation } from "./observations";

export const MIN_COMPARED_FIELD_COUNT = 2;
export const MAX_COMPARED_FIELD_COUNT = 4;
export const HISTORY_MONTH_COUNT = 12;

/** Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function getRecentRange(monthCount: number): DateRange {
  const endDate = getIstanbulDate();
  const start = parseCalendarDate(endDate).subtract(monthCount, "month");
  return { startDate: serializeCalendarDate(start), endDate };
}

export function filterByRange(observations: Observation[], range: DateRange): Observation[] {
  return observations.filter(({ date }) => date >= range.startDate && date <= range.endDate);
}
