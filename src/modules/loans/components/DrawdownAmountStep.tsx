import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { abbreviateIban } from "../../../domain/banking/accounts";
import type { Account, Offer } from "../../../domain/banking/useBankOverview";
import { formatRate } from "../../../domain/loans/formatRate";
import { useDrawdownForm } from "../../../domain/loans/useDrawdownForm";
import type { DrawdownDetails } from "../../../domain/loans/useDrawdowns";
import { Button } from "../../../shared/components/Button";
import { ControlledAmountField } from "../../../shared/components/form/ControlledAmountField";
import { DiscardDraftGuard } from "../../../shared/components/form/DiscardDraftGuard";
import { getSelectProps } from "../../../shared/components/form/inputProps";
import { OnlineOnlyButton } from "../../../shared/components/form/OnlineOnlyButton";
import { SelectField } from "../../../shared/components/form/SelectField";
import { Icon } from "../../../shared/components/Icon";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { Screen } from "../../../shared/components/Screen";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { formatAmountInput } from "../../../shared/utils/amountInput";
import { playHaptic } from "../../../shared/utils/haptics";
import { DrawdownStepBar } from "./DrawdownStepBar";
import { OfferCard } from "./OfferCard";

interface DrawdownAmountStepProps {
  offer: Offer;
  accounts: Account[];
  onContinue: (details: DrawdownDetails) => void;
}

export function DrawdownAmountStep({ offer, accounts, onContinue }: DrawdownAmountStepProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isOnline = useIsOnline();
  const { form, hasDraft, discardDraft } = useDrawdownForm(offer, accounts);

  function enterRemainingAmount() {
    form.setValue("amount", formatAmountInput(offer.remainingAmount, formatters.language), {
      shouldValidate: true,
    });
  }

  return (
    <Screen
      header={<DrawdownStepBar stepNumber={1} />}
      footer={
        <OnlineOnlyButton
          isBankReachable={isOnline}
          offlineReason={t("loans.connectionRequired")}
          label={t("common.continue")}
          onPress={form.handleSubmit(
            (values) => onContinue({ offerId: offer.id, ...values }),
            () => playHaptic("error"),
          )}
        />
      }
    >
      <OfferCard offer={offer} isAvailable={isOnline} />
      <ControlledAmountField
        control={form.control}
        name="amount"
        label={t("loans.draw.amount")}
        hint={t("loans.draw.amountHint")}
      />
      <Button
        isCompact
        variant="secondary"
        label={t("loans.draw.drawAll")}
        onPress={enterRemainingAmount}
      />
      <Controller
        control={form.control}
        name="accountId"
        render={(controller) => (
          <SelectField
            {...getSelectProps(controller)}
            label={t("loans.draw.account")}
            options={accounts.map((account) => ({
              value: account.id,
              label: account.name,
              description: account.iban ? abbreviateIban(account.iban) : undefined,
              leading: <Icon name="wallet" color="primary" />,
            }))}
          />
        )}
      />
      <ListGroup>
        <KeyValueRow
          label={t("loans.cost.monthlyRate")}
          value={formatRate(offer.rate, formatters)}
        />
        <KeyValueRow
          label={t("loans.cost.term")}
          value={t("loans.monthCount", { months: offer.termMonths })}
        />
        <KeyValueRow
          label={t("loans.application.plan")}
          value={t(`loans.plans.${offer.repaymentPlan}`)}
        />
      </ListGroup>
      <DiscardDraftGuard hasDraft={hasDraft} onDiscard={discardDraft} />
    </Screen>
  );
}
