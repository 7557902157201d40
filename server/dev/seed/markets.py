"""Sample prices: a seeded random walk that ends at each price of `price_items.csv`."""

import csv
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from pathlib import Path
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from cemre.core.clock import get_current_date
from cemre.markets.models import MarketCategory, PriceItem
from cemre.markets.publishing import Quote, build_item_key, upsert_quotes
from cemre.markets.service import HISTORY_DAY_COUNT

ITEMS_PATH = Path(__file__).with_name("price_items.csv")
SUNDAY = 7
MISSING_DAY_PROBABILITY = 0.06
# Items whose last quote is this many days old.
STALE_ITEM_AGES = {"Kütlü pamuk": 12, "Çilek": 9}


@dataclass(frozen=True)
class Market:
    source: str
    source_en: str
    # The standard deviation of a relative daily change, and the share of days that have one.
    volatility: float
    change_probability: float


MARKETS = {
    MarketCategory.EXCHANGE: Market("Ova Borsası", "Ova Exchange", 0.008, 1),
    MarketCategory.WHOLESALE: Market("Ova Hali", "Ova Market", 0.035, 1),
    MarketCategory.FERTILIZER: Market("Bayi ortalaması", "Dealer average", 0.008, 0.7),
    MarketCategory.FEED: Market("Bayi ortalaması", "Dealer average", 0.009, 0.7),
    MarketCategory.MEDICINE: Market("Bayi ortalaması", "Dealer average", 0.012, 0.4),
    MarketCategory.MEAT: Market("Bölge ortalaması", "Regional average", 0.006, 0.8),
    MarketCategory.MILK: Market("Bölge ortalaması", "Regional average", 0.006, 0.5),
    MarketCategory.EGGS: Market("Üretici fiyatı", "Producer price", 0.018, 0.6),
    MarketCategory.FUEL: Market("Pompa fiyatı", "Pump price", 0.014, 0.4),
}


def round_price(value: float) -> Decimal:
    """Round as a price list does: to kuruş, to lira from 100, and to ten lira from 1,000."""
    return round(Decimal(value), 2 if value < 100 else 0 if value < 1000 else -1)


def generate_quotes(item: PriceItem, latest_price: float) -> list[Quote]:
    random = Random(item.name)
    market = MARKETS[item.category]
    latest_date = get_current_date() - timedelta(days=STALE_ITEM_AGES.get(item.name, 0))
    range_factors = (0.85, 1.15) if item.category is MarketCategory.WHOLESALE else ()
    price = latest_price
    quotes = []
    for age_days in range(HISTORY_DAY_COUNT):
        quoted_on = latest_date - timedelta(days=age_days)
        is_missing = random.random() < MISSING_DAY_PROBABILITY or quoted_on.isoweekday() == SUNDAY
        if not is_missing or age_days in (0, HISTORY_DAY_COUNT - 1):
            price_range = [round_price(price * factor) for factor in range_factors]
            quotes.append(Quote(quoted_on, round_price(price), *price_range))
        if random.random() < market.change_probability:
            price /= 1 + random.gauss(market.volatility / 5, market.volatility)
    return quotes


def seed_prices(database: Session) -> None:
    quotes: list[tuple[UUID, Quote]] = []
    for order, row in enumerate(csv.DictReader(ITEMS_PATH.read_text("utf-8").splitlines())):
        category = MarketCategory(row["category"])
        market = MARKETS[category]
        item = PriceItem(
            id=uuid4(),
            category=category,
            key=build_item_key(name=row["name"], unit=row["unit"], source=market.source),
            name=row["name"],
            name_en=row["name_en"],
            unit=row["unit"],
            source=market.source,
            source_en=market.source_en,
            order=order,
        )
        database.add(item)
        quotes += [(item.id, quote) for quote in generate_quotes(item, float(row["price"]))]
    database.flush()
    upsert_quotes(database, quotes)
