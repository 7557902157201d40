import { useTranslation } from "react-i18next";

import { useRequestDrawdownCode, type DrawdownDetails } from "../../../domain/loans/useDrawdowns";
import { Banner } from "../../../shared/components/Banner";
import { SmsCodeForm, type SmsChallenge } from "../../../shared/components/form/SmsCodeForm";
import { Screen } from "../../../shared/components/Screen";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { DrawdownStepBar } from "./DrawdownStepBar";

interface DrawdownCodeStepProps {
  details: DrawdownDetails;
  accountName: string;
  challenge: SmsChallenge;
  onCodeSent: (challenge: SmsChallenge) => void;
  onSubmit: (code: string) => Promise<unknown>;
  onBack: () => void;
}

export function DrawdownCodeStep({
  details,
  accountName,
  challenge,
  onCodeSent,
  onSubmit,
  onBack,
}: DrawdownCodeStepProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const isOnline = useIsOnline();
  const codeRequest = useRequestDrawdownCode(details);

  return (
    <Screen header={<DrawdownStepBar stepNumber={3} onBack={onBack} />}>
      <SmsCodeForm
        challenge={challenge}
        submitLabel={t("loans.draw.submit")}
        isSubmitDisabled={!isOnline}
        onSubmit={onSubmit}
        onResend={() =>
          codeRequest.mutateAsync(undefined, {
            onSuccess: (newChallenge) => onCodeSent(newChallenge),
          })
        }
      >
        {isOnline ? (
          <Banner
            tone="primary"
            icon="wallet"
            title={formatAmount(details.amount)}
            message={accountName}
          />
        ) : (
          <Banner tone="warning" icon="cloud-offline" message={t("loans.connectionRequired")} />
        )}
      </SmsCodeForm>
    </Screen>
  );
}
