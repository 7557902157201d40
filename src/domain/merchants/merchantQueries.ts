import { queryOptions } from "@tanstack/react-query";

import { fetchMerchantCoverage, fetchMerchantPage } from "../../services/merchants/merchantsApi";
import { queryClient } from "../cache/queryClient";

// Panning back to a province within this time does not download it again.
const STALE_TIME_MS = 30 * 60_000;

export function buildCoverageQuery(userId: string) {
  return queryOptions({
    queryKey: [userId, "merchants", "coverage"],
    queryFn: ({ signal }) => fetchMerchantCoverage(signal),
    staleTime: STALE_TIME_MS,
  });
}

function buildPageQuery(userId: string, province: string, cursor: string | undefined) {
  return queryOptions({
    queryKey: [userId, "merchants", "province", province, cursor],
    queryFn: ({ signal }) => fetchMerchantPage(province, cursor, signal),
    staleTime: STALE_TIME_MS,
  });
}

/**
 * Returns the queries of the loaded pages of `province` and of its next page. Each page is a query
 * of its own, because a large province would exceed the size limit of one cache entry.
 */
export function listPageQueries(
  userId: string,
  province: string,
  cursor?: string,
): ReturnType<typeof buildPageQuery>[] {
  const query = buildPageQuery(userId, province, cursor);
  const nextCursor = queryClient.getQueryData(query.queryKey)?.nextCursor;
  return nextCursor ? [query, ...listPageQueries(userId, province, nextCursor)] : [query];
}
