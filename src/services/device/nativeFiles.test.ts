import { File, Paths } from "expo-file-system";

import { nativeFiles } from "./nativeFiles";

const PATH = "photos/farmer/leaf.jpg";

async function readBytes(path: string) {
  return [...(await new File((await nativeFiles.findFileUri(path))!).bytes())];
}

afterEach(() => nativeFiles.deleteFile(PATH));

test("an imported file moves from the cache to the document directory", async () => {
  const source = new File(Paths.cache, "resized.jpg");
  source.write(new Uint8Array([1, 2]));

  await nativeFiles.importFile(source.uri, PATH);

  expect(await nativeFiles.findFileUri(PATH)).toBe(Paths.document.uri + PATH);
  expect(await readBytes(PATH)).toEqual([1, 2]);
  expect(source.exists).toBe(false);
});

test("a second write replaces the file and leaves no other", async () => {
  await nativeFiles.writeFile(PATH, new Uint8Array([1, 2]));

  await nativeFiles.writeFile(PATH, new Uint8Array([3]));

  expect(await readBytes(PATH)).toEqual([3]);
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

test("a deleted file has no URI, and deleting it again succeeds", async () => {
  await nativeFiles.writeFile(PATH, new Uint8Array([1]));

  await nativeFiles.deleteFile(PATH);
  await nativeFiles.deleteFile(PATH);

  expect(await nativeFiles.findFileUri(PATH)).toBeNull();
});
