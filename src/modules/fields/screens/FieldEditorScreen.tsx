import { useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSaveFields } from "../../../domain/fields/useFieldActions";
import { getFirstStep, useFieldForm } from "../../../domain/fields/useFieldForm";
import { useRemainingFieldCount } from "../../../domain/fields/useFields";
import { createRecordIdentity } from "../../../domain/sync/recordActions";
import { useRecord } from "../../../domain/sync/useRecords";
import { DiscardDraftGuard } from "../../../shared/components/form/DiscardDraftGuard";
import { StepGuard } from "../../../shared/components/form/StepGuard";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { showToast } from "../../../shared/utils/toast";
import { FieldLimitView } from "../components/FieldLimitView";
import { showFirstError } from "../components/showFirstError";
import { BoundaryStep } from "../editor/BoundaryStep";
import { DetailsStep } from "../editor/DetailsStep";

export function FieldEditorScreen({ navigation, route }: ScreenProps<"FieldEditor">) {
  const { t } = useTranslation();
  // A snapshot: the form stays as it is when the record is deleted or synced meanwhile.
  const [field] = useState(useRecord("field", route.params?.fieldId));
  const [{ id, createdAt }] = useState(() => field ?? createRecordIdentity());
  const { form, hasDraft, discardDraft } = useFieldForm(field);
  const step = useWatch({ control: form.control, name: "step" });
  const saving = useSaveFields();
  const remainingFieldCount = useRemainingFieldCount();
  const firstStep = getFirstStep(field);
  const isOnFirstStep = step === firstStep;

  function handleSaved() {
    showToast("success", t("fields.details.saved"));
    discardDraft();
  }

  function handleDeleted() {
    showToast("success", t("fields.deletion.done"));
    discardDraft();
    navigation.popTo("Tabs", { screen: "Fields" });
  }

  const submitForm = form.handleSubmit(
    ({ name, polygon, crop, sowingDate, irrigation }) =>
      saving.mutate([{ id, createdAt, name, polygon, crop, sowingDate, irrigation }], {
        onSuccess: handleSaved,
      }),
    showFirstError,
  );

  if (!field && remainingFieldCount === 0 && saving.isIdle) {
    return <FieldLimitView title={t("fields.addField")} />;
  }
  return (
    <FormProvider {...form}>
      {step === "boundary" ? (
        <BoundaryStep field={field} onShowDetails={() => form.setValue("step", "details")} />
      ) : (
        <DetailsStep
          field={field}
          isSaving={saving.isPending}
          saveError={saving.error}
          onShowBoundary={() => form.setValue("step", "boundary")}
          onSave={submitForm}
          onDeleted={handleDeleted}
        />
      )}
      <StepGuard
        onStepBack={isOnFirstStep ? undefined : () => form.setValue("step", firstStep)}
        isComplete={saving.isSuccess}
      />
      {isOnFirstStep && <DiscardDraftGuard hasDraft={hasDraft} onDiscard={discardDraft} />}
    </FormProvider>
  );
}
