import { useState } from "react";
import { useFormState, useWatch, type FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { NoteFormValues } from "../../../domain/notes/noteRules";
import { useNoteEditor } from "../../../domain/notes/useNoteEditor";
import { useNotePin } from "../../../domain/notes/useNotePin";
import type { Note } from "../../../domain/notes/useNotes";
import { useRecord } from "../../../domain/sync/useRecords";
import { AppBar } from "../../../shared/components/AppBar";
import { Button } from "../../../shared/components/Button";
import { ConfirmDialog } from "../../../shared/components/ConfirmDialog";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { DiscardDraftGuard } from "../../../shared/components/form/DiscardDraftGuard";
import { FieldError } from "../../../shared/components/form/FieldError";
import { Screen } from "../../../shared/components/Screen";
import type { RootStackParamList } from "../../../shared/navigation/routes";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { playHaptic } from "../../../shared/utils/haptics";
import { showToast } from "../../../shared/utils/toast";
import { useFullScreenMap } from "../useFullScreenMap";
import { NoteInputs } from "./NoteInputs";

interface NoteFormProps {
  params: RootStackParamList["NoteEditor"];
  note: Note | undefined;
}

export function NoteForm({ params, note }: NoteFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editor = useNoteEditor(params, note);
  const { form, photoMutation, saveMutation, deleteMutation } = editor;
  const pin = useNotePin(editor);
  const fullScreenMap = useFullScreenMap();
  const { errors } = useFormState({ control: form.control });
  const field = useRecord("field", useWatch({ control: form.control, name: "fieldId" }));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function closeEditor(message: string) {
    setIsConfirmingDeletion(false);
    showToast("success", message);
    navigation.goBack();
  }

  function handleInvalidForm({ location, ...otherErrors }: FieldErrors<NoteFormValues>) {
    playHaptic("error");
    // The inline map is usually below the fold or behind the keyboard.
    if (location && Object.keys(otherErrors).length === 0) fullScreenMap.openMap();
  }

  const submitForm = form.handleSubmit(
    (values) =>
      saveMutation.mutate(values, {
        onSuccess: () => closeEditor(t("notes.saved")),
        onError: () => playHaptic("error"),
      }),
    handleInvalidForm,
  );

  return (
    <Screen
      header={
        <AppBar
          navigationIcon="close"
          title={t(note ? "notes.editTitle" : "notes.newTitle")}
          subtitle={field?.name}
          action={
            note && {
              icon: "trash-outline",
              label: t("notes.deletion.action"),
              onPress: () => setIsConfirmingDeletion(true),
            }
          }
        />
      }
      footer={
        <>
          <FieldError message={errors.location?.message} />
          <ErrorBanner error={saveMutation.error} />
          <Button
            label={t("common.save")}
            isLoading={saveMutation.isPending || saveMutation.isSuccess}
            isDisabled={photoMutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <NoteInputs
        editor={editor}
        pin={pin}
        fullScreenMap={fullScreenMap}
        isRefused={note?.syncStatus === "refused"}
      />
      <DiscardDraftGuard hasDraft={editor.hasDraft} onDiscard={editor.discardDraft} />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t("notes.deletion.title")}
          message={t("notes.deletion.message")}
          confirmLabel={t("common.delete")}
          isLoading={deleteMutation.isPending}
          error={deleteMutation.error}
          onConfirm={() =>
            deleteMutation.mutate(undefined, {
              onSuccess: () => closeEditor(t("notes.deletion.done")),
            })
          }
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
