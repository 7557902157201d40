import { useTranslation } from "react-i18next";

import { useIsBankReachable } from "../../../domain/banking/useIsBankReachable";
import { useRequestDrawdownCode, type DrawdownDetails } from "../../../domain/loans/useDrawdowns";
import { useDrawdownQuote } from "../../../domain/loans/useQuotes";
import { OnlineOnlyButton } from "../../../shared/components/form/OnlineOnlyButton";
import type { SmsChallenge } from "../../../shared/components/form/SmsCodeForm";
import { SubmissionErrorSheet } from "../../../shared/components/form/SubmissionErrorSheet";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { DrawdownStepBar } from "./DrawdownStepBar";
import { HeroAmountSkeleton } from "./HeroAmountCard";
import { QuoteCard } from "./QuoteCard";
import { RepaymentSchedule } from "./RepaymentSchedule";

interface DrawdownReviewStepProps {
  details: DrawdownDetails;
  accountName: string;
  onCodeSent: (challenge: SmsChallenge) => void;
  onBack: () => void;
}

export function DrawdownReviewStep({
  details,
  accountName,
  onCodeSent,
  onBack,
}: DrawdownReviewStepProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const query = useDrawdownQuote(details.offerId, details.amount);
  const isBankReachable = useIsBankReachable(query);
  const codeRequest = useRequestDrawdownCode(details);

  function requestCode() {
    codeRequest.mutate(undefined, { onSuccess: (challenge) => onCodeSent(challenge) });
  }

  return (
    <Screen
      header={<DrawdownStepBar stepNumber={2} onBack={onBack} />}
      footer={
        <OnlineOnlyButton
          isBankReachable={isBankReachable}
          offlineReason={t("loans.connectionRequired")}
          label={t("loans.draw.sendCode")}
          isDisabled={!query.isSuccess}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      }
    >
      <ListGroup>
        <KeyValueRow label={t("loans.draw.amount")} value={formatAmount(details.amount)} />
        <KeyValueRow label={t("loans.draw.account")} value={accountName} />
      </ListGroup>
      <QueryView query={query} skeleton={<HeroAmountSkeleton />}>
        {(quote) => (
          <>
            <QuoteCard label={t(`loans.plans.${quote.repaymentPlan}`)} quote={quote} />
            <RepaymentSchedule schedule={quote.schedule} formatAmount={formatAmount} />
          </>
        )}
      </QueryView>
      {codeRequest.error && (
        <SubmissionErrorSheet
          title={t("loans.draw.codeNotSent")}
          error={codeRequest.error}
          onClose={codeRequest.reset}
        />
      )}
    </Screen>
  );
}
