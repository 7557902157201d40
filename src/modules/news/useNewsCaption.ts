import { useTranslation } from "react-i18next";

import type { NewsSummary } from "../../domain/news/useArticle";
import { useCurrentTime } from "../../shared/hooks/useCurrentTime";
import { useFormatters } from "../../shared/i18n/useFormatters";
import { getIstanbulDate, toIstanbulTime } from "../../shared/utils/dates";

/** Returns the kind and age of an item: `Haber · 2 saat önce`. */
export function useNewsCaption({ kind, publishedAt }: NewsSummary): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = toIstanbulTime(useCurrentTime());
  const publicationTime = toIstanbulTime(publishedAt);

  function formatAge(): string {
    const minuteCount = now.diff(publicationTime, "minute");
    if (minuteCount < 1) return t("news.age.now");
    if (minuteCount < 60) return t("news.age.minutes", { minuteCount });
    if (publicationTime.isSame(now, "day")) {
      return t("news.age.hours", { hourCount: now.diff(publicationTime, "hour") });
    }
    if (publicationTime.add(1, "day").isSame(now, "day")) return t("news.age.yesterday");
    const isThisYear = publicationTime.isSame(now, "year");
    return formatDate(getIstanbulDate(publishedAt), isThisYear ? "dayMonth" : "long");
  }

  return `${t(`news.kinds.${kind}`)} · ${formatAge()}`;
}
