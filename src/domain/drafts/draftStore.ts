import { create } from "zustand";

import { getUserStorage } from "../../services/storage/storage";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";
import { logWarning } from "../../shared/utils/logger";

const KEY_PREFIX = "draft/";

/** The current farmer's unsaved form values, by draft key. */
export const useDraftStore = create<Record<string, object | undefined>>(() => ({}));

const runInOrder = createSerialQueue();

export function unloadDrafts(): void {
  useDraftStore.setState({}, true);
}

export async function loadDrafts(userId: string): Promise<void> {
  try {
    const entries = await runInOrder(() => getUserStorage(userId).readEntries<object>(KEY_PREFIX));
    const storedDrafts = Object.fromEntries(
      entries.map(([key, values]) => [key.slice(KEY_PREFIX.length), values]),
    );
    useDraftStore.setState((drafts) => ({ ...storedDrafts, ...drafts }));
  } catch (error) {
    logWarning("draft_read_failed", error);
  }
}

/** Stores a draft, or deletes it when `values` is undefined. */
export function setDraft(userId: string, draftKey: string, values: object | undefined): void {
  useDraftStore.setState({ [draftKey]: values });
  const storage = getUserStorage(userId);
  const key = KEY_PREFIX + draftKey;
  runInOrder(() => (values ? storage.writeValue(key, values) : storage.removeKeys([key]))).catch(
    (error: unknown) => logWarning("draft_write_failed", error),
  );
}
