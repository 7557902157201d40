import { useTranslation } from "react-i18next";

import { computePriceHistory } from "../../../domain/markets/priceHistory";
import { useFormatPrice } from "../../../domain/markets/useFormatPrice";
import type { PriceItem } from "../../../domain/markets/usePrices";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { useCurrentTime } from "../../../shared/hooks/useCurrentTime";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { CalendarDate } from "../../../shared/utils/dates";
import { getAgeDays } from "../../../shared/utils/dates";

export function PriceStatistics({ item }: { item: PriceItem }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatPrice = useFormatPrice();
  const now = useCurrentTime();
  const { points, firstPoint, lowPrice, highPrice } = computePriceHistory(item);

  function getDateLabel(date: CalendarDate): string {
    return getAgeDays(date, now) === 1
      ? t("markets.detail.yesterdayPrice")
      : t("markets.detail.datePrice", { date: formatDate(date, "dayMonth") });
  }

  const rows: [label: string, price: number][] = [];
  if (item.minPrice !== null) rows.push([t("markets.detail.dayMinimum"), item.minPrice]);
  if (item.maxPrice !== null) rows.push([t("markets.detail.dayMaximum"), item.maxPrice]);
  if (item.previous) rows.push([getDateLabel(item.previous.date), item.previous.price]);
  if (points.length > 2) {
    rows.push(
      [getDateLabel(firstPoint.date), firstPoint.value],
      [t("markets.detail.periodLow"), lowPrice],
      [t("markets.detail.periodHigh"), highPrice],
    );
  }
  if (rows.length === 0) return null;

  return (
    <ListGroup>
      {rows.map(([label, price]) => (
        <KeyValueRow key={label} label={label} value={formatPrice(price)} />
      ))}
    </ListGroup>
  );
}
