import { useQuery } from "@tanstack/react-query";

import {
  getAnalysisStatus,
  getPollInterval,
  isAnalysisOfBoundary,
  type AnalysisStatus,
} from "./analysisStatus";
import { useOverlay } from "./useOverlay";
import {
  fetchFieldHealth,
  type FieldAnalysis,
  type HealthReading,
  type OverlayReference,
} from "../../services/imagery/imageryApi";
import type { MapImageOverlay } from "../../shared/device/map";
import type { Field } from "../fields/useFields";
import { useProfile } from "../session/sessionStore";

// Rows that mount while a list scrolls reuse the response.
const STALE_TIME_MS = 30_000;

export type { HealthReading };

interface FieldHealth {
  /** `unknown`: nothing is cached and the request failed. */
  status: AnalysisStatus | "loading" | "unknown";
  /** Null with the status `up_to_date` means that no image was clear. */
  latest: HealthReading | null;
}

/** Returns the latest health of `field`. All fields share one request. */
export function useFieldHealth(field: Field): FieldHealth {
  const userId = useProfile().id;
  const isOfField = (analysis: FieldAnalysis) => isAnalysisOfBoundary(analysis, field);
  const { data, isPending } = useQuery({
    queryKey: [userId, "imagery", "health"],
    queryFn: ({ signal }) => fetchFieldHealth(signal),
    staleTime: STALE_TIME_MS,
    refetchInterval: ({ state }) =>
      state.data !== undefined && getPollInterval(field, state.data.find(isOfField)),
  });

  if (!data && field.syncStatus === "synced") {
    return { status: isPending ? "loading" : "unknown", latest: null };
  }
  const health = data?.find(isOfField);
  return { status: getAnalysisStatus(field, health), latest: health?.latest ?? null };
}

/** Returns the health map of `overlay` as a data URI with its bounds, or null until it is loaded. */
export function useOverlayImage(overlay: OverlayReference | undefined): MapImageOverlay | null {
  return useOverlay(overlay, "health").image;
}
