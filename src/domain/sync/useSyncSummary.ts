import { useActiveRecords } from "./activeRecords";
import { getUnsyncedState } from "./syncEntry";

export interface SyncSummary {
  /** Records that wait for their upload. */
  pendingCount: number;
  /** Records that the server refused. Like pending ones, they exist only on this phone. */
  refusedCount: number;
  /** Records whose local write lost to a later one. */
  supersededCount: number;
  /** Stored records that could not be decrypted. */
  unreadableCount: number;
}

/** Counts the current farmer's unsynced records. Every count is 0 for a guest. */
export function useSyncSummary(): SyncSummary {
  const entries = useActiveRecords((state) => state.getUnsyncedEntries)();
  const unreadableCount = useActiveRecords((state) => state.unreadableCount);
  const summary = { pendingCount: 0, refusedCount: 0, supersededCount: 0, unreadableCount };
  for (const entry of entries) summary[`${getUnsyncedState(entry)}Count`] += 1;
  return summary;
}
