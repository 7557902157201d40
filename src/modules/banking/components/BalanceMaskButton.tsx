import { useTranslation } from "react-i18next";

import { updateSettings, useSettingsStore } from "../../../domain/settings/settingsStore";
import { IconButton } from "../../../shared/components/IconButton";
import { playHaptic } from "../../../shared/utils/haptics";

export function BalanceMaskButton() {
  const { t } = useTranslation();
  const areBalancesMasked = useSettingsStore((settings) => settings.areBalancesMasked);

  function toggleMasking() {
    playHaptic("selection");
    updateSettings({ areBalancesMasked: !areBalancesMasked });
  }

  return (
    <IconButton
      variant="hero"
      icon={areBalancesMasked ? "eye-off-outline" : "eye-outline"}
      label={t(areBalancesMasked ? "banking.unmaskBalances" : "banking.maskBalances")}
      onPress={toggleMasking}
    />
  );
}
