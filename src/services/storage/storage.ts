import AsyncStorage from "@react-native-async-storage/async-storage";

import { StorageError } from "../../shared/utils/StorageError";
import { loadUserCodec, type TextCodec } from "./encryption";

// Part of every key. Raising it needs a migration of the stored values.
const FORMAT_VERSION = 1;
// On phones, the time of AsyncStorage.multiGet is quadratic in its key count.
const READ_BATCH_SIZE = 200;

const PLAIN_CODEC: TextCodec = { encode: async (text) => text, decode: async (text) => text };

export interface StoredEntries<Value> {
  entries: [key: string, value: Value][];
  /** Keys whose value was read but could not be decrypted or parsed. */
  unreadableKeys: string[];
}

/** JSON values by key. Every method rejects with a `StorageError`; a failed read is never null. */
export interface KeyValueStorage {
  readValue<Value>(key: string): Promise<Value | null>;
  readEntries<Value>(keyPrefix: string): Promise<StoredEntries<Value>>;
  writeValue(key: string, value: unknown): Promise<void>;
  writeEntries(entries: [key: string, value: unknown][]): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
  listKeys(keyPrefix: string): Promise<string[]>;
}

async function runOperation<Result>(
  operation: StorageError["operation"],
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    throw new StorageError(operation, error);
  }
}

function createStorage(scope: string, loadCodec: () => Promise<TextCodec>): KeyValueStorage {
  const namespace = `cemre/v${FORMAT_VERSION}/${scope}/`;

  function listKeys(keyPrefix: string): Promise<string[]> {
    return runOperation("read", async () =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(namespace + keyPrefix))
        .map((key) => key.slice(namespace.length)),
    );
  }

  async function readBatch<Value>(keys: string[], result: StoredEntries<Value>): Promise<void> {
    const pairs = await AsyncStorage.multiGet(keys.map((key) => namespace + key));
    const codec = await loadCodec();
    await Promise.all(
      pairs.map(async ([storageKey, storedText]) => {
        if (typeof storedText !== "string") return;
        const key = storageKey.slice(namespace.length);
        try {
          result.entries.push([key, JSON.parse(await codec.decode(storedText))]);
        } catch {
          result.unreadableKeys.push(key);
        }
      }),
    );
  }

  function readKeys<Value>(keys: string[]): Promise<StoredEntries<Value>> {
    return runOperation("read", async () => {
      const result: StoredEntries<Value> = { entries: [], unreadableKeys: [] };
      for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
        await readBatch(keys.slice(index, index + READ_BATCH_SIZE), result);
      }
      return result;
    });
  }

  async function readValue<Value>(key: string): Promise<Value | null> {
    const { entries, unreadableKeys } = await readKeys<Value>([key]);
    if (unreadableKeys.length > 0) throw new StorageError("read", `key=${key} is undecodable`);
    return entries[0]?.[1] ?? null;
  }

  function writeEntries(entries: [string, unknown][]): Promise<void> {
    return runOperation("write", async () => {
      if (entries.length === 0) return;
      const codec = await loadCodec();
      const pairs = entries.map(async ([key, value]): Promise<[string, string]> => [
        namespace + key,
        await codec.encode(JSON.stringify(value)),
      ]);
      await AsyncStorage.multiSet(await Promise.all(pairs));
    });
  }

  return {
    listKeys,
    writeEntries,
    readValue,
    readEntries: async (keyPrefix) => readKeys(await listKeys(keyPrefix)),
    writeValue: (key, value) => writeEntries([[key, value]]),
    removeKeys: (keys) =>
      runOperation("write", async () => {
        if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => namespace + key));
      }),
  };
}

/** Unencrypted: settings and public content. */
export const deviceStorage = createStorage("device", async () => PLAIN_CODEC);

/** Returns the encrypted storage of one farmer. */
export function getUserStorage(userId: string): KeyValueStorage {
  return createStorage(`user/${userId}`, () => loadUserCodec(userId));
}
