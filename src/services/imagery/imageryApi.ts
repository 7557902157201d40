import { fromByteArray } from "base64-js";

import { downloadFile, requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

export type FieldAnalysis = Schemas["FieldAnalysisRead"];
export type HealthReading = Schemas["HealthReading"];
export type Observation = Schemas["FieldObservationRead"];
export type OverlayLayer = Schemas["OverlayLayer"];
export type OverlayReference = Schemas["OverlayReference"];

export interface FieldImagery {
  analysis: FieldAnalysis;
  /** Oldest first. */
  observations: Observation[];
}

export function fetchFieldHealth(signal: AbortSignal): Promise<Schemas["FieldHealthRead"][]> {
  return requestApi("get", "/field-health", { signal });
}

export async function fetchFieldImagery(
  fieldId: string,
  signal: AbortSignal,
): Promise<FieldImagery> {
  const options = { path: { field_id: fieldId }, signal };
  // In this order, a finished analysis is never paired with an unfinished list.
  const analysis = await requestApi("get", "/fields/{field_id}/analysis", options);
  const observations = await requestApi("get", "/fields/{field_id}/observations", options);
  return { analysis, observations };
}

/** Returns a data URI, because a phone's map requests images without the session token. */
export async function fetchOverlayUri(
  overlay: OverlayReference,
  layer: OverlayLayer,
): Promise<string> {
  const bytes = await downloadFile("/fields/{field_id}/overlays/{overlay_id}/{layer}", {
    path: { field_id: overlay.fieldId, overlay_id: overlay.id, layer },
  });
  return `data:image/png;base64,${fromByteArray(bytes)}`;
}
