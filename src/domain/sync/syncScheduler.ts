import { focusManager, onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

import { getRecordStore } from "./activeRecords";
import { synchronizeRecords } from "./synchronizeRecords";
import { createSyncTransport } from "../../services/sync/syncTransport";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";
import { invalidateTopics } from "../cache/queryClient";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

interface SyncRunState {
  isRunning: boolean;
  /** Why the last run failed; null after a success. */
  error: unknown;
}

export const useSyncRunStore = create<SyncRunState>(() => ({ isRunning: false, error: null }));

const runExclusively = createSerialQueue();
let scheduler: { requestRun: () => void; stopRuns: () => void } | null = null;

/** Syncs now, on reconnection, on resume and periodically, and backs off after a failure. */
export function startSync(userId: string): void {
  const abortController = new AbortController();
  const { signal } = abortController;
  const context = { store: getRecordStore(), transport: createSyncTransport(userId), signal };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunQueued = false;
  let failureCount = 0;

  async function runSync() {
    isRunQueued = false;
    clearTimeout(timer);
    if (signal.aborted) return;
    useSyncRunStore.setState({ isRunning: true });
    let error: unknown = null;
    try {
      const uploadedKinds = await synchronizeRecords(context);
      if (uploadedKinds.includes("field")) void invalidateTopics(["home", "imagery", "weather"]);
    } catch (runError) {
      error = runError;
    }
    if (signal.aborted) return;
    const delayMs = error ? FIRST_RETRY_DELAY_MS * 2 ** failureCount : MAX_DELAY_MS;
    failureCount = error ? failureCount + 1 : 0;
    timer = setTimeout(requestRun, Math.min(delayMs, MAX_DELAY_MS));
    useSyncRunStore.setState({ isRunning: false, error });
  }

  function requestRun() {
    if (isRunQueued) return;
    isRunQueued = true;
    void runExclusively(runSync);
  }

  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => isOnline && requestRun());
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && requestRun());
  scheduler = {
    requestRun,
    stopRuns() {
      abortController.abort();
      clearTimeout(timer);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    },
  };
  useSyncRunStore.setState({ isRunning: true });
  requestRun();
}

/** Aborts the requests in flight, so that nothing is sent under the next session's token. */
export function stopSync(): void {
  scheduler?.stopRuns();
  scheduler = null;
  useSyncRunStore.setState({ isRunning: false, error: null });
}

/** Does nothing without a server session. */
export function requestSync(): void {
  scheduler?.requestRun();
}
