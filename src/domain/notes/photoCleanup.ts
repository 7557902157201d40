import { deletePhotoFile, listStoredPhotoIds } from "../../services/notes/photoFiles";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";
import { logWarning } from "../../shared/utils/logger";
import { readStoredDrafts, useDraftStore } from "../drafts/draftStore";
import type { RecordStore } from "../sync/RecordStore";

type VersionName = "pendingWrite" | "supersededWrite" | "serverVersion";

/** Keeps a cleanup from running between the import of a photo and its addition to a draft. */
export const runPhotoTask = createSerialQueue();

/** Returns those of `photoIds` that are in the `photos` of no record or draft in `referrers`. */
function excludeReferencedIds(photoIds: string[], referrers: unknown[]): string[] {
  const referencedIds = new Set(
    referrers.flatMap((referrer) => (referrer as { photos?: string[] } | null)?.photos ?? []),
  );
  return photoIds.filter((photoId) => !referencedIds.has(photoId));
}

async function findDeletableIds(userId: string, store: RecordStore, keptVersions: VersionName[]) {
  const listKeptRecords = () =>
    store.listEntries().flatMap((entry) => keptVersions.map((name) => entry[name]?.data));

  await store.loadEntries();
  const candidateIds = excludeReferencedIds(await listStoredPhotoIds(userId), listKeptRecords());
  if (candidateIds.length === 0) return [];

  const drafts = await readStoredDrafts(userId);
  if (drafts.unreadableKeys.length > 0 || store.countUnreadableEntries() > 0) return [];
  return excludeReferencedIds(candidateIds, [
    ...drafts.entries.map(([, draft]) => draft),
    // A draft is only in memory while storage is full, and may have been saved during the read.
    ...Object.values(useDraftStore.getState()),
    ...listKeptRecords(),
  ]);
}

function deletePhotos(userId: string, store: RecordStore, keptVersions: VersionName[]) {
  return runPhotoTask(async () => {
    for (const photoId of await findDeletableIds(userId, store, keptVersions)) {
      await deletePhotoFile(userId, photoId);
    }
  }).catch((error: unknown) => logWarning("photo_cleanup_failed", error));
}

/** Deletes the files that no note and no draft refers to, provided that all could be read. */
export function deleteUnreferencedPhotos(userId: string, store: RecordStore): Promise<void> {
  return deletePhotos(userId, store, ["pendingWrite", "supersededWrite", "serverVersion"]);
}

/** Also deletes the files of synced notes, which can be downloaded again. */
export function deleteSyncedPhotos(userId: string, store: RecordStore): Promise<void> {
  return deletePhotos(userId, store, ["pendingWrite", "supersededWrite"]);
}
