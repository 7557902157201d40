import AsyncStorage from "@react-native-async-storage/async-storage";

import { createEncryptingCodec, type TextCodec } from "./encryption";
import { StorageError } from "../../shared/utils/StorageError";

// Part of every key. Raising it needs a migration of the stored values.
const FORMAT_VERSION = 1;

const PLAIN_CODEC: TextCodec = { encode: async (text) => text, decode: async (text) => text };

/** JSON values by key. Every method rejects with a `StorageError`; a failed read is never null. */
export interface KeyValueStorage {
  readValue<Value>(key: string): Promise<Value | null>;
  readEntries<Value>(keyPrefix: string): Promise<[key: string, value: Value][]>;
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

function createStorage(scope: string, codec: TextCodec): KeyValueStorage {
  const namespace = `cemre/v${FORMAT_VERSION}/${scope}/`;

  function listKeys(keyPrefix: string): Promise<string[]> {
    return runOperation("read", async () =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(namespace + keyPrefix))
        .map((key) => key.slice(namespace.length)),
    );
  }

  function readKeys<Value>(keys: string[]): Promise<[string, Value][]> {
    return runOperation("read", async () => {
      if (keys.length === 0) return [];
      const pairs = await AsyncStorage.multiGet(keys.map((key) => namespace + key));
      return Promise.all(
        pairs
          .filter((pair): pair is [string, string] => typeof pair[1] === "string")
          .map(async ([key, storedText]): Promise<[string, Value]> => [
            key.slice(namespace.length),
            JSON.parse(await codec.decode(storedText)),
          ]),
      );
    });
  }

  function writeEntries(entries: [string, unknown][]): Promise<void> {
    return runOperation("write", async () => {
      if (entries.length === 0) return;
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
    readValue: async <Value>(key: string) => (await readKeys<Value>([key]))[0]?.[1] ?? null,
    readEntries: async (keyPrefix) => readKeys(await listKeys(keyPrefix)),
    writeValue: (key, value) => writeEntries([[key, value]]),
    removeKeys: (keys) =>
      runOperation("write", async () => {
        if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => namespace + key));
      }),
  };
}

/** Unencrypted: settings and public content. */
export const deviceStorage = createStorage("device", PLAIN_CODEC);

const userStorages = new Map<string, KeyValueStorage>();

/** Returns the encrypted storage of one farmer. */
export function getUserStorage(userId: string): KeyValueStorage {
  const storage =
    userStorages.get(userId) ?? createStorage(`user/${userId}`, createEncryptingCodec(userId));
  userStorages.set(userId, storage);
  return storage;
}
