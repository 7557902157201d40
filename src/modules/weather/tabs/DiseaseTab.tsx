import { useTranslation } from "react-i18next";

import type { Field } from "../../../domain/fields/useFields";
import type { CurrentAdvice } from "../../../domain/weather/advisory";
import { getRiskResult, groupRisksByDisease } from "../../../domain/weather/diseaseRisks";
import { Button, type ButtonProps } from "../../../shared/components/Button";
import { StateView } from "../../../shared/components/StateView";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { AdvisoryView } from "../components/AdvisoryView";
import { DiseaseCard } from "../components/DiseaseCard";
import { DiseaseSummaryCard } from "../components/DiseaseSummaryCard";

const INACTIVE_MODEL_ICONS = {
  no_model: "mci:microscope",
  out_of_season: "calendar",
  no_canopy: "mci:sprout",
} as const;

function DiseaseRisks({ fieldId, advice }: { fieldId: string; advice: CurrentAdvice }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const status = advice.diseaseModelStatus;
  const forecasts = groupRisksByDisease(advice.diseaseRisks);
  const addNoteAction: ButtonProps = {
    variant: "secondary",
    icon: "add",
    label: t("weather.diseaseRisk.addNote"),
    onPress: () => navigation.navigate("NoteEditor", { fieldId }),
  };
  const editFieldAction: ButtonProps = {
    variant: "secondary",
    label: t("fieldDetail.editField"),
    onPress: () => navigation.navigate("FieldEditor", { fieldId }),
  };

  if (status !== "active") {
    const date = advice.canopy ? formatDate(advice.canopy.date, "dayMonth") : "";
    return (
      <StateView
        icon={INACTIVE_MODEL_ICONS[status]}
        tone="tertiary"
        title={t(`weather.diseaseRisk.inactive.${status}.title`)}
        message={t(`weather.diseaseRisk.inactive.${status}.message`, { date })}
        action={status === "out_of_season" ? editFieldAction : addNoteAction}
      />
    );
  }
  return (
    <>
      <DiseaseSummaryCard
        advice={advice}
        highestResult={forecasts[0] ? getRiskResult(forecasts[0].todayRisk) : "no_data"}
      />
      {forecasts.map((forecast) => (
        <DiseaseCard key={forecast.todayRisk.disease} {...forecast} />
      ))}
      <Button {...addNoteAction} />
    </>
  );
}

export function DiseaseTab({ field }: { field: Field }) {
  return (
    <AdvisoryView field={field} skeletonHeights={[48, 200, 200]}>
      {(advice) => <DiseaseRisks fieldId={field.id} advice={advice} />}
    </AdvisoryView>
  );
}
