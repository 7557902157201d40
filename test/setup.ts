import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";

import { queryClient } from "../src/domain/cache/queryClient";
import { signOut } from "../src/domain/session/sessionLifecycle";
import { useSettingsStore } from "../src/domain/settings/settingsStore";
import { registerDeviceAdapters } from "../src/shared/device/deviceAdapters";
import { i18n } from "../src/shared/i18n/i18n";
import { hideToast } from "../src/shared/utils/toast";
import { createFakeAdapters } from "./fakeAdapters";
import { createFakeApi } from "./fakeApi";
import { FakeWebSocket } from "./FakeWebSocket";

Object.assign(globalThis, { WebSocket: FakeWebSocket });
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));
// A pending garbage collection timer would keep Jest alive for five minutes.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, gcTime: Infinity },
});

// React Navigation's tab view sets state from a timer that no test can wrap in act().
const logError = console.error;
console.error = (message, componentName, ...details) => {
  if (componentName !== "BottomTabView") logError(message, componentName, ...details);
};

beforeEach(async () => {
  registerDeviceAdapters(createFakeAdapters());
  createFakeApi();
  FakeWebSocket.instances = [];
  onlineManager.setOnline(true);
  useSettingsStore.setState({ language: "tr", theme: "light", areBalancesMasked: false });
  await i18n.changeLanguage("tr");
  await AsyncStorage.clear();
});

afterEach(async () => {
  cleanup();
  await signOut();
  jest.useRealTimers();
  queryClient.clear();
  hideToast();
});
