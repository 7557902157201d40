import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { nativeSharing } from "./nativeSharing";

jest.mock("expo-print", () => ({}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function shareExport(): Promise<File> {
  const content = new TextEncoder().encode("Tarih;Tutar");
  await nativeSharing.shareFile({ name: "butce.csv", mimeType: "text/csv", content });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test("the share sheet receives a file with the given name and content", async () => {
  const file = await shareExport();

  expect([file.name, await file.text()]).toEqual(["butce.csv", "Tarih;Tutar"]);
});

test("deleting the shared files removes the last one", async () => {
  const file = await shareExport();

  await nativeSharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
