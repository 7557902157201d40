import { getDocumentAsync } from "expo-document-picker";

import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

const MAX_FILE_BYTES = 5 * 1024 * 1024;

export type ImportedShape = Schemas["ImportedShape"];

export class FileTooLargeError extends Error {
  override name = "FileTooLargeError";
}

/** Resolves to URIs, and to none on cancellation. An oversized file is refused before upload. */
export async function pickBoundaryFiles(): Promise<string[]> {
  // Every type is offered: phones know no media type for GeoJSON, and often none for KML.
  const files = (await getDocumentAsync({ multiple: true })).assets ?? [];
  for (const { size = 0 } of files) {
    if (size > MAX_FILE_BYTES)
      throw new FileTooLargeError(`size=${size}, maximum ${MAX_FILE_BYTES}`);
  }
  return files.map(({ uri }) => uri);
}

export async function fetchImportedShapes(uri: string): Promise<ImportedShape[]> {
  // The server recognises the format by content, so the file's own name is not sent.
  const part = { uri, name: "boundaries", mimeType: "application/octet-stream" };
  const body = new FormData();
  body.append("file", await getDeviceAdapters().files.createUploadPart(part));
  return requestApi("post", "/field-imports", { body });
}
