import { queryOptions, useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchFieldImagery, type FieldImagery } from "../../services/imagery/imageryApi";
import type { QueryState } from "../../shared/components/StaleDataBanner";
import { hasErrorCode } from "../../shared/utils/ApiError";
import { getPollInterval } from "../cache/pollInterval";
import { invalidateTopics } from "../cache/queryClient";
import type { Field } from "../fields/useFields";
import { useProfile } from "../session/sessionStore";
import {
  getAnalysisStatus,
  isAnalysisOfBoundary,
  isBeingAnalysed,
  type AnalysisStatus,
} from "./analysisStatus";
import { getWaterStressOverlay, type Observation } from "./observations";
import { useOverlay } from "./useOverlay";

export interface ImageryState {
  field: Field;
  query: UseQueryResult<FieldImagery>;
  /** Null while the first read is loading or has failed. */
  status: AnalysisStatus | null;
  /** Of the field's current boundary, oldest first. */
  observations: Observation[];
}

export function buildImageryQuery(userId: string, field: Field) {
  return queryOptions({
    queryKey: [userId, "imagery", "observations", field.id],
    queryFn: ({ signal }) => fetchFieldImagery(field.id, signal),
    refetchInterval: ({ state }) =>
      state.data !== undefined &&
      isBeingAnalysed(field, state.data.analysis) &&
      getPollInterval(state),
  });
}

function buildImageryState(field: Field, query: UseQueryResult<FieldImagery>): ImageryState {
  if (query.data) {
    const { analysis, observations } = query.data;
    return {
      field,
      query,
      status: getAnalysisStatus(field, analysis),
      observations: isAnalysisOfBoundary(analysis, field) ? observations : [],
    };
  }
  const isUnknownToServer =
    hasErrorCode(query.error, "field_not_found") ||
    (query.isError && field.syncStatus !== "synced");
  return { field, query, status: isUnknownToServer ? "not_synced" : null, observations: [] };
}

export function useFieldImagery(field: Field): ImageryState {
  const imagery = buildImageryState(field, useQuery(buildImageryQuery(useProfile().id, field)));
  // Opening one imagery tab stores the latest maps of all of them for use offline.
  const latest = imagery.observations.at(-1);
  useOverlay(latest?.overlay, "health");
  useOverlay(latest && getWaterStressOverlay(latest), "water_stress");
  return imagery;
}

/** Combines one read for each of `fields`. It has data as soon as any of them has. */
export function useImageryOfFields(fields: Field[]): QueryState<ImageryState[]> {
  const userId = useProfile().id;
  const queries = useQueries({ queries: fields.map((field) => buildImageryQuery(userId, field)) });
  const imageryStates = fields.flatMap((field, index) => {
    const query = queries[index];
    return query ? buildImageryState(field, query) : [];
  });
  const loadedQueries = queries.filter((query) => query.data);
  if (loadedQueries.length === 0) {
    const error = queries.every((query) => query.isError) ? queries[0]?.error : null;
    return { data: undefined, dataUpdatedAt: 0, error, refetch: refreshImagery };
  }
  return {
    data: imageryStates,
    dataUpdatedAt: Math.min(...loadedQueries.map((query) => query.dataUpdatedAt)),
    error: loadedQueries.find((query) => query.isError)?.error,
    refetch: refreshImagery,
  };
}

export function refreshImagery(): Promise<void> {
  return invalidateTopics(["imagery"]);
}
