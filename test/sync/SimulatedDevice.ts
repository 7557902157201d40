import { RecordStore } from "../../src/domain/sync/RecordStore";
import { getVisibleData } from "../../src/domain/sync/syncEntry";
import { synchronizeRecords } from "../../src/domain/sync/synchronizeRecords";
import type { KeyValueStorage } from "../../src/services/storage/storage";
import type { InMemorySyncServer } from "./InMemorySyncServer";

/** A request or a storage write, which takes effect only if `execute` is called. */
export interface Operation<Result> {
  type: "pull" | "upload" | "storageWrite";
  recordId?: string;
  execute: () => Result;
}

export type Interceptor = <Result>(operation: Operation<Result>) => Promise<Result>;

const executeOperation: Interceptor = async ({ execute }) => execute();

/** A phone that runs the real sync engine on its own storage and clock. */
export class SimulatedDevice {
  store: RecordStore;
  private readonly storedTexts = new Map<string, string>();
  private interceptor = executeOperation;

  constructor(
    private readonly server: InMemorySyncServer,
    public clockSkewMs = 0,
  ) {
    this.store = this.createStore();
  }

  listRecords() {
    return this.store.listEntries().flatMap((entry) => getVisibleData(entry) ?? []);
  }

  /** Drops everything that is not in storage. */
  restartApp(): Promise<void> {
    this.store = this.createStore();
    return this.store.loadEntries();
  }

  async runSync(interceptor = executeOperation): Promise<void> {
    const { server } = this;
    this.interceptor = interceptor;
    try {
      await synchronizeRecords({
        store: this.store,
        signal: new AbortController().signal,
        transport: {
          fetchChanges: (cursor) =>
            interceptor({ type: "pull", execute: () => server.listChanges(cursor) }),
          uploadVersion: (version) =>
            interceptor({
              type: "upload",
              recordId: version.id,
              execute: () => server.writeVersion(version),
            }),
        },
      });
    } finally {
      this.interceptor = executeOperation;
    }
  }

  private createStore(): RecordStore {
    return new RecordStore({
      storage: this.createStorage(),
      getDeviceTime: () => this.server.getTime() + this.clockSkewMs,
      onChange: () => {},
    });
  }

  private createStorage(): KeyValueStorage {
    const { storedTexts } = this;
    const listKeys = (prefix: string) =>
      [...storedTexts.keys()].filter((key) => key.startsWith(prefix));
    const parseValue = (key: string) => JSON.parse(storedTexts.get(key) ?? "null");
    const runWrite = (execute: () => void) => this.interceptor({ type: "storageWrite", execute });
    const writeEntries = (entries: [string, unknown][]) =>
      runWrite(() =>
        entries.forEach(([key, value]) => storedTexts.set(key, JSON.stringify(value))),
      );
    return {
      listKeys: async (prefix) => listKeys(prefix),
      readValue: async (key) => parseValue(key),
      readEntries: async (prefix) => ({
        entries: listKeys(prefix).map((key) => [key, parseValue(key)]),
        unreadableKeys: [],
      }),
      writeEntries,
      writeValue: (key, value) => writeEntries([[key, value]]),
      removeKeys: (keys) => runWrite(() => keys.forEach((key) => storedTexts.delete(key))),
    };
  }
}
