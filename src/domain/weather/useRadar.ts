import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchRadar, type Radar } from "../../services/weather/weatherApi";
import { useProfile } from "../session/sessionStore";

export type RadarFrame = Radar["frames"][number];

const REFRESH_INTERVAL_MS = 120_000;

export function useRadar(): UseQueryResult<Radar> {
  const userId = useProfile().id;
  return useQuery({
    queryKey: [userId, "weather", "radar"],
    queryFn: ({ signal }) => fetchRadar(signal),
    refetchInterval: REFRESH_INTERVAL_MS,
    // Frames expire within two hours, and their tiles need the network.
    meta: { isMemoryOnly: true },
  });
}
