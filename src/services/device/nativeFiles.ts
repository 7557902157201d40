import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { FileAdapter } from "../../shared/device/deviceAdapters";

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const nativeFiles: FileAdapter = {
  async readFile(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : null;
  },
  async writeFile(path, content) {
    // A write that is interrupted must not leave a truncated file at `path`.
    const partialFile = new File(Paths.cache, randomUUID());
    partialFile.write(content);
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await partialFile.move(file, { overwrite: true });
  },
  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deleteFile(path) {
    deleteIfPresent(new File(Paths.document, path));
  },
  async deleteTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
  async createUploadPart({ uri, name, mimeType }) {
    // React Native's FormData streams a file from this descriptor; its type says Blob.
    return { uri, name, type: mimeType } as unknown as Blob;
  },
};
