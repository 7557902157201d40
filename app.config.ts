import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withGradleProperties } from "expo/config-plugins";

import { version } from "./package.json";

const BRAND_COLOR = "#14573A";
const APPLICATION_ID = "tr.cemre.app";
const ASYNC_STORAGE_SIZE_KEY = "AsyncStorage_db_size_in_MB";

const config: ExpoConfig = {
  name: "Cemre",
  slug: "cemre",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { tr: "./assets/locales/tr.json", en: "./assets/locales/en.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    // WRITE_EXTERNAL_STORAGE stays: the image picker needs it for the camera before Android 10.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    "expo-background-task",
    "expo-local-authentication",
    "expo-localization",
    "expo-secure-store",
  ],
  // Without it, Expo CLI takes src/app for an Expo Router directory and logs a notice.
  extra: { router: { root: "src/app" } },
};

// expo-notifications adds the push entitlement, but all notifications here are local.
const configWithoutPush = withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults["aps-environment"];
  return entitlementsConfig;
});

// Android limits AsyncStorage to 6 MB by default, which a few seasons of records would fill.
export default withGradleProperties(configWithoutPush, (gradleConfig) => {
  gradleConfig.modResults = [
    ...gradleConfig.modResults.filter(
      (item) => item.type !== "property" || item.key !== ASYNC_STORAGE_SIZE_KEY,
    ),
    { type: "property", key: ASYNC_STORAGE_SIZE_KEY, value: "64" },
  ];
  return gradleConfig;
});
