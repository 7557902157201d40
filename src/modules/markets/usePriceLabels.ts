import { useTranslation } from "react-i18next";

import { isStalePrice } from "../../domain/markets/priceHistory";
import { useFormatPrice } from "../../domain/markets/useFormatPrice";
import type { PriceItem } from "../../domain/markets/usePrices";
import { useCurrentTime } from "../../shared/hooks/useCurrentTime";
import { useFormatters } from "../../shared/i18n/useFormatters";
import { getAgeDays, getIstanbulDate } from "../../shared/utils/dates";
import { getTrend } from "./getTrend";

const MAX_AGE_DAYS_WITHOUT_YEAR = 180;

export function usePriceLabels(item: PriceItem, isFavorite = false) {
  const { t } = useTranslation();
  const { formatDate, formatPercent, formatTime, formatTimestamp } = useFormatters();
  const formatPrice = useFormatPrice();
  const now = useCurrentTime();
  const ageDays = getAgeDays(item.quotedOn, now);
  const isStale = isStalePrice(item, now);

  // A price that was entered on a later day must not carry that day's time.
  const isBackdated = getIstanbulDate(item.updatedAt) !== item.quotedOn;
  const updateTime = isBackdated ? formatDate(item.quotedOn) : formatTimestamp(item.updatedAt);

  function formatShortUpdateTime(): string {
    if (ageDays === 0) return formatTime(item.updatedAt);
    if (ageDays === 1) return t("common.yesterday");
    return formatDate(item.quotedOn, ageDays > MAX_AGE_DAYS_WITHOUT_YEAR ? "medium" : "short");
  }

  const percent = formatPercent(Math.abs(item.changePct ?? 0), { fractionDigits: 2 });
  const accessibilityLabel = [
    item.name,
    isFavorite && t("markets.favorite.label"),
    isStale && t("markets.stale.label"),
    `${formatPrice(item.price)} / ${item.unit}`,
    t(`markets.change.${getTrend(item.changePct).direction}`, { percent }),
    item.source,
    updateTime,
  ]
    .filter(Boolean)
    .join(", ");

  return {
    ageDays,
    isStale,
    updateTime,
    shortUpdateTime: formatShortUpdateTime(),
    accessibilityLabel,
  };
}
