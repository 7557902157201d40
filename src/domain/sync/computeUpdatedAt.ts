import type { PendingWrite } from "./syncEntry";

// Covers the latency in a clock reading. It is below the 5 minutes that the server tolerates.
const MEASUREMENT_TOLERANCE_MS = 60_000;

/**
 * Returns the server time at which `write` was made, never the time of its upload.
 *
 * The edit happened between the last contact before it and now. The phone's clock may have been
 * changed before or after the edit, so the offset measured then and the one measured now are both
 * tried against that interval. If neither fits, its start is used: a doubtful write should lose.
 */
export function computeUpdatedAt(write: PendingWrite, offsetMs: number, deviceNow: number): number {
  const earliestTime = write.clock.serverTime;
  const latestTime = deviceNow + offsetMs + MEASUREMENT_TOLERANCE_MS;
  const editTime = [write.deviceTime + write.clock.offsetMs, write.deviceTime + offsetMs].find(
    (time) => time >= earliestTime && time <= latestTime,
  );
  return Math.max(editTime ?? earliestTime, write.minUpdatedAt);
}
