import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DrawdownAmountStep } from "./DrawdownAmountStep";
import { DrawdownCodeStep } from "./DrawdownCodeStep";
import { DrawdownReviewStep } from "./DrawdownReviewStep";
import { HeroAmountSkeleton } from "./HeroAmountCard";
import { TransferSummary } from "./TransferSummary";
import { useDrawdownOptions } from "../../../domain/banking/useBankOverview";
import type { DrawdownDetails } from "../../../domain/loans/useDrawdowns";
import { AppBar } from "../../../shared/components/AppBar";
import type { SmsChallenge } from "../../../shared/components/form/SmsCodeForm";
import { LoadErrorView } from "../../../shared/components/LoadErrorView";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

interface DrawdownStepsProps {
  offerId: string;
  clientRequestId: string;
}

/** Amount and account, then the schedule, then the SMS code. */
export function DrawdownSteps({ offerId, clientRequestId }: DrawdownStepsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useDrawdownOptions(offerId);
  const [details, setDetails] = useState<DrawdownDetails | null>(null);
  const [challenge, setChallenge] = useState<SmsChallenge | null>(null);
  const { offer, accounts = [] } = query.data ?? {};

  if (details) {
    const account = accounts.find(({ id }) => id === details.accountId);
    const summary = <TransferSummary amount={details.amount} accountName={account?.name} />;
    return challenge ? (
      <DrawdownCodeStep
        clientRequestId={clientRequestId}
        details={details}
        challenge={challenge}
        onCodeSent={setChallenge}
        onBack={() => setChallenge(null)}
      >
        {summary}
      </DrawdownCodeStep>
    ) : (
      <DrawdownReviewStep
        details={details}
        onCodeSent={setChallenge}
        onBack={() => setDetails(null)}
      >
        {summary}
      </DrawdownReviewStep>
    );
  }
  if (offer && accounts.length > 0) {
    return <DrawdownAmountStep offer={offer} accounts={accounts} onContinue={setDetails} />;
  }

  function renderUnavailableState() {
    // A newly approved offer is missing from the cache until the refetch ends.
    if (query.isFetching) return <HeroAmountSkeleton />;
    if (query.error) return <LoadErrorView error={query.error} onRetry={query.refetch} />;
    if (!offer) {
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
        action={{ label: t("loans.draw.contactUs"), onPress: () => navigation.navigate("Contact") }}
      />
    );
  }

  return (
    <Screen header={<AppBar title={t("loans.draw.title")} />}>{renderUnavailableState()}</Screen>
  );
}
