import { randomUUID } from "expo-crypto";

import type { RecordData, RecordKind } from "../../services/sync/records";
import { getRecordStore } from "./activeRecords";
import { requestSync } from "./syncScheduler";

export type { RecordData };

/** Returns the `id` and `createdAt` of a new record. */
export function createRecordIdentity(): { id: string; createdAt: string } {
  const serverNow = Date.now() + (getRecordStore().checkpoint.clock?.offsetMs ?? 0);
  return { id: randomUUID(), createdAt: new Date(serverNow).toISOString() };
}

/** Resolves once the records are durable on the phone; rejects with a `StorageError`. */
export async function saveRecords<Kind extends RecordKind>(
  kind: Kind,
  records: RecordData[Kind][],
): Promise<void> {
  await getRecordStore().saveRecords(kind, records);
  requestSync();
}

export async function deleteRecords(kind: RecordKind, ids: string[]): Promise<void> {
  await getRecordStore().deleteRecords(kind, ids);
  requestSync();
}
