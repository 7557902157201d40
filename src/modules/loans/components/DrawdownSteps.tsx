import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDrawdownOptions } from "../../../domain/banking/useBankOverview";
import type { DrawdownRequest } from "../../../domain/loans/useDrawdownAttempt";
import type { DrawdownDetails } from "../../../domain/loans/useDrawdowns";
import { AppBar } from "../../../shared/components/AppBar";
import type { SmsChallenge } from "../../../shared/components/form/SmsCodeForm";
import { Screen } from "../../../shared/components/Screen";
import { DrawdownAmountStep } from "./DrawdownAmountStep";
import { DrawdownCodeStep } from "./DrawdownCodeStep";
import { DrawdownReviewStep } from "./DrawdownReviewStep";
import { DrawdownUnavailableView } from "./DrawdownUnavailableView";

interface DrawdownStepsProps {
  offerId: string;
  onSubmit: (request: DrawdownRequest, code: string) => Promise<unknown>;
}

/** Amount and account, then the schedule, then the SMS code. */
export function DrawdownSteps({ offerId, onSubmit }: DrawdownStepsProps) {
  const { t } = useTranslation();
  const query = useDrawdownOptions(offerId);
  const [clientRequestId] = useState(randomUUID);
  const [details, setDetails] = useState<DrawdownDetails | null>(null);
  const [challenge, setChallenge] = useState<SmsChallenge | null>(null);
  const { offer, accounts = [] } = query.data ?? {};

  if (details) {
    const accountName = accounts.find(({ id }) => id === details.accountId)?.name ?? "";
    return challenge ? (
      <DrawdownCodeStep
        details={details}
        accountName={accountName}
        challenge={challenge}
        onCodeSent={setChallenge}
        onSubmit={(code) =>
          onSubmit({ ...details, clientRequestId, challengeId: challenge.challengeId }, code)
        }
        onBack={() => setChallenge(null)}
      />
    ) : (
      <DrawdownReviewStep
        details={details}
        accountName={accountName}
        onCodeSent={setChallenge}
        onBack={() => setDetails(null)}
      />
    );
  }
  if (offer && accounts.length > 0) {
    return <DrawdownAmountStep offer={offer} accounts={accounts} onContinue={setDetails} />;
  }

  return (
    <Screen header={<AppBar title={t("loans.draw.title")} />}>
      <DrawdownUnavailableView query={query} />
    </Screen>
  );
}
