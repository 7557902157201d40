import { useTranslation } from "react-i18next";

import type { Quote } from "../../../domain/loans/useQuotes";
import { BalanceStatistics } from "../../../shared/components/BalanceStatistics";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { CostBreakdown } from "./CostBreakdown";
import { HeroAmountCard } from "./HeroAmountCard";

/** The instalment of a loan that is not drawn yet, and what the loan costs in total. */
export function QuoteCard({ label, quote }: { label: string; quote: Quote }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const dueDateLabel = t(
    quote.repaymentPlan === "monthly" ? "loans.cost.firstDueDate" : "loans.cost.dueDate",
  );
  const statistics = [
    { label: t("loans.cost.term"), value: t("loans.monthCount", { months: quote.termMonths }) },
    { label: dueDateLabel, value: formatDate(quote.firstDueDate, "medium") },
  ];
  return (
    <>
      <HeroAmountCard label={label} amount={formatAmount(quote.instalment)}>
        <BalanceStatistics statistics={statistics} />
      </HeroAmountCard>
      <CostBreakdown quote={quote} formatAmount={formatAmount} />
    </>
  );
}
