import { useFormatters } from "../../shared/i18n/useFormatters";

type FormatPrice = (price: number, options?: { isSigned?: boolean }) => string;

/** Formats a market price, given in lira, with two to four decimals: `₺16,40`, `₺0,7182`. */
export function useFormatPrice(): FormatPrice {
  const { formatAmount } = useFormatters();
  return (price, options) => formatAmount(price * 100, { maxFractionDigits: 4, ...options });
}
