import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { StorageError } from "../../shared/utils/StorageError";
import { downloadFile } from "../api/apiClient";

const FILE_EXTENSION = ".jpg";

function getPhotoDirectory(userId: string): string {
  return `note-photos/${userId}`;
}

function getPhotoPath(userId: string, photoId: string): string {
  return `${getPhotoDirectory(userId)}/${photoId}${FILE_EXTENSION}`;
}

export function findPhotoUri(userId: string, photoId: string): Promise<string | null> {
  return getDeviceAdapters().files.findFileUri(getPhotoPath(userId, photoId));
}

/** Moves `sourceUri` out of the cache directory, which the system may clear. */
export async function importPhoto(
  userId: string,
  photoId: string,
  sourceUri: string,
): Promise<void> {
  try {
    await getDeviceAdapters().files.importFile(sourceUri, getPhotoPath(userId, photoId));
  } catch (error) {
    throw new StorageError("write", error);
  }
}

/** Returns the URI of the photo's local file, after downloading it if there is none. */
export async function loadPhotoUri(
  userId: string,
  { noteId, photoId }: { noteId: string; photoId: string },
  signal: AbortSignal,
): Promise<string | null> {
  const localUri = await findPhotoUri(userId, photoId);
  if (localUri) return localUri;
  const path = { note_id: noteId, photo_id: photoId };
  const content = await downloadFile("/notes/{note_id}/photos/{photo_id}", { path, signal });
  await getDeviceAdapters().files.writeFile(getPhotoPath(userId, photoId), content);
  return findPhotoUri(userId, photoId);
}

export async function listStoredPhotoIds(userId: string): Promise<string[]> {
  const fileNames = await getDeviceAdapters().files.listFileNames(getPhotoDirectory(userId));
  return fileNames
    .filter((name) => name.endsWith(FILE_EXTENSION))
    .map((name) => name.slice(0, -FILE_EXTENSION.length));
}

export function deletePhotoFile(userId: string, photoId: string): Promise<void> {
  return getDeviceAdapters().files.deleteFile(getPhotoPath(userId, photoId));
}
