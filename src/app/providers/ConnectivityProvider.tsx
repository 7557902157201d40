import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, type PropsWithChildren } from "react";
import { AppState } from "react-native";

import { resolveApiUrl } from "../../services/api/apiClient";

/** Tells TanStack Query whether our server is reachable and whether the app is in the foreground. */
export function ConnectivityProvider({ children }: PropsWithChildren) {
  useEffect(() => {
    NetInfo.configure({
      reachabilityUrl: resolveApiUrl("/health/live"),
      reachabilityMethod: "GET",
      reachabilityTest: async (response) => response.status === 204,
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
    );
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state !== "background");
      // iOS does not deliver the network changes that happen in the background.
      if (state === "active") void NetInfo.refresh();
    });
    return () => subscription.remove();
  }, []);

  return children;
}
