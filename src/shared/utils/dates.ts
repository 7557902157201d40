import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

// Türkiye has no daylight saving time, and dayjs's time zone plugin is unreliable on Hermes.
const ISTANBUL_UTC_OFFSET_HOURS = 3;

/** A date without a time or zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;
/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

/** Returns the Istanbul wall-clock time of `instant`, for formatting and calendar arithmetic. */
export function toIstanbulTime(instant: Instant): Dayjs {
  return dayjs.utc(new Date(instant)).add(ISTANBUL_UTC_OFFSET_HOURS, "hour");
}

export function parseCalendarDate(date: CalendarDate): Dayjs {
  return dayjs.utc(date);
}

export function serializeCalendarDate(date: Dayjs): CalendarDate {
  return date.format("YYYY-MM-DD");
}

/** Returns the calendar date of `instant` in Istanbul, whatever the phone's time zone. */
export function getIstanbulDate(instant: Instant = Date.now()): CalendarDate {
  return serializeCalendarDate(toIstanbulTime(instant));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return parseCalendarDate(endDate).diff(parseCalendarDate(startDate), "day");
}

export function getAgeDays(date: CalendarDate, now: Instant = Date.now()): number {
  return countDaysBetween(date, getIstanbulDate(now));
}
