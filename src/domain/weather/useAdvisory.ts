import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchAdvisory, type Advisory } from "../../services/weather/weatherApi";
import { computeBounds } from "../../shared/utils/geometry";
import type { Field } from "../fields/useFields";
import { useProfile } from "../session/sessionStore";

const FAST_POLL_INTERVAL_MS = 2000;
const FAST_POLL_COUNT = 15;
const SLOW_POLL_INTERVAL_MS = 30_000;

/** The data is null while the server lacks the version of `field` that the advice depends on. */
export function useAdvisory(field: Field): UseQueryResult<Advisory | null> {
  const userId = useProfile().id;
  const { id, crop, sowingDate, irrigation, polygon } = field;
  const isSynced = field.syncStatus === "synced";
  // With these in the key, advice for an earlier crop or location is never shown.
  const inputs = { crop, sowingDate, irrigation, bounds: computeBounds(polygon) };

  return useQuery({
    queryKey: [userId, "weather", "advisory", id, inputs],
    queryFn: ({ client, queryKey, signal }) =>
      isSynced ? fetchAdvisory(id, signal) : (client.getQueryData<Advisory>(queryKey) ?? null),
    refetchInterval: ({ state }) => {
      if (!isSynced || state.data?.weather) return false;
      const attemptCount = state.dataUpdateCount + state.errorUpdateCount;
      const isRecentWait = !state.error && attemptCount < FAST_POLL_COUNT;
      return isRecentWait ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
    },
  });
}
