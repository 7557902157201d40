import type { QueryState } from "@tanstack/react-query";

const FAST_POLL_INTERVAL_MS = 2000;
const FAST_POLL_COUNT = 15;
const SLOW_POLL_INTERVAL_MS = 15_000;

/** Returns the `refetchInterval` of a query whose result the server is still computing. */
export function getPollInterval({ dataUpdateCount, error }: QueryState): number {
  return error || dataUpdateCount >= FAST_POLL_COUNT
    ? SLOW_POLL_INTERVAL_MS
    : FAST_POLL_INTERVAL_MS;
}
