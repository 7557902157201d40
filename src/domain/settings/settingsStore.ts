import { getLocales } from "expo-localization";
import { create } from "zustand";

import { deviceStorage } from "../../services/storage/storage";
import { i18n } from "../../shared/i18n/i18n";
import type { Language } from "../../shared/i18n/language";
import type { ThemeSetting } from "../../shared/styles/ThemeProvider";
import { logWarning } from "../../shared/utils/logger";
import { queryClient } from "../cache/queryClient";

const STORAGE_KEY = "settings";

/** Settings of this phone, shared by guests and farmers. */
export interface DeviceSettings {
  language: Language;
  theme: ThemeSetting;
  areBalancesMasked: boolean;
}

export const useSettingsStore = create<DeviceSettings>(() => ({
  language: getLocales()[0]?.languageCode === "en" ? "en" : "tr",
  theme: "system",
  areBalancesMasked: false,
}));

export async function loadSettings(): Promise<void> {
  try {
    useSettingsStore.setState((await deviceStorage.readValue<DeviceSettings>(STORAGE_KEY)) ?? {});
  } catch (error) {
    logWarning("settings_read_failed", error);
  }
  await i18n.changeLanguage(useSettingsStore.getState().language);
}

export function updateSettings(changes: Partial<DeviceSettings>): void {
  useSettingsStore.setState(changes);
  deviceStorage
    .writeValue(STORAGE_KEY, useSettingsStore.getState())
    .catch((error: unknown) => logWarning("settings_write_failed", error));
  if (changes.language) {
    // Query keys omit the language, so content in the old one stays readable offline.
    void i18n.changeLanguage(changes.language).then(() => queryClient.invalidateQueries());
  }
}
