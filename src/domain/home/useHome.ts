import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  fetchGuestHome,
  fetchHome,
  type GuestHome,
  type Home,
} from "../../services/home/fetchHome";
import { PUBLIC_SCOPE } from "../cache/queryClient";
import { useProfile } from "../session/sessionStore";

export type HomeWeather = NonNullable<Home["weather"]>;
export type TodayItem = Home["todayItems"][number];
export type HeadlinePrice = GuestHome["prices"][number];
export type LatestNewsItem = Home["news"][number];

export function useHome(): UseQueryResult<Home> {
  const userId = useProfile().id;
  return useQuery({ queryKey: [userId, "home"], queryFn: ({ signal }) => fetchHome(signal) });
}

export function useGuestHome(): UseQueryResult<GuestHome> {
  return useQuery({
    queryKey: [PUBLIC_SCOPE, "home"],
    queryFn: ({ signal }) => fetchGuestHome(signal),
  });
}
