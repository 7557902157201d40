import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  fetchDrawdown,
  fetchDrawdownPage,
  requestDrawdownCode,
  type Drawdown,
  type DrawdownDetails,
  type DrawdownSummary,
} from "../../services/loans/drawdownApi";
import { usePagedQuery } from "../cache/usePagedQuery";
import { useProfile } from "../session/sessionStore";

export type { Drawdown, DrawdownDetails, DrawdownSummary };

export function getDrawdownQueryKey(userId: string, drawdownId: string) {
  return [userId, "banking", "drawdown", drawdownId] as const;
}

export function useDrawdown(drawdownId: string): UseQueryResult<Drawdown> {
  const userId = useProfile().id;
  return useQuery({
    queryKey: getDrawdownQueryKey(userId, drawdownId),
    queryFn: ({ signal }) => fetchDrawdown(drawdownId, signal),
  });
}

export function useDrawdowns(): UseInfiniteQueryResult<DrawdownSummary[]> {
  const userId = useProfile().id;
  return usePagedQuery([userId, "banking", "drawdowns"], fetchDrawdownPage);
}

export function useRequestDrawdownCode(details: DrawdownDetails) {
  return useMutation({ mutationFn: () => requestDrawdownCode(details) });
}
