import { useTranslation } from "react-i18next";

import type { Observation } from "../../../domain/imagery/observations";
import { ExplanationCard } from "./ExplanationCard";

type Limitation = NonNullable<Observation["zoneLimitation" | "waterStressLimitation"]>;

export function LimitationCard({ limitation }: { limitation: Limitation }) {
  const { t } = useTranslation();
  return (
    <ExplanationCard
      icon="eye-off"
      tone="neutral"
      title={t("imagery.notAssessable")}
      message={t(`imagery.limitations.${limitation}`)}
    />
  );
}
