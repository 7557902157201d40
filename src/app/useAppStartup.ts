import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { restoreSession } from "../domain/session/sessionLifecycle";
import { loadSettings } from "../domain/settings/settingsStore";
import { ICON_FONTS } from "../shared/components/Icon";
import { registerDeviceAdapters, type DeviceAdapters } from "../shared/device/deviceAdapters";
import { logWarning } from "../shared/utils/logger";

void SplashScreen.preventAutoHideAsync();

function loadFonts(): Promise<void> {
  return loadAsync({ Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...ICON_FONTS }).catch(
    (error: unknown) => logWarning("font_load_failed", error),
  );
}

/** Loads fonts, settings and the stored session behind the splash screen. It needs no network. */
export function useAppStartup(deviceAdapters: DeviceAdapters): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    registerDeviceAdapters(deviceAdapters);
    void Promise.all([loadFonts(), loadSettings().then(restoreSession)]).then(() =>
      setIsReady(true),
    );
  }, [deviceAdapters]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
