import AsyncStorage from "@react-native-async-storage/async-storage";

import { BoundedCache } from "./BoundedCache";
import { deviceStorage } from "./storage";

test("evicts the entry that was written longest ago", async () => {
  const cache = new BoundedCache(deviceStorage, 10);
  for (const key of ["a", "b", "a", "c"]) await cache.writeEntry(key, "12345");

  const texts = await Promise.all(["a", "b", "c"].map((key) => cache.readEntry(key)));

  expect(texts).toEqual(["12345", null, "12345"]);
});

test("an entry too large for Android replaces its older text with nothing", async () => {
  const cache = new BoundedCache(deviceStorage);
  await cache.writeEntry("a", "old");

  await cache.writeEntry("a", "x".repeat(600_001));

  expect(await cache.readEntry("a")).toBeNull();
});

test("removing all entries keeps the other values of the storage", async () => {
  const cache = new BoundedCache(deviceStorage);
  await cache.writeEntry("a", "cached");
  await deviceStorage.writeValue("record/1", "unsent");

  await cache.removeAllEntries();

  expect(await deviceStorage.listKeys("")).toEqual(["record/1"]);
});

test("an unreadable index does not stop later writes", async () => {
  const cache = new BoundedCache(deviceStorage);
  await AsyncStorage.setItem("cemre/v1/device/cacheIndex", "{");

  await cache.writeEntry("a", "cached");

  expect(await cache.readEntry("a")).toBe("cached");
});
