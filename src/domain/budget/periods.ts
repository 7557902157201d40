import {
  parseCalendarDate,
  serializeCalendarDate,
  type CalendarDate,
} from "../../shared/utils/dates";

export const PERIOD_KINDS = ["month", "season", "year"] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** `start` and `end` are inclusive. */
export interface Period {
  kind: PeriodKind;
  start: CalendarDate;
  end: CalendarDate;
}

export const PERIOD_MONTH_COUNTS: Record<PeriodKind, number> = { month: 1, season: 12, year: 12 };

// A season starts on 1 September.
const SEASON_OFFSET_MONTHS = 8;

/** Returns the period of `kind` that contains `date`. */
export function getPeriod(kind: PeriodKind, date: CalendarDate): Period {
  const offsetMonths = kind === "season" ? SEASON_OFFSET_MONTHS : 0;
  const start = parseCalendarDate(date)
    .subtract(offsetMonths, "month")
    .startOf(kind === "month" ? "month" : "year")
    .add(offsetMonths, "month");
  const end = start.add(PERIOD_MONTH_COUNTS[kind], "month").subtract(1, "day");
  return { kind, start: serializeCalendarDate(start), end: serializeCalendarDate(end) };
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return serializeCalendarDate(parseCalendarDate(date).add(monthCount, "month"));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, "YYYY-MM".length)}-01`;
}

export function filterByPeriod<Item extends { date: CalendarDate }>(
  items: Item[],
  { start, end }: Period,
): Item[] {
  return items.filter(({ date }) => date >= start && date <= end);
}
