import { useEffect } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  formatAmountLimits,
  LOAN_PURPOSES,
  REPAYMENT_PLANS,
} from "../../../domain/loans/loanRules";
import { useApplicationForm } from "../../../domain/loans/useApplicationForm";
import { AppBar } from "../../../shared/components/AppBar";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { AmountField } from "../../../shared/components/form/AmountField";
import { DiscardDraftGuard } from "../../../shared/components/form/DiscardDraftGuard";
import { FormField } from "../../../shared/components/form/FormField";
import { SelectField } from "../../../shared/components/form/SelectField";
import { Screen } from "../../../shared/components/Screen";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { playHaptic } from "../../../shared/utils/haptics";
import { showToast } from "../../../shared/utils/toast";
import { LiveQuote } from "../components/LiveQuote";
import { LoanIcon } from "../components/LoanIcon";
import { OnlineOnlyButton } from "../components/OnlineOnlyButton";
import { RelatedFieldSelect } from "../components/RelatedFieldSelect";
import { TermStepper } from "../components/TermStepper";

const PURPOSE_ICON_SIZE = 40;

export function LoanApplicationScreen({ navigation }: ScreenProps<"LoanApplication">) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isOnline = useIsOnline();
  const { form, hasDraft, discardDraft, quoteQuery, submission } = useApplicationForm();
  const isSubmitted = submission.isSuccess;

  useEffect(() => {
    if (!isSubmitted) return;
    showToast("success", t("loans.application.submitted"));
    navigation.popTo("LoanApplications");
  }, [isSubmitted, navigation, t]);

  return (
    <Screen
      header={<AppBar title={t("loans.application.title")} />}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <OnlineOnlyButton
            isBankReachable={isOnline}
            label={t("loans.application.submit")}
            isLoading={submission.isPending}
            onPress={form.handleSubmit(
              (values) => submission.mutate(values),
              () => playHaptic("error"),
            )}
          />
        </>
      }
    >
      <Controller
        control={form.control}
        name="purpose"
        render={({ field, fieldState }) => (
          <SelectField
            label={t("loans.application.purpose")}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
            options={LOAN_PURPOSES.map((purpose) => ({
              value: purpose,
              label: t(`loans.purposes.${purpose}`),
              leading: <LoanIcon purpose={purpose} size={PURPOSE_ICON_SIZE} />,
            }))}
          />
        )}
      />
      <Controller
        control={form.control}
        name="amount"
        render={({ field, fieldState }) => (
          <AmountField
            ref={field.ref}
            label={t("loans.application.amount")}
            hint={t("loans.application.amountLimits", formatAmountLimits(formatters))}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="termMonths"
        render={({ field, fieldState }) => (
          <TermStepper
            ref={field.ref}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="repaymentPlan"
        render={({ field }) => (
          <FormField
            label={t("loans.application.plan")}
            hint={field.value === "at_maturity" ? t("loans.application.atMaturityHint") : undefined}
          >
            <SegmentedControl
              accessibilityLabel={t("loans.application.plan")}
              value={field.value}
              onChange={field.onChange}
              options={REPAYMENT_PLANS.map((plan) => ({
                value: plan,
                label: t(`loans.application.planOptions.${plan}`),
              }))}
            />
          </FormField>
        )}
      />
      <Controller
        control={form.control}
        name="fieldId"
        render={({ field }) => <RelatedFieldSelect value={field.value} onChange={field.onChange} />}
      />
      <LiveQuote query={quoteQuery} />
      <DiscardDraftGuard hasDraft={hasDraft && !isSubmitted} onDiscard={discardDraft} />
    </Screen>
  );
}
