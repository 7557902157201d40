import type { FileAdapter } from "../../src/shared/device/deviceAdapters";

const openFileCache = () => caches.open("documents");

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openFileCache()).put(`/${path}`, new Response(blob));
}

/** Keeps files in Cache Storage, which survives a reload as the document directory does. */
export const browserFiles: FileAdapter = {
  importFile: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),
  writeFile: (path, content) => writeBlob(path, new Blob([content.slice()])),
  async findFileUri(path) {
    const response = await (await openFileCache()).match(`/${path}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async listFileNames(path) {
    const prefix = `/${path}/`;
    return (await (await openFileCache()).keys())
      .map((request) => new URL(request.url).pathname)
      .filter((pathname) => pathname.startsWith(prefix))
      .map((pathname) => pathname.slice(prefix.length));
  },
  async deleteFile(path) {
    await (await openFileCache()).delete(`/${path}`);
  },
  createUploadPart: async ({ uri, name, mimeType }) =>
    new File([await readBlob(uri)], name, { type: mimeType }),
};
