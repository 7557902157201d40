import { useTranslation } from "react-i18next";

import { selectLanguage } from "../../../domain/settings/profileUpdates";
import { updateSettings, useSettingsStore } from "../../../domain/settings/settingsStore";
import { GroupLabel } from "../../../shared/components/GroupLabel";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";

export function DisplaySettings() {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  return (
    <>
      <GroupLabel text={t("settings.language")} />
      <SegmentedControl
        accessibilityLabel={t("settings.language")}
        options={[
          { value: "tr", label: "Türkçe" },
          { value: "en", label: "English" },
        ]}
        value={settings.language}
        onChange={selectLanguage}
      />
      <GroupLabel text={t("settings.theme")} />
      <SegmentedControl
        accessibilityLabel={t("settings.theme")}
        options={[
          { value: "system", label: t("settings.themes.system"), icon: "phone-portrait-outline" },
          { value: "light", label: t("settings.themes.light"), icon: "sunny-outline" },
          { value: "dark", label: t("settings.themes.dark"), icon: "moon-outline" },
        ]}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </>
  );
}
