import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";
import { readPhotoUri } from "./photoFiles";

async function uploadMissingPhotos(userId: string, noteId: string, signal: AbortSignal) {
  const { files } = getDeviceAdapters();
  const path = { note_id: noteId };
  const photoIds = await requestApi("get", "/notes/{note_id}/missing-photos", { path, signal });
  for (const photoId of photoIds) {
    const uri = await readPhotoUri(userId, photoId);
    // A photo without a local file was taken on another phone, which uploads it.
    if (!uri) continue;
    const body = new FormData();
    const file = { uri, name: "photo.jpg", mimeType: "image/jpeg" };
    body.append("file", await files.createUploadPart(file));
    await requestApi("put", "/notes/{note_id}/photos/{photo_id}", {
      path: { ...path, photo_id: photoId },
      body,
      signal,
    });
  }
}

/**
 * Sends a note and then the files that the server lacks, so the note stays pending until both have
 * arrived. The files are those of the winning version, which may be another phone's later edit.
 */
export async function uploadNote(
  userId: string,
  note: Schemas["NoteRead"],
  signal: AbortSignal,
): Promise<Schemas["NoteRead"] | Schemas["Tombstone"]> {
  const path = { note_id: note.id };
  const winner = await requestApi("put", "/notes/{note_id}", { path, body: note, signal });
  if ("photos" in winner && winner.photos.length > 0) {
    await uploadMissingPhotos(userId, note.id, signal);
  }
  return winner;
}
