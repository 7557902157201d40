import { AppState } from "react-native";

import { reportActivity } from "../../services/auth/authApi";
import { logWarning } from "../../shared/utils/logger";
import { subscribeToUserActivity } from "../../shared/utils/userActivity";
import { hasIdleTimeoutElapsed, setLastActivityTime } from "./activityClock";
import { expireSession } from "./sessionLifecycle";
import { useSessionStore } from "./sessionStore";

const CHECK_INTERVAL_MS = 5000;
const REPORT_INTERVAL_MS = 60_000;

function expireIdleSession(): void {
  if (hasIdleTimeoutElapsed()) expireSession();
}

/** Expires an idle session and reports activity to the server. Returns a function that stops it. */
export function watchIdleTimeout(): () => void {
  let lastReportTime = 0;

  function handleUserActivity() {
    expireIdleSession();
    const now = Date.now();
    setLastActivityTime(now);
    const isReportDue = Math.abs(now - lastReportTime) >= REPORT_INTERVAL_MS;
    if (useSessionStore.getState().status !== "signedIn" || !isReportDue) return;
    lastReportTime = now;
    reportActivity().catch((error: unknown) => logWarning("activity_report_failed", error));
  }

  const timer = setInterval(expireIdleSession, CHECK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener("change", expireIdleSession);
  const unsubscribeFromActivity = subscribeToUserActivity(handleUserActivity);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    unsubscribeFromActivity();
  };
}
