import { queryOptions, useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import {
  fetchPrices,
  type MarketCategory,
  type PriceItem,
} from "../../services/markets/fetchPrices";
import { PUBLIC_SCOPE, queryClient } from "../cache/queryClient";

export type { MarketCategory, PriceItem };

export const MARKET_CATEGORIES: MarketCategory[] = [
  "exchange",
  "wholesale",
  "fertilizer",
  "feed",
  "medicine",
  "meat",
  "milk",
  "eggs",
  "fuel",
];

function buildPricesQuery(category: MarketCategory) {
  return queryOptions({
    queryKey: [PUBLIC_SCOPE, "markets", category],
    queryFn: ({ signal }) => fetchPrices(category, signal),
  });
}

export function usePrices(category: MarketCategory): UseQueryResult<PriceItem[]> {
  return useQuery(buildPricesQuery(category));
}

/** Caches every category, so that a tab that was never opened also works offline. */
export function usePrefetchPrices(): void {
  useEffect(() => {
    for (const category of MARKET_CATEGORIES) {
      void queryClient.prefetchQuery(buildPricesQuery(category));
    }
  }, []);
}

function combinePriceQueries(queries: UseQueryResult<PriceItem[]>[]) {
  return {
    items: queries.flatMap((query) => query.data ?? []),
    isPending: queries.some((query) => query.isPending),
    failedCategories: MARKET_CATEGORIES.filter((_, index) => queries[index]?.isLoadingError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

export function useAllPrices(): ReturnType<typeof combinePriceQueries> {
  return useQueries({
    queries: MARKET_CATEGORIES.map(buildPricesQuery),
    combine: combinePriceQueries,
  });
}
