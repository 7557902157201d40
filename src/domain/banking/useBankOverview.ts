import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  fetchLedger,
  type Account,
  type Ledger,
  type Liability,
} from "../../services/banking/fetchLedger";
import { fetchOffers, type Offer } from "../../services/loans/fetchOffers";
import { useProfile } from "../session/sessionStore";

export type { Account, Liability, Offer };

export interface BankOverview extends Ledger {
  readyOffers: Offer[];
}

export interface DrawdownOptions {
  /** Undefined when the offer is used or expired. */
  offer: Offer | undefined;
  accounts: Account[];
}

export function isOfferReady({ status }: Offer): boolean {
  return status === "ready" || status === "partially_used";
}

function useOverviewOptions() {
  const userId = useProfile().id;
  return queryOptions({
    queryKey: [userId, "banking", "overview"],
    async queryFn({ signal }): Promise<BankOverview> {
      const [ledger, offers] = await Promise.all([fetchLedger(signal), fetchOffers(signal)]);
      return { ...ledger, readyOffers: offers.filter(isOfferReady) };
    },
  });
}

export function useBankOverview(): UseQueryResult<BankOverview> {
  return useQuery(useOverviewOptions());
}

export function useLiability(liabilityId: string): UseQueryResult<Liability | null> {
  return useQuery({
    ...useOverviewOptions(),
    select: ({ liabilities }) => liabilities.find(({ id }) => id === liabilityId) ?? null,
  });
}

export function useDrawdownOptions(offerId: string): UseQueryResult<DrawdownOptions> {
  return useQuery({
    ...useOverviewOptions(),
    select: ({ readyOffers, accounts }) => ({
      offer: readyOffers.find(({ id }) => id === offerId),
      accounts: accounts.filter((account) => account.acceptsDrawdowns),
    }),
  });
}
