import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { deliverAlerts } from "./src/domain/alerts/alertDelivery";
import { loadSettings } from "./src/domain/settings/settingsStore";
import { nativeAdapters } from "./src/services/device/nativeAdapters";
import { defineNotificationHandlers } from "./src/services/device/nativeNotifications";
import { registerDeviceAdapters } from "./src/shared/device/deviceAdapters";

defineNotificationHandlers(async () => {
  registerDeviceAdapters(nativeAdapters);
  await loadSettings();
  await deliverAlerts();
});

registerRootComponent(() => createElement(App, { deviceAdapters: nativeAdapters }));
