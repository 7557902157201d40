import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";

import {
  fetchNewsPage,
  type Article,
  type NewsKind,
  type NewsPage,
} from "../../services/news/newsApi";
import type { PagedQuery } from "../../shared/components/PagedList";
import { PUBLIC_SCOPE, queryClient } from "../cache/queryClient";

export type NewsFilter = NewsKind | "all";

export const NEWS_FILTERS: NewsFilter[] = ["all", "news", "announcement"];

function fetchFeedPage(filter: NewsFilter, cursor: string | null, signal: AbortSignal) {
  return fetchNewsPage({ kind: filter === "all" ? undefined : filter, cursor }, signal);
}

function buildFirstPageQuery(filter: NewsFilter) {
  return queryOptions({
    queryKey: [PUBLIC_SCOPE, "news", "list", filter],
    queryFn: ({ signal }) => fetchFeedPage(filter, null, signal),
  });
}

function buildOlderPagesQuery(filter: NewsFilter, firstPage: NewsPage | undefined) {
  const cursor = firstPage?.nextCursor ?? null;
  return infiniteQueryOptions({
    queryKey: [PUBLIC_SCOPE, "news", "list", filter, cursor],
    queryFn: ({ pageParam, signal }) => fetchFeedPage(filter, pageParam, signal),
    initialPageParam: cursor,
    getNextPageParam: (page) => page.nextCursor,
    // `fetchNextPage` starts it. From then on, it is refetched like any other query.
    enabled: (query) => query.state.data !== undefined,
    meta: { isMemoryOnly: true },
  });
}

/** Returns the most recently fetched copy of the article `newsId` in the loaded lists. */
export function findListedArticle(
  newsId: string,
): { article: Article; updatedAt: number } | undefined {
  const copies = NEWS_FILTERS.flatMap((filter) => {
    const firstPage = queryClient.getQueryState(buildFirstPageQuery(filter).queryKey);
    if (!firstPage?.data) return [];
    const olderPages = queryClient.getQueryData(
      buildOlderPagesQuery(filter, firstPage.data).queryKey,
    );
    return [firstPage.data, ...(olderPages?.pages ?? [])]
      .flatMap((page) => page.items)
      .filter(({ id }) => id === newsId)
      .map((article) => ({ article, updatedAt: firstPage.dataUpdatedAt }));
  });
  return copies.sort((left, right) => right.updatedAt - left.updatedAt)[0];
}

/** Reads the news list. Only its first page is stored, so the cache entry stays bounded. */
export function useNewsFeed(filter: NewsFilter): PagedQuery<Article> {
  const firstPage = useQuery(buildFirstPageQuery(filter));
  const olderPages = useInfiniteQuery(buildOlderPagesQuery(filter, firstPage.data));
  const pages = firstPage.data && [firstPage.data, ...(olderPages.data?.pages ?? [])];

  return {
    data: pages?.flatMap((page) => page.items),
    dataUpdatedAt: firstPage.dataUpdatedAt,
    error: firstPage.error,
    refetch: firstPage.refetch,
    hasNextPage: Boolean(pages?.at(-1)?.nextCursor),
    isFetchingNextPage: olderPages.isFetching,
    isFetchNextPageError: olderPages.isError,
    fetchNextPage: olderPages.fetchNextPage,
  };
}
