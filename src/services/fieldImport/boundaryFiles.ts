import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";

import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { isRefusal, type ApiError } from "../../shared/utils/ApiError";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

const MAX_FILE_BYTES = 5 * 1024 * 1024;

export type ImportedShape = Schemas["ImportedShape"];

/** A picked file that cannot be imported. Without a `refusal`, it was too large to upload. */
export class BoundaryFileError extends Error {
  override name = "BoundaryFileError";

  constructor(
    readonly fileName: string,
    readonly refusal?: ApiError,
  ) {
    super(refusal?.message ?? `size exceeds ${MAX_FILE_BYTES} bytes`);
  }
}

/** Resolves to no file on cancellation. An oversized file is refused before any upload. */
export async function pickBoundaryFiles(): Promise<DocumentPickerAsset[]> {
  // Every type is offered: phones know no media type for GeoJSON, and often none for KML.
  const files = (await getDocumentAsync({ multiple: true })).assets ?? [];
  const oversizedFile = files.find(({ size = 0 }) => size > MAX_FILE_BYTES);
  if (oversizedFile) throw new BoundaryFileError(oversizedFile.name);
  return files;
}

export async function fetchImportedShapes({
  uri,
  name,
}: DocumentPickerAsset): Promise<ImportedShape[]> {
  // The server recognises the format by content, so the file's own name is not sent.
  const part = { uri, name: "boundaries", mimeType: "application/octet-stream" };
  const body = new FormData();
  body.append("file", await getDeviceAdapters().files.createUploadPart(part));
  try {
    return await requestApi("post", "/field-imports", { body });
  } catch (error) {
    throw isRefusal(error) ? new BoundaryFileError(name, error) : error;
  }
}
