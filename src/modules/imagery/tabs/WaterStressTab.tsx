import { useTranslation } from "react-i18next";

import { getWaterStressOverlay, listWaterStressPoints } from "../../../domain/imagery/observations";
import { Button } from "../../../shared/components/Button";
import { Footnote } from "../../../shared/components/Footnote";
import { StatusBadge } from "../../../shared/components/StatusBadge";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { ExplanationCard } from "../components/ExplanationCard";
import {
  ImageryLayout,
  type ImageryTabProps,
  type ObservationProps,
} from "../components/ImageryLayout";
import { IndexCard } from "../components/IndexCard";
import { LimitationCard } from "../components/LimitationCard";
import { OverlayMap } from "../components/OverlayMap";
import { useFormatIndex } from "../components/useFormatIndex";

const LEVEL_STYLES = {
  low: { icon: "checkmark-circle", tone: "primary" },
  medium: { icon: "remove-circle", tone: "warning" },
  high: { icon: "warning", tone: "danger" },
} as const;

function WaterStressMap({ field, observation }: ObservationProps) {
  return (
    <OverlayMap field={field} overlay={getWaterStressOverlay(observation)} layer="water_stress" />
  );
}

function WaterStressDetails({ field, observation, observations, onSelectDate }: ObservationProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { waterStressLevel: level, waterStressLimitation: limitation } = observation;

  if (limitation) return <LimitationCard limitation={limitation} />;
  return (
    <>
      <IndexCard
        title={t("imagery.waterStress.index")}
        badge={
          level && (
            <StatusBadge
              {...LEVEL_STYLES[level]}
              label={t(`imagery.waterStress.levels.${level}`)}
            />
          )
        }
        points={listWaterStressPoints(observations, observation)}
        isHigherBetter={false}
        selectedDate={observation.date}
        onSelectDate={onSelectDate}
      />
      <ExplanationCard
        icon="water"
        tone="info"
        title={t("imagery.meaning")}
        message={t(`imagery.waterStress.explanations.${level ?? "noLevel"}`)}
      >
        {field.irrigation !== "none" && (
          <Button
            variant="secondary"
            isCompact
            label={t("imagery.waterStress.openIrrigation")}
            onPress={() =>
              navigation.navigate("FieldDetail", { fieldId: field.id, tab: "operations" })
            }
          />
        )}
      </ExplanationCard>
      <Footnote icon="eye-off-outline">{t("imagery.waterStress.greyAreas")}</Footnote>
    </>
  );
}

export function WaterStressTab(tabProps: ImageryTabProps) {
  const formatIndex = useFormatIndex();
  return (
    <ImageryLayout
      {...tabProps}
      renderMap={(props) => <WaterStressMap {...props} />}
      renderDetails={(props) => <WaterStressDetails {...props} />}
      formatStripValue={({ waterStressIndex }) => formatIndex(waterStressIndex)}
    />
  );
}
