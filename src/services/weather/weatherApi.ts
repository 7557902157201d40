import { requestApi, resolveApiUrl } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

export type Advisory = Schemas["Advisory"] & {
  /** The phone's time at `computedAt`, in epoch milliseconds. */
  receivedAt: number;
};
export type AdvisoryHour = Schemas["AdvisoryHour"];
export type DiseaseRisk = Schemas["DiseaseRisk"];
export type ForecastDay = Schemas["ForecastDay"];
export type WeatherCondition = Schemas["WeatherCondition"];
export type Radar = Schemas["RadarRead"];

export async function fetchAdvisory(fieldId: string, signal: AbortSignal): Promise<Advisory> {
  const path = { field_id: fieldId };
  const advisory = await requestApi("get", "/fields/{field_id}/advisory", { path, signal });
  return { ...advisory, receivedAt: Date.now() };
}

export async function fetchRadar(signal: AbortSignal): Promise<Radar> {
  const { source, frames } = await requestApi("get", "/radar", { signal });
  return {
    source,
    frames: frames.map((frame) => ({ ...frame, tileUrl: resolveApiUrl(frame.tileUrl) })),
  };
}
