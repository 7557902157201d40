import { useTranslation } from "react-i18next";

import { listHealthPoints } from "../../../domain/imagery/observations";
import type { MapMarker } from "../../../shared/device/map";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { computeCenter } from "../../../shared/utils/geometry";
import { ExplanationCard } from "../components/ExplanationCard";
import { HealthBadge } from "../components/HealthBadge";
import {
  ImageryLayout,
  type ImageryTabProps,
  type ObservationProps,
} from "../components/ImageryLayout";
import { IndexCard } from "../components/IndexCard";
import { OverlayMap } from "../components/OverlayMap";
import { useFormatIndex } from "../components/useFormatIndex";
import { ZONE_CALLOUT_SIZE, ZoneCallout } from "../components/ZoneCallout";

function HealthMap({ field, observation }: ObservationProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const text = t("imagery.health.weakGrowth");
  const fieldCenter = computeCenter(observation.overlay.bounds);
  const markers = observation.problemZones.slice(0, 1).map((largestZone): MapMarker => ({
    ...ZONE_CALLOUT_SIZE,
    id: observation.overlay.id,
    coordinate: largestZone.center,
    content: <ZoneCallout text={text} zoneCenter={largestZone.center} fieldCenter={fieldCenter} />,
    contentKey: text,
    accessibilityLabel: text,
    onPress: () => navigation.navigate("FieldDetail", { fieldId: field.id, tab: "problems" }),
  }));
  return (
    <OverlayMap field={field} overlay={observation.overlay} layer="health" markers={markers} />
  );
}

function HealthDetails({ observation, observations, onSelectDate }: ObservationProps) {
  const { t } = useTranslation();
  return (
    <>
      <IndexCard
        title={t("imagery.health.index")}
        badge={<HealthBadge reading={observation} />}
        points={listHealthPoints(observations)}
        isHigherBetter
        selectedDate={observation.date}
        onSelectDate={onSelectDate}
      />
      <ExplanationCard
        icon="leaf"
        tone="primary"
        title={t("imagery.meaning")}
        message={t(`imagery.health.explanations.${observation.cropStage}`)}
      />
    </>
  );
}

export function HealthTab(tabProps: ImageryTabProps) {
  const formatIndex = useFormatIndex();
  return (
    <ImageryLayout
      {...tabProps}
      renderMap={(props) => <HealthMap {...props} />}
      renderDetails={(props) => <HealthDetails {...props} />}
      formatStripValue={({ healthIndex }) => formatIndex(healthIndex)}
    />
  );
}
