import type { RecordData, RecordKind } from "../../services/sync/records";

export type AnyRecordData = RecordData[RecordKind];

/** The server's clock as last measured. All times are in epoch milliseconds. */
export interface ClockReading {
  serverTime: number;
  /** Server time minus device time. */
  offsetMs: number;
}

/** A local write that the server has not acknowledged. `data` is null for a deletion. */
export interface PendingWrite {
  mutationId: string;
  data: AnyRecordData | null;
  deviceTime: number;
  /** The last reading before the edit; null before the first pull. */
  clock: ClockReading | null;
  /** One millisecond after every version of the record that preceded the edit. */
  minUpdatedAt: number;
  /** Fixed before the first upload attempt, so that a retry is the same write. */
  updatedAt: number | null;
  refusal: { code: string; detail?: string } | null;
}

/** Everything that the phone stores about one record, under one storage key. */
export interface SyncEntry {
  kind: RecordKind;
  id: string;
  /** The last version received from the server. `data` is null for a tombstone. */
  serverVersion: { data: AnyRecordData | null; updatedAt: number } | null;
  pendingWrite: PendingWrite | null;
  /** A local write that lost to a later one, kept until the farmer has seen it. */
  supersededWrite: { data: AnyRecordData | null } | null;
}

/**
 * Returns what screens show: the pending write, else the server's version. A record whose deletion
 * was refused is shown again, because other records still refer to it.
 */
export function getVisibleData({ pendingWrite, serverVersion }: SyncEntry): AnyRecordData | null {
  if (pendingWrite && !pendingWrite.refusal) return pendingWrite.data;
  return pendingWrite?.data ?? serverVersion?.data ?? null;
}

export function computeMinUpdatedAt({ serverVersion, pendingWrite }: SyncEntry): number {
  return Math.max(
    (serverVersion?.updatedAt ?? 0) + 1,
    (pendingWrite?.updatedAt ?? 0) + 1,
    pendingWrite?.minUpdatedAt ?? 0,
  );
}

export type UnsyncedState = "refused" | "superseded" | "pending";

/** Classifies an entry that has a pending or a superseded write. */
export function getUnsyncedState({ pendingWrite }: SyncEntry): UnsyncedState {
  if (!pendingWrite) return "superseded";
  return pendingWrite.refusal ? "refused" : "pending";
}
