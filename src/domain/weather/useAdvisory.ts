import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchAdvisory, type Advisory } from "../../services/weather/weatherApi";
import { computeBounds } from "../../shared/utils/geometry";
import { getPollInterval } from "../cache/pollInterval";
import type { Field } from "../fields/useFields";
import { useProfile } from "../session/sessionStore";

export function buildAdvisoryQuery(userId: string, field: Field) {
  const { id, crop, sowingDate, irrigation, polygon } = field;
  const isSynced = field.syncStatus === "synced";
  // With these in the key, advice for an earlier crop or location is never shown.
  const inputs = { crop, sowingDate, irrigation, bounds: computeBounds(polygon) };

  return queryOptions({
    queryKey: [userId, "weather", "advisory", id, inputs],
    queryFn: ({ client, queryKey, signal }) =>
      isSynced ? fetchAdvisory(id, signal) : (client.getQueryData<Advisory>(queryKey) ?? null),
    refetchInterval: ({ state }) => isSynced && !state.data?.weather && getPollInterval(state),
  });
}

/** The data is null while the server lacks the version of `field` that the advice depends on. */
export function useAdvisory(field: Field): UseQueryResult<Advisory | null> {
  return useQuery(buildAdvisoryQuery(useProfile().id, field));
}
