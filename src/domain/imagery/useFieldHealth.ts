import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  fetchFieldHealth,
  type FieldAnalysis,
  type HealthReading,
} from "../../services/imagery/imageryApi";
import { getPollInterval } from "../cache/pollInterval";
import type { Field } from "../fields/useFields";
import { useProfile } from "../session/sessionStore";
import {
  getAnalysisStatus,
  isAnalysisOfBoundary,
  isBeingAnalysed,
  type AnalysisStatus,
} from "./analysisStatus";

// Rows that mount while a list scrolls reuse the response.
const STALE_TIME_MS = 30_000;

export type { HealthReading };

interface FieldHealth {
  /** `unknown`: nothing is cached and the request failed. */
  status: AnalysisStatus | "loading" | "unknown";
  /** Null with the status `up_to_date` means that no image was clear. */
  latest: HealthReading | null;
}

export function buildHealthQuery(userId: string) {
  return queryOptions({
    queryKey: [userId, "imagery", "health"],
    queryFn: ({ signal }) => fetchFieldHealth(signal),
    staleTime: STALE_TIME_MS,
  });
}

export function useHealthQuery(): UseQueryResult<FieldAnalysis[]> {
  return useQuery(buildHealthQuery(useProfile().id));
}

/** Returns the latest health of `field`. All fields share one request. */
export function useFieldHealth(field: Field): FieldHealth {
  const userId = useProfile().id;
  const isOfField = (analysis: FieldAnalysis) => isAnalysisOfBoundary(analysis, field);
  const { data, isPending } = useQuery({
    ...buildHealthQuery(userId),
    refetchInterval: ({ state }) =>
      state.data !== undefined &&
      isBeingAnalysed(field, state.data.find(isOfField)) &&
      getPollInterval(state),
  });

  if (!data && field.syncStatus === "synced") {
    return { status: isPending ? "loading" : "unknown", latest: null };
  }
  const health = data?.find(isOfField);
  return { status: getAnalysisStatus(field, health), latest: health?.latest ?? null };
}
