import type { RecordKind, RecordVersion, SyncTransport } from "../../services/sync/records";
import { isRefusal, isUnreachable } from "../../shared/utils/ApiError";
import { computeUpdatedAt } from "./computeUpdatedAt";
import { hasSameContent } from "./hasSameContent";
import type { EntryUpdate, RecordStore } from "./RecordStore";
import type { PendingWrite, SyncEntry } from "./syncEntry";
import { hasPendingParent, sortForUpload } from "./uploadOrder";

// These concern the session or the connection, not the record that was sent.
const RUN_FAILURE_STATUSES = [401, 408, 429];

export interface Acknowledgement {
  kind: RecordKind;
  /** True when the server kept another write. */
  isSuperseded: boolean;
}

interface SyncContext {
  store: RecordStore;
  transport: SyncTransport;
  signal: AbortSignal;
  onAcknowledge?: (acknowledgement: Acknowledgement) => void;
}

function isRunFailure(error: unknown): boolean {
  return isUnreachable(error) || (isRefusal(error) && RUN_FAILURE_STATUSES.includes(error.status));
}

async function pullChanges({ store, transport, signal }: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor } = store.checkpoint;
    const page = await transport.fetchChanges(cursor, signal);
    await store.applyChangePage(cursor, page);
    hasMore = page.hasMore;
  }
}

/** Changes the pending write of `entry`, unless the farmer has replaced it in the meantime. */
function buildWriteUpdate(entry: SyncEntry, changes: Partial<PendingWrite>): EntryUpdate {
  const getChanges = ({ pendingWrite }: SyncEntry) =>
    pendingWrite && pendingWrite.mutationId === entry.pendingWrite?.mutationId
      ? { pendingWrite: { ...pendingWrite, ...changes } }
      : {};
  return { kind: entry.kind, id: entry.id, getChanges };
}

function assignTimestamps(store: RecordStore, entries: SyncEntry[]): Promise<void> {
  const { clock } = store.checkpoint;
  return store.updateEntries(
    entries.flatMap((entry) =>
      clock && entry.pendingWrite?.updatedAt === null
        ? buildWriteUpdate(entry, { updatedAt: computeUpdatedAt(entry.pendingWrite, clock) })
        : [],
    ),
  );
}

async function acknowledgeWrite(context: SyncContext, write: PendingWrite, winner: RecordVersion) {
  const { kind, id, data, updatedAt } = winner;
  const isSameWrite = updatedAt === write.updatedAt && hasSameContent(data, write.data);
  const areBothDeletions = !data && !write.data;
  let isSuperseded = false;

  function getChanges({ pendingWrite }: SyncEntry): Partial<SyncEntry> {
    const serverVersion = { data, updatedAt };
    if (pendingWrite?.mutationId !== write.mutationId) return { serverVersion };
    isSuperseded = !isSameWrite && !areBothDeletions;
    const supersededWrite = isSuperseded ? { data: write.data } : null;
    return { serverVersion, pendingWrite: null, supersededWrite };
  }

  await context.store.updateEntries([{ kind, id, getChanges }]);
  context.onAcknowledge?.({ kind, isSuperseded });
}

async function uploadRecord(context: SyncContext, id: string): Promise<void> {
  const { store, transport, signal } = context;
  const entry = store.getEntry(id);
  if (!entry?.pendingWrite) return;
  const { data, updatedAt } = entry.pendingWrite;
  // A write without a timestamp was saved during this run, and its save has requested the next.
  if (updatedAt === null || (data && hasPendingParent(store, data))) return;

  try {
    const version = { kind: entry.kind, id, updatedAt, data } as RecordVersion;
    const winner = await transport.uploadVersion(version, signal);
    await acknowledgeWrite(context, entry.pendingWrite, winner);
  } catch (error) {
    // Every refusal by our server has a `code`. A 4xx without one is from a proxy or a portal.
    if (!isRefusal(error) || !error.code || isRunFailure(error)) throw error;
    if (error.code === "future_timestamp") {
      // The next run measures the clock again and recomputes the timestamp.
      await store.updateEntries([buildWriteUpdate(entry, { updatedAt: null })]);
      throw error;
    }
    const refusal = { code: error.code, detail: error.detail };
    await store.updateEntries([buildWriteUpdate(entry, { refusal })]);
  }
}

/** Uploads `entries` one at a time. A failure that may concern one record does not stop the rest. */
async function uploadEntries(context: SyncContext, entries: SyncEntry[]): Promise<void> {
  const recordErrors: unknown[] = [];
  for (const { id } of sortForUpload(entries)) {
    try {
      await uploadRecord(context, id);
    } catch (error) {
      if (isRunFailure(error)) throw error;
      recordErrors.push(error);
    }
  }
  if (recordErrors.length > 0) throw recordErrors[0];
}

/**
 * Pulls, uploads and pulls again, and rejects when the run should be retried. Refused writes are
 * sent again in each run, since their cause, such as a missing parent, may be gone.
 */
export async function synchronizeRecords(context: SyncContext): Promise<void> {
  const { store } = context;
  await store.loadEntries();
  // Listed before the pull, so that its clock reading is later than each of these writes.
  const pendingEntries = store.listEntries().filter((entry) => entry.pendingWrite);
  await pullChanges(context);
  if (pendingEntries.length === 0) return;
  await assignTimestamps(store, pendingEntries);
  await uploadEntries(context, pendingEntries);
  await pullChanges(context);
}
