import { logWarning } from "../../shared/utils/logger";
import { readStoredDraftKeys, setDraft } from "../drafts/draftStore";
import type { RecordStore } from "../sync/RecordStore";
import { getNoteDraftKey, NOTE_DRAFT_KEY_PREFIX } from "./noteRules";

/**
 * Deletes the drafts of deleted notes and of deleted fields' new notes, which releases their photos.
 * Call it only when `store` has just been loaded: later, an open editor could still save one.
 */
export async function deleteOrphanedNoteDrafts(userId: string, store: RecordStore): Promise<void> {
  try {
    const draftKeys = await readStoredDraftKeys(userId);
    if (store.countUnreadableEntries() > 0) return;
    const orphanedKeys = new Set(draftKeys.filter((key) => key.startsWith(NOTE_DRAFT_KEY_PREFIX)));
    for (const { kind, id } of store.listEntries()) {
      if (kind === "field") orphanedKeys.delete(getNoteDraftKey({ fieldId: id }));
      if (kind === "note") orphanedKeys.delete(getNoteDraftKey({ noteId: id }));
    }
    for (const key of orphanedKeys) setDraft(userId, key, undefined);
  } catch (error) {
    logWarning("draft_cleanup_failed", error);
  }
}
