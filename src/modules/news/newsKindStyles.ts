import type { NewsKind } from "../../domain/news/useArticle";
import type { IconName } from "../../shared/components/Icon";
import type { Tone } from "../../shared/styles/colors";

export const NEWS_KIND_STYLES: Record<NewsKind, { icon: IconName; tone: Tone }> = {
  news: { icon: "newspaper", tone: "info" },
  announcement: { icon: "megaphone", tone: "warning" },
};
