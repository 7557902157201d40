import { computeUpdatedAt } from "./computeUpdatedAt";
import type { RecordStore } from "./RecordStore";
import type { PendingWrite, SyncEntry } from "./syncEntry";
import type { RecordKind, RecordVersion, SyncTransport } from "../../services/sync/records";
import { hasErrorCode, isRefusal, isUnreachable } from "../../shared/utils/ApiError";

// Field deletions free room under the field limit, parents precede their children, and a product
// can be deleted only after its entries have moved.
const UPLOAD_ORDER: `${"save" | "delete"} ${RecordKind}`[] = [
  "delete field",
  "delete note",
  "delete budget_entry",
  "save field",
  "save product",
  "save budget_entry",
  "delete product",
  "save note",
];
const TRANSIENT_STATUSES = [401, 408, 429];

interface SyncContext {
  store: RecordStore;
  transport: SyncTransport;
  signal: AbortSignal;
}

function toServerVersion({ data, updatedAt }: RecordVersion): SyncEntry["serverVersion"] {
  return data && { data, updatedAt };
}

async function pullChanges({ store, transport, signal }: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await transport.fetchChanges(store.checkpoint.cursor, signal);
    const clock = {
      serverTime: page.serverTime,
      offsetMs: page.serverTime - store.getDeviceTime(),
    };
    await store.updateEntries(
      page.versions.map((version) => ({
        kind: version.kind,
        id: version.id,
        getChanges: () => ({ serverVersion: toServerVersion(version) }),
      })),
    );
    await store.saveCheckpoint({ cursor: page.nextCursor, clock });
    hasMore = page.hasMore;
  }
}

/** Changes the pending write of `entry`, unless the farmer has replaced it in the meantime. */
function amendPendingWrite(store: RecordStore, entry: SyncEntry, changes: Partial<PendingWrite>) {
  const getChanges = ({ pendingWrite }: SyncEntry) =>
    pendingWrite && pendingWrite.mutationId === entry.pendingWrite?.mutationId
      ? { pendingWrite: { ...pendingWrite, ...changes } }
      : {};
  return store.updateEntries([{ kind: entry.kind, id: entry.id, getChanges }]);
}

function acknowledgeWrite(store: RecordStore, write: PendingWrite, winner: RecordVersion) {
  const isSameWrite =
    winner.updatedAt === write.updatedAt && Boolean(winner.data) === Boolean(write.data);
  const isSuperseded = !isSameWrite && Boolean(winner.data ?? write.data);
  const getChanges = ({ pendingWrite }: SyncEntry) => ({
    serverVersion: toServerVersion(winner),
    ...(pendingWrite?.mutationId === write.mutationId && {
      pendingWrite: null,
      supersededWrite: isSuperseded ? { data: write.data } : null,
    }),
  });
  return store.updateEntries([{ kind: winner.kind, id: winner.id, getChanges }]);
}

/** Uploads the record's pending write and resolves to whether the server acknowledged it. */
async function uploadRecord(context: SyncContext, id: string): Promise<boolean> {
  const { store, transport, signal } = context;
  const entry = store.getEntry(id);
  if (!entry?.pendingWrite) return false;
  const { kind, pendingWrite: write } = entry;

  if (write.updatedAt === null) {
    const updatedAt = computeUpdatedAt(
      write,
      store.checkpoint.clock.offsetMs,
      store.getDeviceTime(),
    );
    await amendPendingWrite(store, entry, { updatedAt });
    return uploadRecord(context, id);
  }

  try {
    const version = { kind, id, updatedAt: write.updatedAt, data: write.data } as RecordVersion;
    await acknowledgeWrite(store, write, await transport.uploadVersion(version, signal));
    return true;
  } catch (error) {
    if (hasErrorCode(error, "future_timestamp")) {
      // The next run measures the clock again and recomputes the timestamp.
      await amendPendingWrite(store, entry, { updatedAt: null });
      throw error;
    }
    if (!isRefusal(error) || TRANSIENT_STATUSES.includes(error.status)) throw error;
    await amendPendingWrite(store, entry, { refusal: { code: error.code, detail: error.detail } });
    return false;
  }
}

function getUploadRank({ kind, pendingWrite }: SyncEntry): number {
  return UPLOAD_ORDER.indexOf(`${pendingWrite?.data ? "save" : "delete"} ${kind}`);
}

/** Uploads `entries` one at a time and resolves to the kinds of those that were acknowledged. */
async function uploadEntries(context: SyncContext, entries: SyncEntry[]): Promise<RecordKind[]> {
  const acknowledgedKinds: RecordKind[] = [];
  const recordErrors: unknown[] = [];
  for (const entry of entries.sort((left, right) => getUploadRank(left) - getUploadRank(right))) {
    try {
      if (await uploadRecord(context, entry.id)) acknowledgedKinds.push(entry.kind);
    } catch (error) {
      // A 5xx may concern this record alone, so it does not hold up the others.
      if (isUnreachable(error) || isRefusal(error)) throw error;
      recordErrors.push(error);
    }
  }
  if (recordErrors.length > 0) throw recordErrors[0];
  return acknowledgedKinds;
}

/**
 * Pulls, uploads and pulls again. The first pull also measures the clock. Refused writes are sent
 * again each run, since their cause, such as a missing parent, may be gone. Resolves to the kinds
 * that were uploaded, and rejects when the run should be retried.
 */
export async function synchronizeRecords(context: SyncContext): Promise<RecordKind[]> {
  await context.store.loadEntries();
  await pullChanges(context);
  const pendingEntries = context.store.listEntries().filter((entry) => entry.pendingWrite);
  const uploadedKinds = await uploadEntries(context, pendingEntries);
  if (uploadedKinds.length > 0) await pullChanges(context);
  return uploadedKinds;
}
