import { QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { queryClient } from "../../domain/cache/queryClient";
import { useSettingsStore } from "../../domain/settings/settingsStore";
import { ToastHost } from "../../shared/components/ToastHost";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { ThemeProvider } from "../../shared/styles/ThemeProvider";
import { ConnectivityProvider } from "./ConnectivityProvider";
import { IdleTimeoutProvider } from "./IdleTimeoutProvider";
import { LiveUpdatesProvider } from "./LiveUpdatesProvider";

export function AppProviders({ children }: PropsWithChildren) {
  const { SafeAreaProvider } = getDeviceAdapters();
  const themeSetting = useSettingsStore((settings) => settings.theme);

  return (
    <GestureHandlerRootView>
      <ThemeProvider setting={themeSetting}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <QueryClientProvider client={queryClient}>
              <ConnectivityProvider>
                <IdleTimeoutProvider>
                  <LiveUpdatesProvider>{children}</LiveUpdatesProvider>
                  <ToastHost />
                </IdleTimeoutProvider>
              </ConnectivityProvider>
            </QueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
