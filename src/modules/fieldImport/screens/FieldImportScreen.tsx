import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ImportCandidate } from "../../../domain/fieldImport/importCandidates";
import { useImportForm } from "../../../domain/fieldImport/useImportForm";
import { useReadBoundaryFiles } from "../../../domain/fieldImport/useReadBoundaryFiles";
import { useSaveFields } from "../../../domain/fields/useFieldActions";
import { useRemainingFieldCount } from "../../../domain/fields/useFields";
import { StepGuard } from "../../../shared/components/form/StepGuard";
import { showToast } from "../../../shared/utils/toast";
import { FieldLimitView } from "../../fields/components/FieldLimitView";
import { showFirstError } from "../../fields/components/showFirstError";
import { CultivationStep } from "../components/CultivationStep";
import { FileStep } from "../components/FileStep";
import { SelectionStep } from "../components/SelectionStep";

export function FieldImportScreen() {
  const { t } = useTranslation();
  const { form, discardDraft } = useImportForm();
  const [step, candidates, selectedIds] = useWatch({
    control: form.control,
    name: ["step", "candidates", "selectedIds"],
  });
  const reading = useReadBoundaryFiles();
  const saving = useSaveFields();
  const remainingFieldCount = useRemainingFieldCount();
  const selectedCandidates = candidates.filter(({ id }) => selectedIds.includes(id));
  // Once saved, the candidates count against the limit themselves.
  const isSavingOrSaved = saving.isPending || saving.isSuccess;
  const isWithinLimit = isSavingOrSaved || selectedCandidates.length <= remainingFieldCount;
  const isOnDetails = step === "details" && isWithinLimit;

  function replaceCandidates(newCandidates: ImportCandidate[]) {
    const defaultSelection = newCandidates.filter(
      ({ error, duplicateOf }) => !error && !duplicateOf,
    );
    form.setValue("step", "selection");
    form.setValue("candidates", newCandidates);
    form.setValue(
      "selectedIds",
      defaultSelection.map(({ id }) => id),
    );
  }

  function handleSaved() {
    showToast("success", t("fieldImport.saved", { count: selectedCandidates.length }));
    discardDraft();
  }

  function showPreviousStep() {
    if (isOnDetails) form.setValue("step", "selection");
    else replaceCandidates([]);
  }

  const submitForm = form.handleSubmit(({ crop, sowingDate, irrigation }) => {
    const fields = selectedCandidates.map(({ id, createdAt, name, polygon }) => ({
      id,
      createdAt,
      name,
      polygon,
      crop,
      sowingDate,
      irrigation,
    }));
    saving.mutate(fields, { onSuccess: handleSaved });
  }, showFirstError);

  if (remainingFieldCount === 0 && !isSavingOrSaved) {
    return <FieldLimitView title={t("fieldImport.title")} />;
  }
  if (candidates.length === 0) {
    return (
      <FileStep
        isReading={reading.isPending}
        error={reading.error}
        onChooseFile={() => reading.mutate(undefined, { onSuccess: replaceCandidates })}
      />
    );
  }
  return (
    <FormProvider {...form}>
      {isOnDetails ? (
        <CultivationStep
          candidates={selectedCandidates}
          isSaving={saving.isPending}
          saveError={saving.error}
          onSave={submitForm}
        />
      ) : (
        <SelectionStep
          candidates={candidates}
          selectedCandidates={selectedCandidates}
          onSelectionChange={(ids) => form.setValue("selectedIds", ids)}
          onDiscardFile={showPreviousStep}
          onContinue={() => form.setValue("step", "details")}
        />
      )}
      <StepGuard onStepBack={showPreviousStep} isComplete={saving.isSuccess} />
    </FormProvider>
  );
}
