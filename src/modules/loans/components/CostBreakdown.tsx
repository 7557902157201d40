import { useTranslation } from "react-i18next";

import { formatRate } from "../../../domain/loans/formatRate";
import type { Quote } from "../../../domain/loans/useQuotes";
import type { Formatters } from "../../../shared/i18n/formatters";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { AmountBreakdown } from "./AmountBreakdown";

interface CostBreakdownProps {
  quote: Quote;
  formatAmount: Formatters["formatAmount"];
}

export function CostBreakdown({ quote, formatAmount }: CostBreakdownProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <AmountBreakdown
      parts={[
        { label: t("loans.cost.amount"), value: quote.amount, color: "series1" },
        {
          label: t("loans.cost.totalInterest", { rate: formatRate(quote.rate, formatters) }),
          value: quote.totalInterest,
          color: "series2",
        },
        {
          label: t("loans.cost.totalBsmv", { rate: formatRate(quote.bsmvRate, formatters) }),
          value: quote.totalBsmv,
          color: "series3",
        },
      ]}
      total={{ label: t("loans.cost.totalRepayment"), value: quote.totalRepayment }}
      formatAmount={formatAmount}
    />
  );
}
