import { useMutation, type UseInfiniteQueryResult } from "@tanstack/react-query";

import {
  cancelApplication,
  fetchApplicationPage,
  type ApplicationStatus,
  type LoanApplication,
} from "../../services/loans/applicationApi";
import { isRefusal } from "../../shared/utils/ApiError";
import { invalidateTopics } from "../cache/queryClient";
import { usePagedQuery } from "../cache/usePagedQuery";
import { useProfile } from "../session/sessionStore";

export type { ApplicationStatus, LoanApplication };

export function isApplicationOpen({ status }: LoanApplication): boolean {
  return status === "submitted" || status === "under_review";
}

export function useApplications(): UseInfiniteQueryResult<LoanApplication[]> {
  const userId = useProfile().id;
  return usePagedQuery([userId, "banking", "applications"], fetchApplicationPage);
}

export function useCancelApplication() {
  return useMutation({
    mutationFn: cancelApplication,
    // A refusal means that the status on screen is stale.
    onSettled: (_, error) => (!error || isRefusal(error)) && invalidateTopics(["banking"]),
  });
}
