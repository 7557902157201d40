import { create } from "zustand";

import { RecordStore } from "./RecordStore";
import { getVisibleData, type SyncEntry } from "./syncEntry";
import { getUserStorage } from "../../services/storage/storage";
import type { RecordData, RecordKind } from "../../services/sync/records";
import type { SyncStatus } from "../../shared/components/SyncMark";

export type LocalRecord<Kind extends RecordKind> = RecordData[Kind] & { syncStatus: SyncStatus };

interface ActiveRecordsState {
  userId: string | null;
  store: RecordStore | null;
  isLoaded: boolean;
  loadError: unknown;
  /** Replaced when a kind changes. Lists are built on first use, so a save costs the same at any size. */
  listGetters: Partial<Record<RecordKind, () => object[]>>;
}

const CLOSED_STATE = {
  userId: null,
  store: null,
  isLoaded: false,
  loadError: null,
  listGetters: {},
};

/** The records of the current farmer. */
export const useActiveRecords = create<ActiveRecordsState>(() => CLOSED_STATE);

function getSyncStatus({ pendingWrite }: SyncEntry): SyncStatus {
  if (!pendingWrite) return "synced";
  return pendingWrite.refusal ? "refused" : "pending";
}

function listRecords(store: RecordStore, kind: RecordKind): LocalRecord<RecordKind>[] {
  return store
    .listEntries()
    .filter((entry) => entry.kind === kind)
    .flatMap((entry) => {
      const data = getVisibleData(entry);
      if (!data) return [];
      return {
        record: { ...data, syncStatus: getSyncStatus(entry) },
        time: Date.parse(data.createdAt),
      };
    })
    .sort((left, right) => left.time - right.time || (left.record.id < right.record.id ? -1 : 1))
    .map(({ record }) => record);
}

function publishChange(store: RecordStore, kinds: Set<RecordKind>): void {
  const state = useActiveRecords.getState();
  if (state.store !== store || kinds.size === 0) return;
  const listGetters = { ...state.listGetters };
  for (const kind of kinds) {
    let records: LocalRecord<RecordKind>[] | undefined;
    listGetters[kind] = () => (records ??= listRecords(store, kind));
  }
  useActiveRecords.setState({ listGetters });
}

export function getRecordStore(): RecordStore {
  const { store } = useActiveRecords.getState();
  if (!store) throw new Error("getRecordStore was called before openRecords");
  return store;
}

export async function loadRecords(): Promise<void> {
  const store = getRecordStore();
  const loadError = await store.loadEntries().then(
    () => null,
    (error: unknown) => error,
  );
  if (useActiveRecords.getState().store === store) {
    useActiveRecords.setState({ isLoaded: !loadError, loadError });
  }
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

export function closeRecords(): void {
  useActiveRecords.setState(CLOSED_STATE);
}
