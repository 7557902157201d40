import { randomUUID } from "expo-crypto";

import type { KeyValueStorage } from "../../services/storage/storage";
import type { ChangePage, RecordData, RecordKind } from "../../services/sync/records";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";
import {
  computeMinUpdatedAt,
  type AnyRecordData,
  type ClockReading,
  type SyncEntry,
} from "./syncEntry";

const ENTRY_KEY_PREFIX = "record/";
const CHECKPOINT_KEY = "syncCheckpoint";

export interface SyncCheckpoint {
  cursor: string;
  /** Null before the first pull. */
  clock: ClockReading | null;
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

function createEmptyEntry({ kind, id }: RecordKey): SyncEntry {
  return { kind, id, serverVersion: null, pendingWrite: null, supersededWrite: null };
}

function isEmptyEntry(entry: SyncEntry): boolean {
  return !entry.serverVersion?.data && !entry.pendingWrite && !entry.supersededWrite;
}

/**
 * One farmer's records on the phone, one storage key each. Memory changes only after storage has,
 * and nothing is written until everything has been read.
 */
export class RecordStore {
  checkpoint: SyncCheckpoint = { cursor: "", clock: null };
  private readonly entries = new Map<string, SyncEntry>();
  private readonly unreadableKeys = new Set<string>();
  private readonly runExclusively = createSerialQueue();
  private isLoaded = false;

  constructor(private readonly options: RecordStoreOptions) {}

  loadEntries(): Promise<void> {
    return this.runExclusively(() => this.readStorageOnce());
  }

  getEntry(id: string): SyncEntry | undefined {
    return this.entries.get(id);
  }

  listEntries(): SyncEntry[] {
    return [...this.entries.values()];
  }

  countUnreadableEntries(): number {
    return this.unreadableKeys.size;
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

  /** Deletes the unreadable entries and resets the cursor, so that the server's copies return. */
  discardUnreadableEntries(): Promise<void> {
    return this.runExclusively(async () => {
      await this.writeCheckpoint({ ...this.checkpoint, cursor: "" });
      await this.options.storage.removeKeys([...this.unreadableKeys]);
      this.unreadableKeys.clear();
      this.options.onChange(new Set());
    });
  }

  updateEntries(updates: EntryUpdate[]): Promise<void> {
    return this.runExclusively(async () => {
      await this.readStorageOnce();
      await this.writeUpdates(updates);
    });
  }

  /** Stores the `page` that has just arrived for `cursor`: its records first, then its cursor. */
  applyChangePage(cursor: string, page: ChangePage): Promise<void> {
    const { serverTime } = page;
    const clock = { serverTime, offsetMs: serverTime - this.options.getDeviceTime() };
    return this.runExclusively(async () => {
      await this.writeUpdates(
        page.versions
          // An unreadable entry may hold an unsent write, and the next start reads it again.
          .filter(({ id }) => !this.unreadableKeys.has(ENTRY_KEY_PREFIX + id))
          .map(({ kind, id, data, updatedAt }) => ({
            kind,
            id,
            getChanges: () => ({ serverVersion: { data, updatedAt } }),
          })),
      );
      const wasCursorReset = this.checkpoint.cursor !== cursor;
      await this.writeCheckpoint({ cursor: wasCursorReset ? "" : page.nextCursor, clock });
    });
  }

  private async writeUpdates(updates: EntryUpdate[]): Promise<void> {
    if (updates.length === 0) return;
    const { storage, onChange } = this.options;
    const entries = updates.map((update) => {
      const entry = this.entries.get(update.id) ?? createEmptyEntry(update);
      return { ...entry, ...update.getChanges(entry) };
    });
    const storedEntries = entries.filter((entry) => !isEmptyEntry(entry));
    const removedIds = entries.filter(isEmptyEntry).map((entry) => entry.id);

    await storage.writeEntries(storedEntries.map((entry) => [ENTRY_KEY_PREFIX + entry.id, entry]));
    await storage.removeKeys(removedIds.map((id) => ENTRY_KEY_PREFIX + id));
    for (const entry of storedEntries) {
      this.entries.set(entry.id, entry);
      this.unreadableKeys.delete(ENTRY_KEY_PREFIX + entry.id);
    }
    for (const id of removedIds) this.entries.delete(id);
    onChange(new Set(entries.map((entry) => entry.kind)));
  }

  private async writeCheckpoint(checkpoint: SyncCheckpoint): Promise<void> {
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
          deviceTime: this.options.getDeviceTime(),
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
    const { entries, unreadableKeys } = await storage.readEntries<SyncEntry>(ENTRY_KEY_PREFIX);
    // Without a readable checkpoint, the pull starts from the beginning.
    const checkpoints = await storage.readEntries<SyncCheckpoint>(CHECKPOINT_KEY);
    this.checkpoint = checkpoints.entries[0]?.[1] ?? this.checkpoint;
    for (const [, entry] of entries) this.entries.set(entry.id, entry);
    for (const key of unreadableKeys) this.unreadableKeys.add(key);
    this.isLoaded = true;
    onChange(new Set(entries.map(([, entry]) => entry.kind)));
  }
}
