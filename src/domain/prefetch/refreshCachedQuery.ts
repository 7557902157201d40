import type { QueryExecuteOptions, QueryKey } from "@tanstack/react-query";

import { queryClient } from "../cache/queryClient";

interface RefreshOptions<Data> {
  getMaxAgeMs: (data: Data) => number;
  signal: AbortSignal;
}

/** Returns the data from memory or storage, and requests it only if missing or too old. */
export async function refreshCachedQuery<Data, Key extends QueryKey>(
  queryOptions: QueryExecuteOptions<Data, Error, Data, Data, Key>,
  { getMaxAgeMs, signal }: RefreshOptions<Data>,
): Promise<Data> {
  const data = await queryClient.query({ ...queryOptions, staleTime: "static" });
  // The persister sets the `dataUpdatedAt` of restored data one macrotask later.
  await new Promise((resolve) => setTimeout(resolve));
  const updatedAt = queryClient.getQueryState(queryOptions.queryKey)?.dataUpdatedAt ?? 0;
  // `staleTime` is not used, because every reconnection invalidates every query.
  if (signal.aborted || Date.now() - updatedAt < getMaxAgeMs(data)) return data;
  return queryClient.query({ ...queryOptions, staleTime: 0 });
}
