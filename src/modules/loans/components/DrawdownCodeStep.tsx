import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { DrawdownStepBar } from "./DrawdownStepBar";
import { useSubmitDrawdown } from "../../../domain/loans/useDrawdownAttempt";
import { useRequestDrawdownCode, type DrawdownDetails } from "../../../domain/loans/useDrawdowns";
import { SmsCodeForm, type SmsChallenge } from "../../../shared/components/form/SmsCodeForm";
import { Screen } from "../../../shared/components/Screen";
import { Banner } from "../../../shared/components/Banner";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";

interface DrawdownCodeStepProps {
  clientRequestId: string;
  details: DrawdownDetails;
  challenge: SmsChallenge;
  onCodeSent: (challenge: SmsChallenge) => void;
  onBack: () => void;
}

export function DrawdownCodeStep({
  clientRequestId,
  details,
  challenge,
  onCodeSent,
  onBack,
  children,
}: PropsWithChildren<DrawdownCodeStepProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const codeRequest = useRequestDrawdownCode(details);
  const submitDrawdown = useSubmitDrawdown();
  const request = { ...details, clientRequestId, challengeId: challenge.challengeId };

  return (
    <Screen header={<DrawdownStepBar stepNumber={3} onBack={onBack} />}>
      <SmsCodeForm
        challenge={challenge}
        submitLabel={t("loans.draw.submit")}
        isSubmitDisabled={!isOnline}
        onSubmit={(code) => submitDrawdown(request, code)}
        onResend={() =>
          codeRequest.mutateAsync(undefined, {
            onSuccess: (newChallenge) => onCodeSent(newChallenge),
          })
        }
      >
        {children}
        {!isOnline && (
          <Banner tone="warning" icon="cloud-offline" message={t("loans.connectionRequired")} />
        )}
      </SmsCodeForm>
    </Screen>
  );
}
