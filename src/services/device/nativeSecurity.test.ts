import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import * as SecureStore from "expo-secure-store";

import { nativeDeviceLock, nativeScreenCapture, nativeSecureStore } from "./nativeSecurity";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
  setItemAsync: jest.fn(),
}));

test("secrets never leave the device in a backup", async () => {
  await nativeSecureStore.setSecret("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "thisDeviceOnly",
  });
});

test.each([
  ["NONE", false],
  ["SECRET", true],
] as const)("with the security level %s, hasScreenLock is %s", async (level, expected) => {
  jest
    .mocked(LocalAuthentication.getEnrolledLevelAsync)
    .mockResolvedValue(LocalAuthentication.SecurityLevel[level]);

  expect(await nativeDeviceLock.hasScreenLock()).toBe(expected);
});

test("on iOS, blocking capture also blurs the app switcher", async () => {
  await nativeScreenCapture.setCaptureBlocked(true);

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalled();
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});
