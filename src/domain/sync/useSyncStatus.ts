import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getRecordStore, useActiveRecords } from "./activeRecords";
import { deleteRecords, saveRecords } from "./recordActions";
import type { SyncEntry } from "./syncEntry";
import { requestSync, useSyncRunStore } from "./syncScheduler";

interface SyncStatus {
  entries: SyncEntry[];
  isRunning: boolean;
  runError: unknown;
  /** The server time of the last pull, in epoch milliseconds. */
  lastPullTime: number | undefined;
}

export function useSyncStatus(): SyncStatus {
  const { store, getUnsyncedEntries } = useActiveRecords();
  const { isRunning, error } = useSyncRunStore();
  const lastPullTime = store?.checkpoint.clock?.serverTime;
  return { entries: getUnsyncedEntries(), isRunning, runError: error, lastPullTime };
}

export function useDiscardLocalWrite(): UseMutationResult<void, Error, SyncEntry> {
  return useMutation({
    mutationFn: (entry) => getRecordStore().discardLocalWrites([entry]),
    onSuccess: requestSync,
  });
}

/** Repeats a superseded write as a new one, which then wins. */
export function useRestoreSupersededWrite(): UseMutationResult<void, Error, SyncEntry> {
  return useMutation({
    async mutationFn({ kind, id, supersededWrite }) {
      if (!supersededWrite) return;
      const { data } = supersededWrite;
      await (data ? saveRecords(kind, [data]) : deleteRecords(kind, [id]));
    },
  });
}

export function useDiscardUnreadableEntries(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => getRecordStore().discardUnreadableEntries(),
    onSuccess: requestSync,
  });
}
