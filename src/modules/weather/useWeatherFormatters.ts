import { useTranslation } from "react-i18next";

import type { WeatherCondition } from "../../domain/weather/advisory";
import { useFormatters } from "../../shared/i18n/useFormatters";
import {
  countDaysBetween,
  getIstanbulDate,
  type CalendarDate,
  type Instant,
} from "../../shared/utils/dates";

const UNKNOWN_VALUE = "–";

/** Formats measurements. Null is an unknown value and is never shown as zero. */
export function useWeatherFormatters() {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();

  function formatTemperature(tempC: number | null, maxFractionDigits = 0): string {
    return tempC === null ? UNKNOWN_VALUE : `${formatNumber(tempC, { maxFractionDigits })}°`;
  }

  function formatWind(windMs: number | null, maxFractionDigits = 0): string {
    if (windMs === null) return UNKNOWN_VALUE;
    return t("weather.windSpeed", { value: formatNumber(windMs, { maxFractionDigits }) });
  }

  function formatHumidity(humidity: number | null): string {
    return humidity === null ? UNKNOWN_VALUE : formatPercent(humidity);
  }

  function formatDepth(depthMm: number | null, maxFractionDigits = 1): string {
    if (depthMm === null) return UNKNOWN_VALUE;
    return `${formatNumber(depthMm, { maxFractionDigits })}\u00a0mm`;
  }

  function formatCondition(condition: WeatherCondition | null): string {
    return condition ? t(`weather.conditions.${condition}`) : t("weather.noData");
  }

  return { formatTemperature, formatWind, formatHumidity, formatDepth, formatCondition };
}

/** Names the days from `today` on. */
export function useDayFormatters(today: CalendarDate) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();

  function formatDay(date: CalendarDate, style: "weekday" | "shortWeekday" = "weekday"): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t("weather.today");
    return dayOffset === 1 && style === "weekday" ? t("weather.tomorrow") : formatDate(date, style);
  }

  /** Gives `09:00–12:00`, or `22:00 – Yarın 03:00` for a range past midnight. */
  function formatTimeRange(start: Instant, end: Instant): string {
    const lastDate = getIstanbulDate(new Date(end).getTime() - 1);
    if (lastDate === getIstanbulDate(start)) return `${formatTime(start)}–${formatTime(end)}`;
    return `${formatTime(start)} – ${formatDay(getIstanbulDate(end))} ${formatTime(end)}`;
  }

  function formatPeriod(start: Instant, end: Instant): string {
    return `${formatDay(getIstanbulDate(start))} ${formatTimeRange(start, end)}`;
  }

  return { formatDay, formatTimeRange, formatPeriod };
}
