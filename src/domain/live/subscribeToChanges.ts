import { openLiveSocket } from "../../services/live/openLiveSocket";
import { deliverAlerts } from "../alerts/alertDelivery";
import { invalidateTopics, queryClient, type QueryTopic } from "../cache/queryClient";
import { expireSession } from "../session/sessionLifecycle";
import { refreshProfile } from "../settings/profileUpdates";
import { requestSync } from "../sync/syncScheduler";

function handleTopic(topic: string): void {
  if (topic === "sync") return requestSync();
  if (topic === "alerts" || topic === "profile") void deliverAlerts();
  if (topic === "profile") refreshProfile();
  void invalidateTopics([topic as QueryTopic, "home"]);
}

/** Refreshes what the server reports as changed. Returns a function that unsubscribes. */
export function subscribeToChanges(): () => void {
  return openLiveSocket({
    onTopic: handleTopic,
    onSessionEnd: expireSession,
    onSubscribe({ isReconnection }) {
      void deliverAlerts();
      refreshProfile();
      if (!isReconnection) return;
      requestSync();
      void queryClient.invalidateQueries();
    },
  });
}
