import { randomUUID } from "expo-crypto";

import { writePhoto } from "../../services/notes/photoFiles";
import {
  pickPhotos,
  resizePhoto,
  takePendingPhotos,
  type PhotoSource,
  type PickedPhoto,
} from "../../services/notes/photoPicker";
import { i18n } from "../../shared/i18n/i18n";
import { logWarning } from "../../shared/utils/logger";
import { showToast } from "../../shared/utils/toast";
import { setDraft, useDraftStore } from "../drafts/draftStore";
import { MAX_PHOTO_COUNT, type NoteFormValues } from "./noteRules";
import { runPhotoTask } from "./photoCleanup";

export type { PhotoSource };

// Holds the PhotoTarget while the picker is open, because Android may kill the app meanwhile.
const TARGET_DRAFT_KEY = "notePhotoTarget";

export interface PhotoTarget {
  draftKey: string;
  /** The note's photos while it has no draft. */
  savedPhotoIds: string[];
}

export type PhotoOutcome = "added" | "denied" | "limitExceeded";

function getPhotoIds({ draftKey, savedPhotoIds }: PhotoTarget): string[] {
  const draft: Partial<NoteFormValues> | undefined = useDraftStore.getState()[draftKey];
  return draft?.photos ?? savedPhotoIds;
}

/** Writes to the draft, not the form: the editor is unmounted if the session expired meanwhile. */
async function attachPhotos(
  userId: string,
  target: PhotoTarget,
  pickedPhotos: PickedPhoto[],
): Promise<PhotoOutcome> {
  for (const pickedPhoto of pickedPhotos) {
    // The picker of older Android versions ignores the selection limit.
    if (getPhotoIds(target).length >= MAX_PHOTO_COUNT) return "limitExceeded";
    const jpeg = await resizePhoto(pickedPhoto);
    await runPhotoTask(async () => {
      const photoId = randomUUID();
      await writePhoto(userId, photoId, jpeg);
      const draft = useDraftStore.getState()[target.draftKey];
      setDraft(userId, target.draftKey, { ...draft, photos: [...getPhotoIds(target), photoId] });
    });
  }
  return "added";
}

export async function addDraftPhotos(
  userId: string,
  target: PhotoTarget,
  source: PhotoSource,
): Promise<PhotoOutcome> {
  setDraft(userId, TARGET_DRAFT_KEY, target);
  try {
    const pickedPhotos = await pickPhotos(source, MAX_PHOTO_COUNT - getPhotoIds(target).length);
    return pickedPhotos === "denied" ? "denied" : await attachPhotos(userId, target, pickedPhotos);
  } finally {
    setDraft(userId, TARGET_DRAFT_KEY, undefined);
  }
}

/** Completes an `addDraftPhotos` during which the app was killed. The drafts must be loaded. */
export async function recoverInterruptedPhotos(userId: string): Promise<void> {
  const target = useDraftStore.getState()[TARGET_DRAFT_KEY] as PhotoTarget | undefined;
  if (!target) return;
  setDraft(userId, TARGET_DRAFT_KEY, undefined);
  try {
    const pickedPhotos = await takePendingPhotos();
    await attachPhotos(userId, target, pickedPhotos);
    if (pickedPhotos.length > 0) showToast("success", i18n.t("notes.photos.recovered"));
  } catch (error) {
    logWarning("photo_recovery_failed", error);
    showToast("error", i18n.t("notes.photos.failed"));
  }
}
