import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { loadPhotoUri } from "../../services/notes/photoFiles";
import { useDraftStore } from "../drafts/draftStore";
import { useProfile } from "../session/sessionStore";
import type { LocalRecord } from "../sync/activeRecords";
import { useRecords } from "../sync/useRecords";
import { getNoteDraftKey } from "./noteRules";

// A note reaches this phone before the other one has uploaded its photos.
const PHOTO_RETRY_INTERVAL_MS = 10_000;

export type Note = LocalRecord<"note">;

/** Returns the notes of a field, newest first. */
export function useFieldNotes(fieldId: string): Note[] {
  const notes = useRecords("note");
  return useMemo(
    () => notes.filter((note) => note.fieldId === fieldId).reverse(),
    [notes, fieldId],
  );
}

export function useHasNewNoteDraft(fieldId: string): boolean {
  return useDraftStore((drafts) => drafts[getNoteDraftKey({ fieldId })] !== undefined);
}

export function usePhotoUri(noteId: string, photoId: string): UseQueryResult<string | null> {
  const userId = useProfile().id;
  return useQuery({
    queryKey: [userId, "notes", noteId, photoId],
    queryFn: ({ signal }) => loadPhotoUri(userId, { noteId, photoId }, signal),
    meta: { isMemoryOnly: true },
    staleTime: Infinity,
    // The data is the whole photo, so it is released with its last view.
    gcTime: 0,
    refetchInterval: (query) => (query.state.error ? PHOTO_RETRY_INTERVAL_MS : false),
  });
}
