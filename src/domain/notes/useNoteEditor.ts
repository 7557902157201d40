import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RootStackParamList } from "../../shared/navigation/routes";
import { useDraftStore } from "../drafts/draftStore";
import { useDraftForm, type DraftForm } from "../drafts/useDraftForm";
import { useFields } from "../fields/useFields";
import { useProfile } from "../session/sessionStore";
import { createRecordIdentity, deleteRecords, saveRecords } from "../sync/recordActions";
import { addDraftPhotos, type PhotoOutcome, type PhotoSource } from "./draftPhotos";
import {
  createNoteSchema,
  getNoteDraftKey,
  type NoteFormValues,
  type ValidNoteValues,
} from "./noteRules";
import type { Note } from "./useNotes";

type EditorParams = RootStackParamList["NoteEditor"];

export interface NoteEditor extends DraftForm<NoteFormValues, ValidNoteValues> {
  noteId: string;
  photoMutation: UseMutationResult<PhotoOutcome, Error, PhotoSource>;
  saveMutation: UseMutationResult<void, Error, ValidNoteValues>;
  deleteMutation: UseMutationResult<void, Error, void>;
}

function getDefaultValues(params: EditorParams, note: Note | undefined): NoteFormValues {
  return {
    fieldId: note?.fieldId ?? params.fieldId,
    tag: note?.tag ?? "other",
    text: note?.text ?? "",
    photos: note?.photos ?? [],
    location: note ? { lat: note.lat, lng: note.lng } : (params.location ?? null),
  };
}

/** The form and the actions of `note`, or of a new note when it is undefined. */
export function useNoteEditor(params: EditorParams, note: Note | undefined): NoteEditor {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const fieldIds = useFields().map((field) => field.id);
  const [{ id, createdAt }] = useState(() => note ?? createRecordIdentity());
  const draftKey = getNoteDraftKey(params);
  const defaultValues = getDefaultValues(params, note);
  const draftForm = useDraftForm({
    draftKey,
    defaultValues,
    resolver: zodResolver(createNoteSchema(t, fieldIds)),
  });
  const { form, hasDraft, discardDraft } = draftForm;

  useEffect(
    () =>
      useDraftStore.subscribe(function copyAddedPhotosToForm(drafts) {
        const { photos }: Partial<NoteFormValues> = drafts[draftKey] ?? {};
        if (!photos || photos.length <= form.getValues("photos").length) return;
        form.setValue("photos", photos);
        form.clearErrors("text");
      }),
    [form, draftKey],
  );

  const photoMutation = useMutation({
    mutationFn: (source: PhotoSource) =>
      addDraftPhotos(userId, { draftKey, savedPhotoIds: defaultValues.photos }, source),
  });
  const saveMutation = useMutation({
    async mutationFn({ location, ...content }: ValidNoteValues) {
      // Writing an unchanged note would defeat an edit that is waiting on another phone.
      if (note && !hasDraft) return;
      await saveRecords("note", [{ id, createdAt, ...content, ...location }]);
    },
    onSuccess: discardDraft,
  });
  const deleteMutation = useMutation({
    mutationFn: () => deleteRecords("note", [id]),
    onSuccess: discardDraft,
  });

  return { ...draftForm, noteId: id, photoMutation, saveMutation, deleteMutation };
}
