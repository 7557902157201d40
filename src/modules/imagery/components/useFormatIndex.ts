import { useFormatters } from "../../../shared/i18n/useFormatters";

export const MISSING_VALUE = "–";

/** Returns the formatter of a health or water stress index. */
export function useFormatIndex(): (index: number | null | undefined) => string {
  const { formatNumber } = useFormatters();
  return (index) =>
    typeof index === "number" ? formatNumber(index, { fractionDigits: 2 }) : MISSING_VALUE;
}
