import type { FieldAnalysis } from "../../services/imagery/imageryApi";
import type { Field } from "../fields/useFields";

const AREA_TOLERANCE_HA = 0.0001;

/** `not_synced`: the server has not received the field's current boundary. */
export type AnalysisStatus = FieldAnalysis["status"] | "not_synced";

/** False after a redraw, until the analysis of the new boundary has been fetched. */
export function isAnalysisOfBoundary(analysis: FieldAnalysis, field: Field): boolean {
  return (
    analysis.fieldId === field.id && Math.abs(analysis.areaHa - field.areaHa) < AREA_TOLERANCE_HA
  );
}

export function getAnalysisStatus(field: Field, analysis?: FieldAnalysis): AnalysisStatus {
  if (analysis && isAnalysisOfBoundary(analysis, field)) return analysis.status;
  return field.syncStatus === "synced" ? "analysing" : "not_synced";
}

export function isBeingAnalysed(field: Field, analysis?: FieldAnalysis): boolean {
  return getAnalysisStatus(field, analysis) === "analysing";
}
