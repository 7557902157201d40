import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import type {
  DeviceLockAdapter,
  ScreenCaptureAdapter,
  SecureStoreAdapter,
} from "../../shared/device/deviceAdapters";

// Readable by a background task while the phone is locked, and never part of a backup.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const APP_SWITCHER_BLUR_INTENSITY = 1;

export const nativeSecureStore: SecureStoreAdapter = {
  getSecret: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export const nativeDeviceLock: DeviceLockAdapter = {
  async hasScreenLock() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level !== LocalAuthentication.SecurityLevel.NONE;
  },
  async authenticateOwner(promptMessage) {
    return (await LocalAuthentication.authenticateAsync({ promptMessage })).success;
  },
};

export const nativeScreenCapture: ScreenCaptureAdapter = {
  async setCaptureBlocked(isBlocked) {
    await (isBlocked
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync());
    // On Android, the secure window flag above also blanks the app switcher.
    if (Platform.OS !== "ios") return;
    await (isBlocked
      ? ScreenCapture.enableAppSwitcherProtectionAsync(APP_SWITCHER_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync());
  },
};
