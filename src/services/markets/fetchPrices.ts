import type { CalendarDate } from "../../shared/utils/dates";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

const HISTORY_DAY_COUNT = 30;
const MS_PER_DAY = 86_400_000;

export type MarketCategory = Schemas["MarketCategory"];

type PriceResponse = Schemas["PriceItemRead"];
type DecimalMember = "price" | "minPrice" | "maxPrice" | "previous" | "history";

/** Prices are lira with up to four decimals. They are displayed, never added up. */
export interface PriceItem extends Omit<PriceResponse, DecimalMember> {
  price: number;
  minPrice: number | null;
  maxPrice: number | null;
  previous: { date: CalendarDate; price: number } | null;
  /** One entry a day up to `quotedOn`, null without a quote. Dates would triple the cache size. */
  dailyPrices: (number | null)[];
}

function parsePriceItem({ history, previous, ...item }: PriceResponse): PriceItem {
  const dailyPrices = new Array<number | null>(HISTORY_DAY_COUNT).fill(null);
  for (const { date, price } of history) {
    const ageDays = (Date.parse(item.quotedOn) - Date.parse(date)) / MS_PER_DAY;
    dailyPrices[HISTORY_DAY_COUNT - 1 - ageDays] = Number(price);
  }
  return {
    ...item,
    price: Number(item.price),
    minPrice: item.minPrice === null ? null : Number(item.minPrice),
    maxPrice: item.maxPrice === null ? null : Number(item.maxPrice),
    previous: previous && { date: previous.date, price: Number(previous.price) },
    dailyPrices,
  };
}

export async function fetchPrices(
  category: MarketCategory,
  signal: AbortSignal,
): Promise<PriceItem[]> {
  const items = await requestApi("get", "/markets/{category}", { path: { category }, signal });
  return items.map(parsePriceItem);
}
