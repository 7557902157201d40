import { create } from "zustand";

import { getUserStorage, type StoredEntries } from "../../services/storage/storage";
import { i18n } from "../../shared/i18n/i18n";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";
import { logWarning } from "../../shared/utils/logger";
import { showToast } from "../../shared/utils/toast";

const KEY_PREFIX = "draft/";

/** The current farmer's unsaved form values, by draft key. */
export const useDraftStore = create<Record<string, object | undefined>>(() => ({}));

const runInOrder = createSerialQueue();
let ownerId: string | null = null;
let hasLastWriteFailed = false;

export function unloadDrafts(): void {
  ownerId = null;
  hasLastWriteFailed = false;
  useDraftStore.setState({}, true);
}

/** Reads the stored drafts after every earlier write has ended. */
export function readStoredDrafts(userId: string): Promise<StoredEntries<object>> {
  return runInOrder(() => getUserStorage(userId).readEntries<object>(KEY_PREFIX));
}

export async function readStoredDraftKeys(userId: string): Promise<string[]> {
  const storageKeys = await runInOrder(() => getUserStorage(userId).listKeys(KEY_PREFIX));
  return storageKeys.map((key) => key.slice(KEY_PREFIX.length));
}

export async function loadDrafts(userId: string): Promise<void> {
  if (ownerId !== userId) unloadDrafts();
  ownerId = userId;
  try {
    const { entries } = await readStoredDrafts(userId);
    const storedDrafts = Object.fromEntries(
      entries.map(([key, values]) => [key.slice(KEY_PREFIX.length), values]),
    );
    if (ownerId === userId) useDraftStore.setState((drafts) => ({ ...storedDrafts, ...drafts }));
  } catch (error) {
    logWarning("draft_read_failed", error);
  }
}

async function writeDraft(userId: string, key: string, values: object | undefined): Promise<void> {
  const storage = getUserStorage(userId);
  try {
    await (values ? storage.writeValue(key, values) : storage.removeKeys([key]));
    hasLastWriteFailed = false;
  } catch (error) {
    logWarning("draft_write_failed", error);
    // Every keystroke is a write, so only the first of consecutive failures is shown.
    if (!hasLastWriteFailed) showToast("error", i18n.t("sync.draftNotStored"));
    hasLastWriteFailed = true;
  }
}

/** Stores a draft, or deletes it when `values` is undefined. A call after sign-out is ignored. */
export function setDraft(userId: string, draftKey: string, values: object | undefined): void {
  if (userId !== ownerId) return;
  useDraftStore.setState({ [draftKey]: values });
  void runInOrder(() => writeDraft(userId, KEY_PREFIX + draftKey, values));
}
