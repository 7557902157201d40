import Constants from "expo-constants";
import { Linking } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import type { DeviceAdapters } from "../../shared/device/deviceAdapters";
import { NativeDatePicker } from "./NativeDatePicker";
import { nativeFiles } from "./nativeFiles";
import { NativeMapView } from "./NativeMapView";
import { nativeNotifications } from "./nativeNotifications";
import { nativeDeviceLock, nativeScreenCapture, nativeSecureStore } from "./nativeSecurity";
import { nativeSharing } from "./nativeSharing";
import { resolveApiBaseUrl } from "./resolveApiBaseUrl";

export const nativeAdapters: DeviceAdapters = {
  apiUrl: resolveApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri),
  SafeAreaProvider,
  MapView: NativeMapView,
  DatePicker: NativeDatePicker,
  secureStore: nativeSecureStore,
  notifications: nativeNotifications,
  files: nativeFiles,
  sharing: nativeSharing,
  deviceLock: nativeDeviceLock,
  screenCapture: nativeScreenCapture,
  openSystemSettings: () => Linking.openSettings(),
};
