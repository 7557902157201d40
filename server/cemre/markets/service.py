"""Published prices, as the app reads them."""

from collections import defaultdict
from datetime import date, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, select, true
from sqlalchemy.orm import Session

from cemre.core.language import Language, select_translation
from cemre.markets.models import MarketCategory, PriceItem, PriceQuote
from cemre.markets.schemas import PriceItemRead, PricePoint, PriceSummary
from cemre.markets.units import translate_unit

HISTORY_DAY_COUNT = 30
HEADLINE_PRICE_COUNT = 2


class QuoteRow(NamedTuple):
    quoted_on: date
    price: Decimal
    min_price: Decimal | None
    max_price: Decimal | None
    updated_at: datetime


def list_prices(
    database: Session, *, category: MarketCategory, language: Language, limit: int | None = None
) -> list[PriceItemRead]:
    items = database.scalars(
        select(PriceItem)
        .filter_by(category=category, is_withdrawn=False)
        .where(exists().where(PriceQuote.item_id == PriceItem.id))
        .order_by(PriceItem.order, PriceItem.key)
        .limit(limit)
    ).all()
    quotes = fetch_latest_quotes(database, item_ids=[item.id for item in items])
    return [build_price(item, quotes[item.id], language) for item in items if item.id in quotes]


def list_headline_prices(database: Session, *, language: Language) -> list[PriceSummary]:
    """Return the exchange prices that come first in the operator's order."""
    prices = list_prices(
        database, category=MarketCategory.EXCHANGE, language=language, limit=HEADLINE_PRICE_COUNT
    )
    return [PriceSummary(**dict(price)) for price in prices]


def fetch_latest_quotes(database: Session, *, item_ids: list[UUID]) -> dict[UUID, list[QuoteRow]]:
    """Return up to `HISTORY_DAY_COUNT` quotes of each item, newest first."""
    latest_quotes = (
        select(*(getattr(PriceQuote, name) for name in QuoteRow._fields))
        .where(PriceQuote.item_id == PriceItem.id)
        .order_by(PriceQuote.quoted_on.desc())
        .limit(HISTORY_DAY_COUNT)
        .lateral()
    )
    rows = database.execute(
        select(PriceItem.id, latest_quotes)
        .join(latest_quotes, true())
        .where(PriceItem.id.in_(item_ids))
        .order_by(latest_quotes.c.quoted_on.desc())
    )
    quotes = defaultdict(list)
    for item_id, *values in rows:
        quotes[item_id].append(QuoteRow(*values))
    return quotes


def compute_change_percent(price: Decimal, previous_price: Decimal) -> float:
    percent = (price - previous_price) / previous_price * 100
    return float(percent.quantize(Decimal("0.01"), ROUND_HALF_UP))


def build_price(item: PriceItem, quotes: list[QuoteRow], language: Language) -> PriceItemRead:
    latest = quotes[0]
    points = [PricePoint(date=quote.quoted_on, price=quote.price) for quote in reversed(quotes)]
    previous = points[-2] if len(points) > 1 else None
    first_date = latest.quoted_on - timedelta(days=HISTORY_DAY_COUNT - 1)
    return PriceItemRead(
        id=item.id,
        category=item.category,
        name=select_translation(language, item.name, item.name_en),
        unit=translate_unit(item.unit, language),
        source=select_translation(language, item.source, item.source_en),
        change_pct=compute_change_percent(latest.price, previous.price) if previous else None,
        previous=previous,
        history=[point for point in points if point.date >= first_date],
        **latest._asdict(),
    )
