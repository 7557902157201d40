import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  formatAmountLimits,
  LOAN_PURPOSES,
  REPAYMENT_PLANS,
} from "../../../domain/loans/loanRules";
import { useApplicationForm } from "../../../domain/loans/useApplicationForm";
import { AppBar } from "../../../shared/components/AppBar";
import { ControlledAmountField } from "../../../shared/components/form/ControlledAmountField";
import { DiscardDraftGuard } from "../../../shared/components/form/DiscardDraftGuard";
import { FormField } from "../../../shared/components/form/FormField";
import { getSelectProps, getTextInputProps } from "../../../shared/components/form/inputProps";
import { OnlineOnlyButton } from "../../../shared/components/form/OnlineOnlyButton";
import { SelectField } from "../../../shared/components/form/SelectField";
import { SubmissionErrorSheet } from "../../../shared/components/form/SubmissionErrorSheet";
import { Screen } from "../../../shared/components/Screen";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { hasErrorCode } from "../../../shared/utils/ApiError";
import { playHaptic } from "../../../shared/utils/haptics";
import { showToast } from "../../../shared/utils/toast";
import { LiveQuote } from "../components/LiveQuote";
import { LoanIcon } from "../components/LoanIcon";
import { RelatedFieldSelect } from "../components/RelatedFieldSelect";
import { TermStepper } from "../components/TermStepper";

const PURPOSE_ICON_SIZE = 40;

export function LoanApplicationScreen({ navigation }: ScreenProps<"LoanApplication">) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isOnline = useIsOnline();
  const { form, hasDraft, discardDraft, quoteQuery, submission } = useApplicationForm();

  function handleSubmitted() {
    showToast("success", t("loans.application.submitted"));
    navigation.popTo("LoanApplications");
  }

  const submitForm = form.handleSubmit(
    (values) => submission.mutate(values, { onSuccess: handleSubmitted }),
    () => playHaptic("error"),
  );
  // Unlike `popTo`, `navigate` keeps the form and its draft below the list.
  const showApplicationsAction = {
    label: t("loans.application.showApplications"),
    onPress: () => navigation.navigate("LoanApplications"),
  };

  return (
    <Screen
      header={<AppBar title={t("loans.application.title")} />}
      footer={
        <OnlineOnlyButton
          isBankReachable={isOnline}
          offlineReason={t("loans.connectionRequired")}
          label={t("loans.application.submit")}
          isLoading={submission.isPending}
          onPress={submitForm}
        />
      }
    >
      <Controller
        control={form.control}
        name="purpose"
        render={(controller) => (
          <SelectField
            {...getSelectProps(controller)}
            label={t("loans.application.purpose")}
            options={LOAN_PURPOSES.map((purpose) => ({
              value: purpose,
              label: t(`loans.purposes.${purpose}`),
              leading: <LoanIcon purpose={purpose} size={PURPOSE_ICON_SIZE} />,
            }))}
          />
        )}
      />
      <ControlledAmountField
        control={form.control}
        name="amount"
        label={t("loans.application.amount")}
        hint={t("loans.application.amountLimits", formatAmountLimits(formatters))}
      />
      <Controller
        control={form.control}
        name="termMonths"
        render={(controller) => <TermStepper {...getTextInputProps(controller)} />}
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
      <DiscardDraftGuard hasDraft={hasDraft} onDiscard={discardDraft} />
      {submission.error && (
        <SubmissionErrorSheet
          title={t("loans.application.notSent")}
          error={submission.error}
          action={
            hasErrorCode(submission.error, "open_application_exists")
              ? showApplicationsAction
              : undefined
          }
          onClose={submission.reset}
        />
      )}
    </Screen>
  );
}
