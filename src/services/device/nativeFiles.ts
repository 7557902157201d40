import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { FileAdapter } from "../../shared/device/deviceAdapters";

function prepareFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFiles: FileAdapter = {
  async importFile(sourceUri, path) {
    await new File(sourceUri).move(prepareFile(path), { overwrite: true });
  },
  async writeFile(path, content) {
    // A write that is interrupted must not leave a truncated file at `path`.
    const partialFile = new File(Paths.cache, randomUUID());
    partialFile.write(content);
    await partialFile.move(prepareFile(path), { overwrite: true });
  },
  async findFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  async createUploadPart({ uri, name, mimeType }) {
    // React Native's FormData streams a file from this descriptor; its type says Blob.
    return { uri, name, type: mimeType } as unknown as Blob;
  },
};
