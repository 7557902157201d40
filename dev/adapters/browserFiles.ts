import type { FileAdapter } from "../../src/shared/device/deviceAdapters";

const openFileCache = () => caches.open("documents");

/** Keeps files in Cache Storage, which survives a reload as the document directory does. */
export const browserFiles: FileAdapter = {
  async readFile(path) {
    const response = await (await openFileCache()).match(`/${path}`);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },
  async writeFile(path, content) {
    await (await openFileCache()).put(`/${path}`, new Response(content.slice()));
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
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  createUploadPart: async ({ uri, name, mimeType }) =>
    new File([await (await fetch(uri)).blob()], name, { type: mimeType }),
};
