import type { ClockReading, PendingWrite } from "./syncEntry";

/**
 * Returns the server time at which `write` was made, never the time of its upload. `laterClock`
 * must have been read after the edit.
 *
 * The edit lies between two readings, and the phone's clock may have been changed before or after
 * it, so the offset of each reading gives a candidate. The earliest one inside the interval is
 * used, or else the interval's start: a write that wrongly loses is reported and can be restored,
 * while one that wrongly wins erases another unnoticed.
 */
export function computeUpdatedAt(write: PendingWrite, laterClock: ClockReading): number {
  const earlierClock = write.clock ?? { serverTime: 0, offsetMs: laterClock.offsetMs };
  const candidateTimes = [earlierClock, laterClock]
    .map(({ offsetMs }) => write.deviceTime + offsetMs)
    .filter((time) => time >= earlierClock.serverTime && time <= laterClock.serverTime);
  // Before the first pull, the record is new and has no version to defeat.
  const fallbackTime = (write.clock ?? laterClock).serverTime;
  const editTime = candidateTimes.length > 0 ? Math.min(...candidateTimes) : fallbackTime;
  return Math.max(editTime, write.minUpdatedAt);
}
