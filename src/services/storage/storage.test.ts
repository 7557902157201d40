import AsyncStorage from "@react-native-async-storage/async-storage";
import { aesEncryptAsync, AESEncryptionKey } from "expo-crypto";
import { randomUUID } from "node:crypto";

import { corruptStoredValue } from "../../../test/storageFaults";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { getUserStorage } from "./storage";

let userId: string;

function getStorageKey(key: string, ownerId = userId) {
  return `cemre/v1/user/${ownerId}/${key}`;
}

/** Stores a value as an earlier process did, so that this one has not loaded the key yet. */
async function writeInEarlierProcess(key: string, value: unknown) {
  const encryptionKey = await AESEncryptionKey.generate();
  const secret = await encryptionKey.encoded("base64");
  await getDeviceAdapters().secureStore.setSecret(`storageKey.${userId}`, secret);
  const sealedData = await aesEncryptAsync(Buffer.from(JSON.stringify(value)), encryptionKey);
  await AsyncStorage.setItem(getStorageKey(key), await sealedData.combined("base64"));
}

beforeEach(() => {
  userId = randomUUID();
});

test("a value is not stored as plain text", async () => {
  await getUserStorage(userId).writeValue("note", "Yapraklarda pas");

  const storedText = (await AsyncStorage.getItem(getStorageKey("note")))!;

  expect(storedText + Buffer.from(storedText, "base64").toString()).not.toContain("Yapraklarda");
});

test("a value from an earlier process is read back", async () => {
  await writeInEarlierProcess("note", { text: "Çığ düştü 🌾" });

  expect(await getUserStorage(userId).readValue("note")).toEqual({ text: "Çığ düştü 🌾" });
});

test("one farmer's value cannot be decrypted with the key of another", async () => {
  const otherUserId = randomUUID();
  await getUserStorage(userId).writeValue("note", "pas");
  const storedText = (await AsyncStorage.getItem(getStorageKey("note")))!;

  await AsyncStorage.setItem(getStorageKey("note", otherUserId), storedText);

  expect(await getUserStorage(otherUserId).readEntries("")).toEqual({
    entries: [],
    unreadableKeys: ["note"],
  });
});

test("concurrent first writes create one key", async () => {
  const setSecret = jest.spyOn(getDeviceAdapters().secureStore, "setSecret");

  await Promise.all(["a", "b"].map((key) => getUserStorage(userId).writeValue(key, 1)));

  expect(setSecret).toHaveBeenCalledTimes(1);
});

test("a secure store failure fails the read and keeps the key", async () => {
  await writeInEarlierProcess("note", "pas");
  jest.spyOn(getDeviceAdapters().secureStore, "getSecret").mockRejectedValueOnce(new Error());

  await expect(getUserStorage(userId).readEntries("")).rejects.toMatchObject({ operation: "read" });

  expect(await getUserStorage(userId).readValue("note")).toBe("pas");
});

test("an undecodable value is an error, not null", async () => {
  await getUserStorage(userId).writeValue("note", "pas");
  await corruptStoredValue("note");

  await expect(getUserStorage(userId).readValue("note")).rejects.toMatchObject({
    operation: "read",
  });
});

test("entries beyond one batch are all read", async () => {
  const entries = Array.from({ length: 401 }, (_, index): [string, number] => [
    `item/${index}`,
    index,
  ]);
  await getUserStorage(userId).writeEntries(entries);

  const result = await getUserStorage(userId).readEntries("item/");

  expect(new Map(result.entries)).toEqual(new Map(entries));
});
