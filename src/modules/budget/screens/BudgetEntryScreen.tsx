import { useState } from "react";
import { useWatch, type FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { BudgetEntry } from "../../../domain/budget/budgetRecords";
import type { EntryFormValues } from "../../../domain/budget/entryForm";
import { useEntryEditor } from "../../../domain/budget/useEntryEditor";
import { useRecord } from "../../../domain/sync/useRecords";
import { AppBar } from "../../../shared/components/AppBar";
import { Button } from "../../../shared/components/Button";
import { ConfirmDialog } from "../../../shared/components/ConfirmDialog";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { DiscardDraftGuard } from "../../../shared/components/form/DiscardDraftGuard";
import { FieldError } from "../../../shared/components/form/FieldError";
import { Screen } from "../../../shared/components/Screen";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { playHaptic } from "../../../shared/utils/haptics";
import { showToast } from "../../../shared/utils/toast";
import { MissingRecord } from "../components/MissingRecord";
import { OptionalEntryFields } from "../components/OptionalEntryFields";
import { RequiredEntryFields } from "../components/RequiredEntryFields";

function handleInvalidForm(errors: FieldErrors<EntryFormValues>) {
  playHaptic("error");
  // The keyboard would cover the error of a picker.
  if (!errors.amount && !errors.quantity) Keyboard.dismiss();
}

function EntryEditor({ entry }: { entry: BudgetEntry | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, hasDraft, discardDraft, saveMutation, deleteMutation } = useEntryEditor(entry);
  const type = useWatch({ control: form.control, name: "type" });
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const hasErrors = Object.keys(form.formState.errors).length > 0;

  function closeEditor(message: string) {
    setIsConfirmingDeletion(false);
    showToast("success", message);
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(
    (content) =>
      saveMutation.mutate(content, {
        onSuccess: () => closeEditor(t(`budget.form.saved.${type}`)),
        onError: () => playHaptic("error"),
      }),
    handleInvalidForm,
  );

  function deleteEntry() {
    deleteMutation.mutate(undefined, { onSuccess: () => closeEditor(t("budget.form.deleted")) });
  }

  return (
    <Screen
      header={
        <AppBar
          navigationIcon="close"
          title={t(entry ? "budget.form.editTitle" : "budget.form.newTitle")}
          action={
            entry && {
              icon: "trash-outline",
              label: t("budget.form.delete"),
              onPress: () => setIsConfirmingDeletion(true),
            }
          }
        />
      }
      footer={
        <>
          {hasErrors && <FieldError message={t("budget.form.invalid")} />}
          <ErrorBanner error={saveMutation.error} />
          <Button
            label={t(`budget.form.save.${type}`)}
            isLoading={saveMutation.isPending || saveMutation.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <RequiredEntryFields form={form} />
      <OptionalEntryFields form={form} />
      <DiscardDraftGuard hasDraft={hasDraft} onDiscard={discardDraft} />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t("budget.form.deleteTitle")}
          message={t("budget.form.deleteMessage")}
          confirmLabel={t("common.delete")}
          isLoading={deleteMutation.isPending}
          error={deleteMutation.error}
          onConfirm={deleteEntry}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

export function BudgetEntryScreen({ route }: ScreenProps<"BudgetEntry">) {
  const entryId = route.params?.entryId;
  // Read once, so that a deletion on another phone does not close the form during an edit.
  const [entry] = useState(useRecord("budget_entry", entryId));
  return entryId && !entry ? <MissingRecord /> : <EntryEditor entry={entry} />;
}
