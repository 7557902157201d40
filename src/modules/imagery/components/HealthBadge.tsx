import { useTranslation } from "react-i18next";

import type { HealthReading } from "../../../domain/imagery/useFieldHealth";
import { StatusBadge } from "../../../shared/components/StatusBadge";

const LEVEL_STYLES = {
  good: { icon: "checkmark-circle", tone: "primary" },
  moderate: { icon: "remove-circle", tone: "warning" },
  weak: { icon: "warning", tone: "danger" },
} as const;

/** The health level in mid-season. At other stages a low index is normal, so it names the stage. */
export function HealthBadge({ reading }: { reading: HealthReading }) {
  const { t } = useTranslation();
  const { healthLevel, cropStage } = reading;
  if (!healthLevel) {
    return <StatusBadge icon="mci:sprout" tone="info" label={t(`crops.stages.${cropStage}`)} />;
  }
  return (
    <StatusBadge {...LEVEL_STYLES[healthLevel]} label={t(`imagery.health.levels.${healthLevel}`)} />
  );
}
