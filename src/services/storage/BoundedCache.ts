import { createSerialQueue } from "../../shared/utils/createSerialQueue";
import type { KeyValueStorage } from "./storage";

const KEY_PREFIX = "cache/";
const INDEX_KEY = "cacheIndex";
const MAX_TOTAL_LENGTH = 6_000_000;
// Android cannot read back an AsyncStorage value above about 2 MB.
const MAX_ENTRY_LENGTH = 600_000;

type CacheIndex = { key: string; length: number }[];

/** Evictable text. Beyond `maxTotalLength` characters, the entries written longest ago go first. */
export class BoundedCache {
  private readonly runExclusively = createSerialQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly maxTotalLength = MAX_TOTAL_LENGTH,
  ) {}

  readEntry(key: string): Promise<string | null> {
    return this.storage.readValue(KEY_PREFIX + key);
  }

  writeEntry(key: string, text: string): Promise<void> {
    if (text.length > MAX_ENTRY_LENGTH) return this.removeEntry(key);

    return this.runExclusively(async () => {
      const storedIndex = await this.readIndex();
      const newestFirst = [
        { key, length: text.length },
        ...storedIndex.filter((entry) => entry.key !== key),
      ];
      let totalLength = 0;
      const index = newestFirst.filter(
        (entry) => (totalLength += entry.length) <= this.maxTotalLength,
      );
      const evictedEntries = newestFirst.slice(index.length);
      await this.storage.removeKeys(evictedEntries.map((entry) => KEY_PREFIX + entry.key));
      await this.storage.writeEntries([
        [INDEX_KEY, index],
        [KEY_PREFIX + key, text],
      ]);
    });
  }

  removeEntry(key: string): Promise<void> {
    return this.runExclusively(() => this.storage.removeKeys([KEY_PREFIX + key]));
  }

  removeAllEntries(): Promise<void> {
    return this.runExclusively(() => this.removeAllKeys());
  }

  /** Entries that an unreadable index lists could never be evicted, so they are removed. */
  private async readIndex(): Promise<CacheIndex> {
    try {
      return (await this.storage.readValue<CacheIndex>(INDEX_KEY)) ?? [];
    } catch {
      await this.removeAllKeys();
      return [];
    }
  }

  private async removeAllKeys(): Promise<void> {
    await this.storage.removeKeys([INDEX_KEY, ...(await this.storage.listKeys(KEY_PREFIX))]);
  }
}
