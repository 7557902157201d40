import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  fetchDrawdownQuote,
  fetchLoanQuote,
  type LoanRequest,
  type Quote,
} from "../../services/loans/quoteApi";
import { useProfile } from "../session/sessionStore";

export type { Quote };

const DEBOUNCE_DELAY_MS = 300;

/** A keystroke during the delay changes the query key, which aborts `signal` before any request. */
async function fetchDebouncedQuote(request: LoanRequest, signal: AbortSignal): Promise<Quote> {
  await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));
  return fetchLoanQuote(request, signal);
}

/** Quotes `request` as it is typed. Pass undefined while it is incomplete. */
export function useLoanQuote(request: LoanRequest | undefined): UseQueryResult<Quote> {
  const userId = useProfile().id;
  return useQuery({
    queryKey: [userId, "banking", "loanQuote", request],
    queryFn: request ? ({ signal }) => fetchDebouncedQuote(request, signal) : skipToken,
    meta: { isMemoryOnly: true },
  });
}

export function useDrawdownQuote(offerId: string, amount: number): UseQueryResult<Quote> {
  const userId = useProfile().id;
  return useQuery({
    queryKey: [userId, "banking", "drawdownQuote", offerId, amount],
    queryFn: ({ signal }) => fetchDrawdownQuote(offerId, amount, signal),
    meta: { isMemoryOnly: true },
  });
}
