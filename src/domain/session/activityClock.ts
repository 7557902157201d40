import { writeLastActivityTime } from "../../services/storage/sessionStorage";
import { logWarning } from "../../shared/utils/logger";

const IDLE_TIMEOUT_MS = 15 * 60_000;
const STORE_INTERVAL_MS = 10_000;
// Network time corrections move the clock back by less than this.
const CLOCK_REWIND_TOLERANCE_MS = 30_000;

let lastActivityTime = 0;
let lastStoredTime = 0;

export function setLastActivityTime(time: number): void {
  lastActivityTime = time;
  if (Math.abs(time - lastStoredTime) < STORE_INTERVAL_MS) return;
  lastStoredTime = time;
  writeLastActivityTime(time).catch((error: unknown) => logWarning("activity_write_failed", error));
}

/** True after 15 idle minutes, and when the clock was set back, which could hide them. */
export function hasIdleTimeoutElapsed(): boolean {
  const idleMs = Date.now() - lastActivityTime;
  return idleMs >= IDLE_TIMEOUT_MS || idleMs < -CLOCK_REWIND_TOLERANCE_MS;
}
