import { AppText, type AppTextProps } from "../../../shared/components/AppText";
import { useFormatters } from "../../../shared/i18n/useFormatters";

/** An amount in kuruş with its sign. By default a loss is red. */
export function SignedAmount({ amount, ...textProps }: { amount: number } & AppTextProps) {
  const { formatAmount } = useFormatters();
  return (
    <AppText isTabular weight="semibold" color={amount < 0 ? "danger" : "text"} {...textProps}>
      {formatAmount(amount, { isSigned: true })}
    </AppText>
  );
}
