import { useTranslation } from "react-i18next";

import type { Field } from "../../../domain/fields/useFields";
import type { Observation } from "../../../domain/imagery/observations";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { ExplanationCard } from "./ExplanationCard";
import { LimitationCard } from "./LimitationCard";
import { ZoneRow } from "./ZoneRow";

interface ZoneCardsProps {
  field: Field;
  observation: Observation;
  onSelectZone: (zoneIndex: number) => void;
}

/** The problem zones of `observation`, or why it has none. */
export function ZoneCards({ field, observation, onSelectZone }: ZoneCardsProps) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { problemZones, zoneLimitation } = observation;
  const totalAreaHa = problemZones.reduce((sum, zone) => sum + zone.areaHa, 0);

  if (zoneLimitation) return <LimitationCard limitation={zoneLimitation} />;
  if (problemZones.length === 0) {
    return (
      <ExplanationCard
        icon="checkmark-circle"
        tone="primary"
        title={t("imagery.problems.noneTitle")}
        message={t("imagery.problems.noneMessage")}
      />
    );
  }
  return (
    <>
      <ExplanationCard
        icon="warning"
        tone="warning"
        title={t("imagery.problems.title", { count: problemZones.length })}
        message={t("imagery.problems.totalArea", { area: formatArea(totalAreaHa) })}
      >
        {problemZones.map((zone, index) => (
          <ZoneRow
            key={index}
            field={field}
            zone={zone}
            number={index + 1}
            onPress={() => onSelectZone(index)}
          />
        ))}
      </ExplanationCard>
      <ExplanationCard
        icon="walk"
        tone="primary"
        title={t("imagery.meaning")}
        message={t("imagery.problems.explanation")}
      />
    </>
  );
}
