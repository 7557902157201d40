import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { DrawdownRequest } from "../../services/loans/drawdownApi";
import { queryClient } from "../cache/queryClient";
import { useProfile } from "../session/sessionStore";
import {
  dismissAttempt,
  getAttemptQueryKey,
  resolveAttempt,
  submitAttempt,
  type DrawdownAttempt,
} from "./drawdownAttempt";

export type { DrawdownAttempt, DrawdownRequest };

const RESOLUTION_INTERVAL_MS = 5000;

/** Returns the farmer's undismissed attempt, and keeps resolving it while it is pending. */
export function useDrawdownAttempt(): UseQueryResult<DrawdownAttempt | null> {
  const userId = useProfile().id;
  return useQuery({
    queryKey: getAttemptQueryKey(userId),
    queryFn: () => resolveAttempt(userId),
    refetchInterval: ({ state }) => state.data?.status === "pending" && RESOLUTION_INTERVAL_MS,
    meta: { isMemoryOnly: true },
  });
}

/** Fails only when nothing was drawn. Otherwise the result is the stored attempt. */
export function useSubmitDrawdown() {
  const userId = useProfile().id;
  return useMutation({
    mutationFn: ({ request, code }: { request: DrawdownRequest; code: string }) =>
      submitAttempt(userId, request, code),
    onSuccess: (attempt) => queryClient.setQueryData(getAttemptQueryKey(userId), attempt),
  });
}

export function useDismissAttempt(): () => void {
  const userId = useProfile().id;
  return useMutation({
    mutationFn: () => dismissAttempt(userId),
    onSuccess: () => queryClient.setQueryData(getAttemptQueryKey(userId), null),
  }).mutate;
}
