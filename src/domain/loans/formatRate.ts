import type { Formatters } from "../../shared/i18n/formatters";

/** Formats an API rate, which is a fraction: `"0.025"` gives `%2,50`. */
export function formatRate(rate: string, { formatPercent }: Formatters): string {
  return formatPercent(Number(rate) * 100, { fractionDigits: 2, maxFractionDigits: 4 });
}
