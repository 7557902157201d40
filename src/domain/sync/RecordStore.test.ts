import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "node:crypto";

import { buildProduct } from "../../../test/builders/records";
import { corruptStoredValue, failStorageMethod, repairStorage } from "../../../test/storageFaults";
import { getUserStorage } from "../../services/storage/storage";
import type { ChangePage } from "../../services/sync/records";
import { RecordStore } from "./RecordStore";
import { getVisibleData } from "./syncEntry";

const wheat = buildProduct({ name: "Buğday" });
const barley = buildProduct({ name: "Arpa" });
const page: ChangePage = {
  versions: [{ kind: "product", id: wheat.id, updatedAt: 1, data: { ...wheat, name: "Yulaf" } }],
  nextCursor: "7",
  hasMore: false,
  serverTime: 2,
};

let userId: string;

function createStore() {
  return new RecordStore({
    storage: getUserStorage(userId),
    getDeviceTime: Date.now,
    onChange() {},
  });
}

async function loadStore() {
  const store = createStore();
  await store.loadEntries();
  return store;
}

function listRecords(store: RecordStore) {
  return store.listEntries().map(getVisibleData);
}

beforeEach(async () => {
  userId = randomUUID();
  await createStore().saveRecords("product", [wheat]);
});

test("a save into full storage rejects and changes nothing", async () => {
  const store = await loadStore();
  failStorageMethod("multiSet");

  await expect(store.saveRecords("product", [barley])).rejects.toMatchObject({
    operation: "write",
  });

  expect(listRecords(store)).toEqual([wheat]);
  expect(listRecords(await loadStore())).toEqual([wheat]);
});

test.each(["getAllKeys", "multiGet"] as const)(
  "nothing is overwritten while %s fails",
  async (methodName) => {
    const store = createStore();
    failStorageMethod(methodName);

    await expect(store.deleteRecords("product", [wheat.id])).rejects.toMatchObject({
      operation: "read",
    });

    repairStorage();
    await store.loadEntries();
    expect(listRecords(store)).toEqual([wheat]);
  },
);

test("a save writes one key however many records are stored", async () => {
  const store = await loadStore();

  await store.saveRecords("product", [barley]);

  expect(AsyncStorage.multiSet).toHaveBeenLastCalledWith([
    [`cemre/v1/user/${userId}/record/${barley.id}`, expect.any(String)],
  ]);
});

test("a pulled version does not replace a pending write", async () => {
  const store = await loadStore();

  await store.applyChangePage("", page);

  expect(listRecords(store)).toEqual([wheat]);
});

test("an unreadable checkpoint restarts the pull and keeps the records", async () => {
  await (await loadStore()).applyChangePage("", page);
  await corruptStoredValue("syncCheckpoint");

  const store = await loadStore();

  expect(store.checkpoint.cursor).toBe("");
  expect(listRecords(store)).toEqual([wheat]);
});

describe("one unreadable entry", () => {
  test("is counted while the others load", async () => {
    await createStore().saveRecords("product", [barley]);
    await corruptStoredValue(wheat.id);

    const store = await loadStore();

    expect(listRecords(store)).toEqual([barley]);
    expect(store.countUnreadableEntries()).toBe(1);
  });

  test("is not overwritten by a pull", async () => {
    const key = await corruptStoredValue(wheat.id);
    const corruptText = await AsyncStorage.getItem(key);

    await (await loadStore()).applyChangePage("", page);

    expect(await AsyncStorage.getItem(key)).toBe(corruptText);
  });

  test("resets the cursor when discarded, even during a pull", async () => {
    await corruptStoredValue(wheat.id);
    const store = await loadStore();
    await store.applyChangePage("", page);

    await store.discardUnreadableEntries();
    await store.applyChangePage("7", { ...page, versions: [] });

    expect((await loadStore()).checkpoint.cursor).toBe("");
  });
});
