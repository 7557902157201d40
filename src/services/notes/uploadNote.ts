import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

export function uploadNote(
  _userId: string,
  note: Schemas["NoteRead"],
  signal: AbortSignal,
): Promise<Schemas["NoteRead"] | Schemas["Tombstone"]> {
  return requestApi("put", "/notes/{note_id}", { path: { note_id: note.id }, body: note, signal });
}
