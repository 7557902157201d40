import { create } from "zustand";

import { getUserStorage } from "../../services/storage/storage";
import type { RecordData, RecordKind } from "../../services/sync/records";
import type { SyncStatus } from "../../shared/components/SyncMark";
import { deleteSyncedPhotos } from "../notes/photoCleanup";
import { deleteOrphanedDrafts } from "./deleteOrphanedDrafts";
import { RecordStore } from "./RecordStore";
import { getVisibleData, type SyncEntry } from "./syncEntry";

export type LocalRecord<Kind extends RecordKind> = RecordData[Kind] & { syncStatus: SyncStatus };

interface ActiveRecordsState {
  userId: string | null;
  store: RecordStore | null;
  isLoaded: boolean;
  loadError: unknown;
  /** Replaced when a kind changes. A list is built on first use, not during the save. */
  listGetters: Partial<Record<RecordKind, () => object[]>>;
  /** Returns the entries that have a pending, refused or superseded write. */
  getUnsyncedEntries: () => SyncEntry[];
  unreadableCount: number;
}

interface ListRow {
  record: LocalRecord<RecordKind>;
  creationTime: number;
}

function memoizeResult<Result>(computeResult: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= computeResult());
}

const CLOSED_STATE: ActiveRecordsState = {
  userId: null,
  store: null,
  isLoaded: false,
  loadError: null,
  listGetters: {},
  getUnsyncedEntries: memoizeResult(() => []),
  unreadableCount: 0,
};

/** The records of the current farmer. */
export const useActiveRecords = create<ActiveRecordsState>(() => CLOSED_STATE);

// Entries are immutable, so an unchanged record keeps its identity from one list to the next.
const rowsByEntry = new WeakMap<SyncEntry, ListRow>();

function getSyncStatus({ pendingWrite }: SyncEntry): SyncStatus {
  if (!pendingWrite) return "synced";
  return pendingWrite.refusal ? "refused" : "pending";
}

function createRow(entry: SyncEntry): ListRow | undefined {
  const data = getVisibleData(entry);
  if (!data) return undefined;
  const record = { ...data, syncStatus: getSyncStatus(entry) };
  const row = { record, creationTime: Date.parse(data.createdAt) };
  rowsByEntry.set(entry, row);
  return row;
}

function compareRows(left: ListRow, right: ListRow): number {
  return left.creationTime - right.creationTime || (left.record.id < right.record.id ? -1 : 1);
}

function listRecords(store: RecordStore, kind: RecordKind): LocalRecord<RecordKind>[] {
  return store
    .listEntries()
    .filter((entry) => entry.kind === kind)
    .map((entry) => rowsByEntry.get(entry) ?? createRow(entry))
    .filter((row) => row !== undefined)
    .sort(compareRows)
    .map((row) => row.record);
}

function publishChange(store: RecordStore, kinds: Set<RecordKind>): void {
  const state = useActiveRecords.getState();
  if (state.store !== store) return;
  const listGetters = { ...state.listGetters };
  for (const kind of kinds) listGetters[kind] = memoizeResult(() => listRecords(store, kind));
  useActiveRecords.setState({
    listGetters,
    getUnsyncedEntries: memoizeResult(() =>
      store.listEntries().filter((entry) => entry.pendingWrite ?? entry.supersededWrite),
    ),
    unreadableCount: store.countUnreadableEntries(),
  });
}

export function getRecordStore(): RecordStore {
  const { store } = useActiveRecords.getState();
  if (!store) throw new Error("getRecordStore was called before openRecords");
  return store;
}

export async function loadRecords(): Promise<void> {
  const store = getRecordStore();
  const { userId, isLoaded: wasLoaded } = useActiveRecords.getState();
  const loadError = await store.loadEntries().then(
    () => null,
    (error: unknown) => error,
  );
  if (useActiveRecords.getState().store !== store) return;
  useActiveRecords.setState({ isLoaded: !loadError, loadError });
  if (userId && !wasLoaded && !loadError) await deleteOrphanedDrafts(userId, store);
}

export function openRecords(userId: string): void {
  if (useActiveRecords.getState().userId !== userId) {
    const store: RecordStore = new RecordStore({
      storage: getUserStorage(userId),
      getDeviceTime: () => Date.now(),
      onChange: (kinds) => publishChange(store, kinds),
    });
    useActiveRecords.setState({ ...CLOSED_STATE, userId, store });
  }
  void loadRecords();
}

/** Runs at sign-out. Records stay stored; photos stay only if the server may lack them. */
export function closeRecords(): void {
  const { userId, store } = useActiveRecords.getState();
  if (userId && store) void deleteSyncedPhotos(userId, store);
  useActiveRecords.setState(CLOSED_STATE);
}
