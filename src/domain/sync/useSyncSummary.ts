import { useActiveRecords } from "./activeRecords";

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
  const refusedCount = entries.filter((entry) => entry.pendingWrite?.refusal).length;
  const supersededCount = entries.filter((entry) => !entry.pendingWrite).length;
  const pendingCount = entries.length - refusedCount - supersededCount;
  return { pendingCount, refusedCount, supersededCount, unreadableCount };
}
