import { randomUUID } from "expo-crypto";

import {
  computeMinUpdatedAt,
  type AnyRecordData,
  type ClockReading,
  type SyncEntry,
} from "./syncEntry";
import type { KeyValueStorage } from "../../services/storage/storage";
import type { RecordData, RecordKind } from "../../services/sync/records";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";

const ENTRY_KEY_PREFIX = "record/";
const CHECKPOINT_KEY = "syncCheckpoint";

export interface SyncCheckpoint {
  cursor: string;
  clock: ClockReading;
}

export type RecordKey = Pick<SyncEntry, "kind" | "id">;

export interface EntryUpdate extends RecordKey {
  getChanges: (entry: SyncEntry) => Partial<SyncEntry>;
}

interface RecordStoreOptions {
  storage: KeyValueStorage;
  getDeviceTime: () => number;
  onChange: (kinds: Set<RecordKind>) => void;
}

function isEmptyEntry(entry: SyncEntry): boolean {
  return !entry.serverVersion && !entry.pendingWrite && !entry.supersededWrite;
}

/**
 * One farmer's records on the phone, one storage key each. Memory changes only after storage has,
 * and nothing is written until everything has been read.
 */
export class RecordStore {
  checkpoint: SyncCheckpoint = { cursor: "", clock: { serverTime: 0, offsetMs: 0 } };
  readonly getDeviceTime: () => number;
  private readonly entries = new Map<string, SyncEntry>();
  private readonly runExclusively = createSerialQueue();
  private isLoaded = false;

  constructor(private readonly options: RecordStoreOptions) {
    this.getDeviceTime = options.getDeviceTime;
  }

  loadEntries(): Promise<void> {
    return this.runExclusively(() => this.readStorageOnce());
  }

  getEntry(id: string): SyncEntry | undefined {
    return this.entries.get(id);
  }

  listEntries(): SyncEntry[] {
    return [...this.entries.values()];
  }

  saveRecords<Kind extends RecordKind>(kind: Kind, records: RecordData[Kind][]): Promise<void> {
    return this.updateEntries(
      records.map((data) => this.buildLocalWrite({ kind, id: data.id }, data)),
    );
  }

  deleteRecords(kind: RecordKind, ids: string[]): Promise<void> {
    return this.updateEntries(ids.map((id) => this.buildLocalWrite({ kind, id }, null)));
  }

  /** Returns the records to the server's version, dropping their unsent and superseded writes. */
  discardLocalWrites(keys: RecordKey[]): Promise<void> {
    const getChanges = () => ({ pendingWrite: null, supersededWrite: null });
    return this.updateEntries(keys.map(({ kind, id }) => ({ kind, id, getChanges })));
  }

  updateEntries(updates: EntryUpdate[]): Promise<void> {
    const { storage, onChange } = this.options;
    return this.runExclusively(async () => {
      await this.readStorageOnce();
      const entries = updates.map(({ kind, id, getChanges }) => {
        const entry = this.entries.get(id) ?? {
          kind,
          id,
          serverVersion: null,
          pendingWrite: null,
          supersededWrite: null,
        };
        return { ...entry, ...getChanges(entry) };
      });
      const storedEntries = entries.filter((entry) => !isEmptyEntry(entry));
      const removedIds = entries.filter(isEmptyEntry).map((entry) => entry.id);

      await storage.writeEntries(
        storedEntries.map((entry) => [ENTRY_KEY_PREFIX + entry.id, entry]),
      );
      await storage.removeKeys(removedIds.map((id) => ENTRY_KEY_PREFIX + id));
      for (const entry of storedEntries) this.entries.set(entry.id, entry);
      for (const id of removedIds) this.entries.delete(id);
      onChange(new Set(entries.map((entry) => entry.kind)));
    });
  }

  async saveCheckpoint(checkpoint: SyncCheckpoint): Promise<void> {
    await this.options.storage.writeValue(CHECKPOINT_KEY, checkpoint);
    this.checkpoint = checkpoint;
  }

  private buildLocalWrite(key: RecordKey, data: AnyRecordData | null): EntryUpdate {
    return {
      ...key,
      getChanges: (entry) => ({
        supersededWrite: null,
        pendingWrite: {
          mutationId: randomUUID(),
          data,
          deviceTime: this.getDeviceTime(),
          clock: this.checkpoint.clock,
          minUpdatedAt: computeMinUpdatedAt(entry),
          updatedAt: null,
          refusal: null,
        },
      }),
    };
  }

  private async readStorageOnce(): Promise<void> {
    if (this.isLoaded) return;
    const { storage, onChange } = this.options;
    const storedEntries = await storage.readEntries<SyncEntry>(ENTRY_KEY_PREFIX);
    this.checkpoint = (await storage.readValue<SyncCheckpoint>(CHECKPOINT_KEY)) ?? this.checkpoint;
    for (const [, entry] of storedEntries) this.entries.set(entry.id, entry);
    this.isLoaded = true;
    onChange(new Set(storedEntries.map(([, entry]) => entry.kind)));
  }
}
