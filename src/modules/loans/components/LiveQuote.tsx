import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { Quote } from "../../../domain/loans/useQuotes";
import { Banner } from "../../../shared/components/Banner";
import { Footnote } from "../../../shared/components/Footnote";
import { getErrorMessage } from "../../../shared/utils/getErrorMessage";
import { HeroAmountSkeleton } from "./HeroAmountCard";
import { QuoteCard } from "./QuoteCard";

export function LiveQuote({ query }: { query: UseQueryResult<Quote> }) {
  const { t } = useTranslation();
  const quote = query.data;

  if (quote) {
    return (
      <>
        <QuoteCard label={t(`loans.application.estimates.${quote.repaymentPlan}`)} quote={quote} />
        <Footnote icon="information-circle-outline">{t("loans.application.quoteNotice")}</Footnote>
      </>
    );
  }
  if (query.isFetching) return <HeroAmountSkeleton />;
  if (query.error) {
    return (
      <Banner
        tone="warning"
        icon="calculator"
        title={t("loans.application.quoteFailed")}
        message={getErrorMessage(query.error, t)}
        action={{ label: t("common.retry"), onPress: query.refetch }}
      />
    );
  }
  return (
    <Banner
      tone="primary"
      icon="calculator"
      title={t("loans.application.quotePromptTitle")}
      message={t("loans.application.quotePromptMessage")}
    />
  );
}
