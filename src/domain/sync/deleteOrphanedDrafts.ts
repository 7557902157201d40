import { logWarning } from "../../shared/utils/logger";
import { readStoredDraftKeys, setDraft } from "../drafts/draftStore";
import type { RecordStore } from "./RecordStore";

// The key of a record's draft ends with its id, and that of a new note's with its field's id.
const RECORD_DRAFT_KEY_PATTERN = /^(?:field|note|note\/new|product|budgetEntry)\/([\da-f-]{36})$/;

/**
 * Deletes the drafts of deleted records, which also releases their photos.
 * Call it only when `store` has just been loaded: later, an open editor could still save one.
 */
export async function deleteOrphanedDrafts(userId: string, store: RecordStore): Promise<void> {
  try {
    const draftKeys = await readStoredDraftKeys(userId);
    if (store.countUnreadableEntries() > 0) return;
    for (const draftKey of draftKeys) {
      const recordId = RECORD_DRAFT_KEY_PATTERN.exec(draftKey)?.[1];
      if (recordId && !store.getEntry(recordId)) setDraft(userId, draftKey, undefined);
    }
  } catch (error) {
    logWarning("draft_cleanup_failed", error);
  }
}
