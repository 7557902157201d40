import { focusManager, onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

import { createSyncTransport } from "../../services/sync/syncTransport";
import { i18n } from "../../shared/i18n/i18n";
import { ApiError } from "../../shared/utils/ApiError";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";
import { showToast } from "../../shared/utils/toast";
import { invalidateTopics } from "../cache/queryClient";
import { deleteUnreferencedPhotos } from "../notes/photoCleanup";
import { getRecordStore } from "./activeRecords";
import { synchronizeRecords, type Acknowledgement } from "./synchronizeRecords";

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

function computeRetryDelayMs(error: unknown, failureCount: number): number {
  const retryAfterSeconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return Math.max(backoffMs, retryAfterSeconds * 1000);
}

function reportAcknowledgements(acknowledgements: Acknowledgement[]): void {
  if (acknowledgements.some(({ kind }) => kind === "field")) {
    void invalidateTopics(["home", "imagery", "weather"]);
  }
  const count = acknowledgements.filter(({ isSuperseded }) => isSuperseded).length;
  if (count > 0) showToast("error", i18n.t("sync.supersededToast", { count }));
}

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
    const acknowledgements: Acknowledgement[] = [];
    let error: unknown = null;
    try {
      await synchronizeRecords({
        ...context,
        onAcknowledge: (acknowledgement) => acknowledgements.push(acknowledgement),
      });
    } catch (runError) {
      error = runError;
    }
    if (signal.aborted) return;
    reportAcknowledgements(acknowledgements);
    timer = setTimeout(requestRun, error ? computeRetryDelayMs(error, failureCount) : MAX_DELAY_MS);
    failureCount = error ? failureCount + 1 : 0;
    useSyncRunStore.setState({ isRunning: false, error });
    void deleteUnreferencedPhotos(userId, context.store);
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
