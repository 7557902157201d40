import { useTranslation } from "react-i18next";

import type { Field } from "../../../domain/fields/useFields";
import type { Observation } from "../../../domain/imagery/observations";
import type { MapMarker, MapShape } from "../../../shared/device/map";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { ExplanationCard } from "../components/ExplanationCard";
import { ImageryTab, type ObservationProps } from "../components/ImageryTab";
import { OverlayMap } from "../components/OverlayMap";
import { MISSING_VALUE } from "../components/useFormatIndex";
import { ZONE_NUMBER_SIZE, ZoneNumber } from "../components/ZoneNumber";
import { ZoneRow } from "../components/ZoneRow";

function ProblemsMap({ field, observation }: ObservationProps) {
  const { colors } = useTheme();
  const { date, overlay, problemZones } = observation;
  const shapes = problemZones.map(({ polygon }, index): MapShape => ({
    id: `${date}-${index}`,
    points: polygon,
    strokeColor: colors.mapLabel,
    strokeWidth: 2,
  }));
  const markers = problemZones.map(({ polygon }, index): MapMarker => ({
    id: `${date}-${index}`,
    // Above the northernmost corner, the number does not cover a small zone.
    coordinate: polygon.reduce((top, point) => (point.lat > top.lat ? point : top)),
    anchor: "bottom",
    content: <ZoneNumber number={index + 1} />,
    width: ZONE_NUMBER_SIZE,
    height: ZONE_NUMBER_SIZE,
  }));
  return (
    <OverlayMap field={field} overlay={overlay} layer="health" shapes={shapes} markers={markers} />
  );
}

function ProblemDetails({ field, observation }: ObservationProps) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { problemZones, zoneLimitation } = observation;
  const totalAreaHa = problemZones.reduce((sum, zone) => sum + zone.areaHa, 0);

  if (zoneLimitation) {
    return (
      <ExplanationCard
        icon="eye-off"
        tone="neutral"
        title={t("imagery.notAssessable")}
        message={t(`imagery.limitations.${zoneLimitation}`)}
      />
    );
  }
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
        title={t("imagery.problems.title", { zoneCount: problemZones.length })}
        message={t("imagery.problems.totalArea", { area: formatArea(totalAreaHa) })}
      >
        {problemZones.map((zone, index) => (
          <ZoneRow key={index} field={field} zone={zone} number={index + 1} />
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

export function ProblemsTab({ field }: { field: Field }) {
  const { t } = useTranslation();

  function formatZoneCount({ problemZones, zoneLimitation }: Observation): string {
    if (zoneLimitation) return MISSING_VALUE;
    const zoneCount = problemZones.length;
    return (
      [t("imagery.problems.noZone"), t("imagery.problems.oneZone")][zoneCount] ??
      t("imagery.problems.manyZones", { zoneCount })
    );
  }

  return (
    <ImageryTab
      field={field}
      MapComponent={ProblemsMap}
      DetailsComponent={ProblemDetails}
      formatStripValue={formatZoneCount}
    />
  );
}
