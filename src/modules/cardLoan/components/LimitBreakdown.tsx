import { useTranslation } from "react-i18next";

import type { CardLoan } from "../../../domain/cardLoan/useCardLoan";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { AmountBreakdown } from "../../loans/components/AmountBreakdown";

export function LimitBreakdown({ cardLoan }: { cardLoan: CardLoan }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const formatBalance = useFormatBalance();
  const { totalLimit, usedAmount, availableLimit } = cardLoan;

  function appendShare(label: string, amount: number): string {
    return totalLimit > 0 ? `${label} · ${formatPercent((100 * amount) / totalLimit)}` : label;
  }

  return (
    <AmountBreakdown
      parts={[
        {
          label: appendShare(t("cardLoan.available"), availableLimit),
          value: availableLimit,
          color: "series1",
        },
        { label: appendShare(t("cardLoan.used"), usedAmount), value: usedAmount, color: "series2" },
      ]}
      total={{ label: t("cardLoan.totalLimit"), value: totalLimit }}
      formatAmount={formatBalance}
    />
  );
}
