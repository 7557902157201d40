import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore, type PropsWithChildren } from "react";

import { subscribeToChanges } from "../../domain/live/subscribeToChanges";
import { useAdvicePrefetch } from "../../domain/prefetch/useAdvicePrefetch";
import { useSessionStore } from "../../domain/session/sessionStore";
import { useIsOnline } from "../../shared/hooks/useIsOnline";

/** Holds the WebSocket while the app is in the foreground and online, anew for each session. */
export function LiveUpdatesProvider({ children }: PropsWithChildren) {
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const signedInUserId = useSessionStore(({ status, profile }) =>
    status === "signedIn" ? profile.id : null,
  );

  useEffect(() => {
    if (isOnline && isInForeground) return subscribeToChanges();
  }, [isOnline, isInForeground, signedInUserId]);

  useAdvicePrefetch(isOnline && isInForeground ? signedInUserId : null);

  return children;
}
