import { useEffect } from "react";

import { useFields } from "../fields/useFields";
import { prefetchAdvice } from "./prefetchAdvice";

// The visible screen's requests go first, and consecutive field changes cause one run.
const START_DELAY_MS = 3000;
const REPEAT_DELAY_MS = 30 * 60_000;

/** Keeps the advice of every field cached for use offline. A null `userId` pauses it. */
export function useAdvicePrefetch(userId: string | null): void {
  const fields = useFields();

  useEffect(() => {
    const syncedFields = fields.filter(({ syncStatus }) => syncStatus === "synced");
    if (!userId || syncedFields.length === 0) return;
    const abortController = new AbortController();
    const context = { userId, signal: abortController.signal };
    let timer: ReturnType<typeof setTimeout>;

    function scheduleRun(delayMs: number) {
      if (context.signal.aborted) return;
      timer = setTimeout(async () => {
        const isComplete = await prefetchAdvice(context, syncedFields);
        scheduleRun(isComplete ? REPEAT_DELAY_MS : Math.min(2 * delayMs, REPEAT_DELAY_MS));
      }, delayMs);
    }

    scheduleRun(START_DELAY_MS);
    return () => {
      abortController.abort();
      clearTimeout(timer);
    };
  }, [userId, fields]);
}
