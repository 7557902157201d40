import type { Formatters } from "../../shared/i18n/formatters";
import { useFormatters } from "../../shared/i18n/useFormatters";
import { useSettingsStore } from "./settingsStore";

const MASKED_AMOUNT = "••••••";

/** Returns `formatAmount` for the bank's figures, which the farmer can mask. */
export function useFormatBalance(): Formatters["formatAmount"] {
  const { formatAmount } = useFormatters();
  const areBalancesMasked = useSettingsStore((settings) => settings.areBalancesMasked);
  return areBalancesMasked ? () => MASKED_AMOUNT : formatAmount;
}
