import { useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import type {
  Merchant,
  MerchantCategory,
  MerchantCoverage,
  MerchantPage,
} from "../../services/merchants/merchantsApi";
import type { QueryState } from "../../shared/components/StaleDataBanner";
import type { Bounds } from "../../shared/utils/geometry";
import { invalidateTopics } from "../cache/queryClient";
import { useProfile } from "../session/sessionStore";
import { buildCoverageQuery, listPageQueries } from "./merchantQueries";
import {
  selectNearbyProvinces,
  selectSearchedProvinces,
  selectVisibleProvinces,
} from "./selectProvinces";
import type { Origin } from "./useOrigin";

export type { Merchant, MerchantCategory };

interface MerchantFilter {
  origin: Origin;
  category?: MerchantCategory;
  viewport?: Bounds;
  search?: string;
}

export interface MerchantsQuery extends QueryState<Merchant[]> {
  /** False while a selected province is missing from `data`. */
  isComplete: boolean;
  /** Summaries of the provinces that `data` does not hold. */
  remoteCoverage: MerchantCoverage[];
}

function filterByCategory<Item extends { category: MerchantCategory }>(
  items: Item[],
  category: MerchantCategory | undefined,
): Item[] {
  return category ? items.filter((item) => item.category === category) : items;
}

function combinePageQueries(queries: UseQueryResult<MerchantPage>[]) {
  const loadedQueries = queries.filter((query) => query.data);
  return {
    merchants: queries.flatMap((query) => query.data?.items ?? []),
    isComplete: loadedQueries.length === queries.length,
    dataUpdatedAt: Math.min(...loadedQueries.map((query) => query.dataUpdatedAt)),
    error: queries.find((query) => query.error)?.error,
  };
}

/** Loads the farmer's province and those near `origin`, in `viewport` or named in `search`. */
export function useMerchants({
  origin,
  category,
  viewport,
  search = "",
}: MerchantFilter): MerchantsQuery {
  const userId = useProfile().id;
  const coverageQuery = useQuery(buildCoverageQuery(userId));
  const coverage = useMemo(
    () => filterByCategory(coverageQuery.data ?? [], category),
    [coverageQuery.data, category],
  );
  const nearbyProvinces = useMemo(
    () => selectNearbyProvinces(coverage, origin.coordinate),
    [coverage, origin.coordinate],
  );
  const provinces = new Set([
    origin.province,
    ...nearbyProvinces,
    ...(viewport ? selectVisibleProvinces(coverage, viewport) : []),
    ...selectSearchedProvinces(coverage, search),
  ]);

  const loaded = useQueries({
    // Sorted by name: the request order must not reveal which province is nearest.
    queries: [...provinces].sort().flatMap((province) => listPageQueries(userId, province)),
    combine: combinePageQueries,
  });
  const merchants = useMemo(
    () => filterByCategory(loaded.merchants, category),
    [loaded.merchants, category],
  );
  const remoteCoverage = useMemo(() => {
    const loadedProvinces = new Set(loaded.merchants.map(({ province }) => province));
    return coverage.filter(({ province }) => !loadedProvinces.has(province));
  }, [coverage, loaded.merchants]);

  const isComplete = loaded.isComplete && coverageQuery.data !== undefined;
  return {
    data: merchants.length > 0 || isComplete ? merchants : undefined,
    dataUpdatedAt: loaded.dataUpdatedAt,
    error: loaded.error ?? coverageQuery.error,
    refetch: () => invalidateTopics(["merchants"]),
    isComplete,
    remoteCoverage,
  };
}
