import { requestApi } from "../api/apiClient";
import type { ResponseBody, Schemas } from "../api/apiTypes";

export type NewsKind = Schemas["NewsKind"];
export type Article = Schemas["NewsItemRead"];
export type NewsSummary = Omit<Article, "body">;
export type NewsPage = ResponseBody<"get", "/news">;

export function fetchNewsPage(
  query: { kind?: NewsKind; cursor?: string | null },
  signal: AbortSignal,
): Promise<NewsPage> {
  return requestApi("get", "/news", { query, signal });
}

export function fetchArticle(newsId: string, signal: AbortSignal): Promise<Article> {
  return requestApi("get", "/news/{news_id}", { path: { news_id: newsId }, signal });
}
