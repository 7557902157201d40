import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { resolveApiUrl } from "../../services/api/apiClient";
import {
  fetchArticle,
  type Article,
  type NewsKind,
  type NewsSummary,
} from "../../services/news/newsApi";
import { hasErrorCode } from "../../shared/utils/ApiError";
import { PUBLIC_SCOPE, queryClient } from "../cache/queryClient";
import { findListedArticle } from "./useNewsFeed";

export type { Article, NewsKind, NewsSummary };
export { resolveApiUrl as resolveImageUrl };

function buildArticleQuery(newsId: string) {
  return queryOptions({
    queryKey: [PUBLIC_SCOPE, "news", "article", newsId],
    // Null replaces the cached text, so a withdrawn article does not return when offline.
    queryFn: ({ signal }) =>
      fetchArticle(newsId, signal).catch((error: unknown) => {
        if (hasErrorCode(error, "not_found")) return null;
        throw error;
      }),
  });
}

/** Reads an article, starting from its copy in a loaded list. The data is null once withdrawn. */
export function useArticle(newsId: string): UseQueryResult<Article | null> {
  return useQuery({
    ...buildArticleQuery(newsId),
    initialData: () => findListedArticle(newsId)?.article,
    initialDataUpdatedAt: () => findListedArticle(newsId)?.updatedAt,
  });
}

/** Caches the article of a summary that came without its body, for reading offline. */
export function usePrefetchArticle(item: NewsSummary | Article): void {
  const hasBody = "body" in item;
  useEffect(() => {
    if (!hasBody) void queryClient.prefetchQuery(buildArticleQuery(item.id));
  }, [item.id, hasBody]);
}
