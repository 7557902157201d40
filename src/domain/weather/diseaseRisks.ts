import type { DiseaseRisk } from "./advisory";

export type RiskResult = NonNullable<DiseaseRisk["level"]> | "no_data";

export interface DiseaseForecast {
  todayRisk: DiseaseRisk;
  /** From today on. */
  dailyRisks: DiseaseRisk[];
}

const RESULTS_BY_URGENCY: RiskResult[] = ["high", "medium", "no_data", "low"];

export function getRiskResult(risk: DiseaseRisk): RiskResult {
  return risk.level ?? "no_data";
}

function getUrgencyRank(risk: DiseaseRisk): number {
  return RESULTS_BY_URGENCY.indexOf(getRiskResult(risk));
}

/** Groups `risks`, which are ordered by date, by disease. Today's highest risk comes first. */
export function groupRisksByDisease(risks: DiseaseRisk[]): DiseaseForecast[] {
  return risks
    .filter((risk) => risk.date === risks[0]?.date)
    .sort((left, right) => getUrgencyRank(left) - getUrgencyRank(right))
    .map((todayRisk) => ({
      todayRisk,
      dailyRisks: risks.filter((risk) => risk.disease === todayRisk.disease),
    }));
}
