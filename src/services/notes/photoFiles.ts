import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { logWarning } from "../../shared/utils/logger";
import { StorageError } from "../../shared/utils/StorageError";
import { downloadFile } from "../api/apiClient";
import { loadUserCodec } from "../storage/encryption";

function getPhotoDirectory(userId: string): string {
  return `note-photos/${userId}`;
}

function getPhotoPath(userId: string, photoId: string): string {
  return `${getPhotoDirectory(userId)}/${photoId}`;
}

/** Returns a data URI, or null when this phone has no file that the farmer's key decrypts. */
export async function readPhotoUri(userId: string, photoId: string): Promise<string | null> {
  const storedBytes = await getDeviceAdapters().files.readFile(getPhotoPath(userId, photoId));
  if (!storedBytes) return null;
  const codec = await loadUserCodec(userId);
  try {
    return `data:image/jpeg;base64,${await codec.decryptToBase64(storedBytes)}`;
  } catch (error) {
    // An iOS backup restores the files but not their key.
    logWarning("photo_decryption_failed", error);
    return null;
  }
}

export async function writePhoto(userId: string, photoId: string, jpeg: Uint8Array): Promise<void> {
  try {
    const storedBytes = await (await loadUserCodec(userId)).encryptBytes(jpeg);
    await getDeviceAdapters().files.writeFile(getPhotoPath(userId, photoId), storedBytes);
  } catch (error) {
    throw new StorageError("write", error);
  }
}

/** Returns the photo as a data URI, after downloading it if this phone does not have it. */
export async function loadPhotoUri(
  userId: string,
  { noteId, photoId }: { noteId: string; photoId: string },
  signal: AbortSignal,
): Promise<string | null> {
  const localUri = await readPhotoUri(userId, photoId);
  if (localUri) return localUri;
  const path = { note_id: noteId, photo_id: photoId };
  const jpeg = await downloadFile("/notes/{note_id}/photos/{photo_id}", { path, signal });
  await writePhoto(userId, photoId, jpeg);
  return readPhotoUri(userId, photoId);
}

export function listStoredPhotoIds(userId: string): Promise<string[]> {
  return getDeviceAdapters().files.listFileNames(getPhotoDirectory(userId));
}

export function deletePhotoFile(userId: string, photoId: string): Promise<void> {
  return getDeviceAdapters().files.deleteFile(getPhotoPath(userId, photoId));
}
