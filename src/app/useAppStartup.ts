import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { restoreSession } from "../domain/session/sessionLifecycle";
import { loadSettings } from "../domain/settings/settingsStore";
import { ICON_FONTS } from "../shared/components/Icon";
import { registerDeviceAdapters, type DeviceAdapters } from "../shared/device/deviceAdapters";
import { fontFamilies } from "../shared/styles/tokens";
import { logWarning } from "../shared/utils/logger";

const TEXT_FONTS = {
  [fontFamilies.medium]: require("../../assets/generated/Inter_500Medium.ttf"),
  [fontFamilies.semibold]: require("../../assets/generated/Inter_600SemiBold.ttf"),
  [fontFamilies.bold]: require("../../assets/generated/Inter_700Bold.ttf"),
};

void SplashScreen.preventAutoHideAsync();

function loadFonts(): Promise<void> {
  return loadAsync({ ...TEXT_FONTS, ...ICON_FONTS }).catch((error: unknown) =>
    logWarning("font_load_failed", error),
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
