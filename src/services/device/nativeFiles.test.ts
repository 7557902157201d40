import { File, Paths } from "expo-file-system";

import { nativeFiles } from "./nativeFiles";

const PATH = "photos/farmer/leaf.jpg";

afterEach(() => nativeFiles.deleteFile(PATH));

test("a temporary file in the cache directory is deleted", async () => {
  const file = new File(Paths.cache, "resized.jpg");
  file.write(new Uint8Array([1, 2]));

  await nativeFiles.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(false);
});

test("a file outside the cache directory is not deleted as temporary", async () => {
  await nativeFiles.writeFile(PATH, new Uint8Array([1]));

  await nativeFiles.deleteTemporaryFile(Paths.document.uri + PATH);

  expect(await nativeFiles.listFileNames("photos/farmer")).toEqual(["leaf.jpg"]);
});

test("a second write replaces the file and leaves no other", async () => {
  await nativeFiles.writeFile(PATH, new Uint8Array([1, 2]));

  await nativeFiles.writeFile(PATH, new Uint8Array([3]));

  expect([...(await nativeFiles.readFile(PATH))!]).toEqual([3]);
  expect(await nativeFiles.listFileNames("photos/farmer")).toEqual(["leaf.jpg"]);
});

test("a write that fails midway leaves no file", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (this: File) {
    this.create();
    throw new Error("ENOSPC");
  });

  await expect(nativeFiles.writeFile(PATH, new Uint8Array([1]))).rejects.toThrow("ENOSPC");

  expect(await nativeFiles.listFileNames("photos/farmer")).toEqual([]);
});

test("a deleted file reads as null, and deleting it again succeeds", async () => {
  await nativeFiles.writeFile(PATH, new Uint8Array([1]));

  await nativeFiles.deleteFile(PATH);
  await nativeFiles.deleteFile(PATH);

  expect(await nativeFiles.readFile(PATH)).toBeNull();
});
