import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { fetchNewsPage, type NewsKind } from "../../services/news/newsApi";
import { PUBLIC_SCOPE } from "../cache/queryClient";

export type NewsFilter = NewsKind | "all";

/** Reads the news list. Only its first page is stored, so the cache entry stays bounded. */
export function useNewsFeed(filter: NewsFilter) {
  const kind = filter === "all" ? undefined : filter;
  const firstPage = useQuery({
    queryKey: [PUBLIC_SCOPE, "news", "list", filter],
    queryFn: ({ signal }) => fetchNewsPage({ kind }, signal),
  });
  const secondPageCursor = firstPage.data?.nextCursor ?? null;
  const olderPages = useInfiniteQuery({
    queryKey: [PUBLIC_SCOPE, "news", "list", filter, secondPageCursor],
    queryFn: ({ pageParam, signal }) => fetchNewsPage({ kind, cursor: pageParam }, signal),
    initialPageParam: secondPageCursor,
    getNextPageParam: (page) => page.nextCursor,
    // `loadOlderItems` starts it. From then on, it is refetched like any other query.
    enabled: (query) => query.state.data !== undefined,
    meta: { isMemoryOnly: true },
  });
  const pages = firstPage.data && [firstPage.data, ...(olderPages.data?.pages ?? [])];
  const hasOlderItems = Boolean(pages?.at(-1)?.nextCursor);

  function loadOlderItems(): void {
    if (hasOlderItems && !olderPages.isFetching) void olderPages.fetchNextPage();
  }

  return {
    data: pages?.flatMap((page) => page.items),
    dataUpdatedAt: firstPage.dataUpdatedAt,
    error: firstPage.error,
    refetch: firstPage.refetch,
    hasOlderItems,
    isLoadingOlderItems: olderPages.isFetching,
    hasOlderItemsError: olderPages.isError,
    loadOlderItems,
  };
}
