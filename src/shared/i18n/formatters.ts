import "dayjs/locale/tr";

import {
  getAgeDays,
  getIstanbulDate,
  parseCalendarDate,
  toIstanbulTime,
  type CalendarDate,
  type Instant,
} from "../utils/dates";
import { i18n } from "./i18n";
import type { Language } from "./language";

const CURRENCY_SYMBOLS: Record<string, string> = { TRY: "₺", USD: "$", EUR: "€", GBP: "£" };
const DATE_PATTERNS = {
  long: "D MMMM YYYY",
  medium: "D MMM YYYY",
  dayMonth: "D MMMM",
  short: "D MMM",
  monthYear: "MMMM YYYY",
  shortMonth: "MMM",
  weekday: "dddd",
  shortWeekday: "ddd",
};

interface NumberOptions {
  fractionDigits?: number;
  /** Allows more decimals than `fractionDigits`, without trailing zeros. */
  maxFractionDigits?: number;
  /** Adds a plus sign to a positive value. */
  isSigned?: boolean;
}

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatMagnitude(value: number, language: Language, options: NumberOptions): string {
  const { fractionDigits = 0, maxFractionDigits = fractionDigits } = options;
  const key = `${language}/${fractionDigits}/${maxFractionDigits}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: maxFractionDigits,
    });
  numberFormats.set(key, format);
  return format.format(Math.abs(value));
}

function prependSign(value: number, text: string, { isSigned }: NumberOptions): string {
  const roundsToZero = !/[1-9]/.test(text);
  if (roundsToZero) return text;
  if (value < 0) return `−${text}`;
  return isSigned ? `+${text}` : text;
}

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(language: Language) {
  const t = i18n.getFixedT(language);

  function formatNumber(value: number, options: NumberOptions = {}): string {
    return prependSign(value, formatMagnitude(value, language, options), options);
  }

  function formatAmount(
    minorUnits: number,
    { currency = "TRY", ...options }: NumberOptions & { currency?: string } = {},
  ): string {
    const symbol = CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`;
    const digits = formatMagnitude(minorUnits / 100, language, { fractionDigits: 2, ...options });
    return prependSign(minorUnits, symbol + digits, options);
  }

  /** Formats `percent` on a scale of 100: 2.5 gives `%2,5`. */
  function formatPercent(percent: number, options: NumberOptions = {}): string {
    const value = formatMagnitude(percent, language, options);
    return prependSign(percent, t("common.percent", { value }), options);
  }

  function formatHectares(areaHa: number): string {
    return formatNumber(areaHa, { fractionDigits: areaHa < 1 ? 2 : 1 });
  }

  function formatDecares(areaHa: number): string {
    return formatNumber(areaHa * 10, { maxFractionDigits: areaHa < 1 ? 1 : 0 });
  }

  function formatArea(areaHa: number): string {
    return t("common.area", { hectares: formatHectares(areaHa), decares: formatDecares(areaHa) });
  }

  function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS = "long"): string {
    return parseCalendarDate(date).locale(language).format(DATE_PATTERNS[style]);
  }

  function formatTime(instant: Instant): string {
    return toIstanbulTime(instant).format("HH:mm");
  }

  /** Gives `bugün 09:40`, `dün 18:05` or `3 May 2027 09:40`. */
  function formatTimestamp(instant: Instant): string {
    const date = getIstanbulDate(instant);
    const ageDays = getAgeDays(date);
    const day = [t("common.today"), t("common.yesterday")][ageDays] ?? formatDate(date, "medium");
    return `${day} ${formatTime(instant)}`;
  }

  function formatCountdown(seconds: number): string {
    const parts = [Math.floor(seconds / 60), seconds % 60];
    return parts.map((part) => String(part).padStart(2, "0")).join(":");
  }

  return {
    language,
    formatNumber,
    formatAmount,
    formatPercent,
    formatHectares,
    formatDecares,
    formatArea,
    formatDate,
    formatTime,
    formatTimestamp,
    formatCountdown,
  };
}
