import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { DrawdownOptions } from "../../../domain/banking/useBankOverview";
import { LoadErrorView } from "../../../shared/components/LoadErrorView";
import { StateView } from "../../../shared/components/StateView";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { HeroAmountSkeleton } from "./HeroAmountCard";

/** Says why Draw Loan has no form: `query` is not loaded, or lacks the offer or an account. */
export function DrawdownUnavailableView({ query }: { query: UseQueryResult<DrawdownOptions> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  // A newly approved offer is missing from the cache until the refetch ends.
  if (query.isFetching) return <HeroAmountSkeleton />;
  if (query.error) return <LoadErrorView error={query.error} onRetry={query.refetch} />;
  if (!query.data?.offer) {
    return (
      <StateView
        icon="hourglass"
        tone="neutral"
        title={t("loans.draw.unavailableTitle")}
        message={t("loans.draw.unavailableMessage")}
        action={{
          label: t("loans.result.backToBank"),
          onPress: () => navigation.popTo("MyBank"),
        }}
      />
    );
  }
  return (
    <StateView
      icon="wallet"
      title={t("loans.draw.noAccountTitle")}
      message={t("loans.draw.noAccountMessage")}
      action={{
        label: t("loans.draw.contactUs"),
        onPress: () => navigation.navigate("Contact", { moduleId: "banking" }),
      }}
    />
  );
}
