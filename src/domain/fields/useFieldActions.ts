import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { computeAreaHa } from "../../shared/utils/geometry";
import { playHaptic } from "../../shared/utils/haptics";
import { getRecordStore } from "../sync/activeRecords";
import { deleteRecords, saveRecords, type RecordData } from "../sync/recordActions";
import { useRecords } from "../sync/useRecords";

type FieldInput = Omit<RecordData["field"], "areaHa">;

export function useSaveFields(): UseMutationResult<void, Error, FieldInput[]> {
  return useMutation({
    mutationFn: (fields) =>
      saveRecords(
        "field",
        fields.map((field) => ({ ...field, areaHa: computeAreaHa(field.polygon) })),
      ),
    onError: () => playHaptic("error"),
  });
}

/**
 * Deletes a field. The server deletes the notes and detaches the budget entries that it has;
 * this does the same to those still on the phone, which it would otherwise refuse.
 */
export function useDeleteField(fieldId: string): UseMutationResult<void, Error, void> {
  const notes = useRecords("note");
  const entries = useRecords("budget_entry");
  return useMutation({
    async mutationFn() {
      const noteKeys = notes
        .filter((note) => note.fieldId === fieldId)
        .map(({ id }) => ({ kind: "note" as const, id }));
      const detachedEntries = entries.flatMap(({ syncStatus, ...entry }) =>
        entry.fieldId === fieldId && syncStatus !== "synced" ? { ...entry, fieldId: null } : [],
      );
      await deleteRecords("field", [fieldId]);
      await getRecordStore().discardLocalWrites(noteKeys);
      await saveRecords("budget_entry", detachedEntries);
    },
  });
}
