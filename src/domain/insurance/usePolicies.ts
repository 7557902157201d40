import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchPolicies, type Policy } from "../../services/insurance/fetchPolicies";
import { useProfile } from "../session/sessionStore";

export type { Policy };

export function usePolicies(): UseQueryResult<Policy[]> {
  const userId = useProfile().id;
  return useQuery({
    queryKey: [userId, "insurance"],
    queryFn: ({ signal }) => fetchPolicies(signal),
  });
}
