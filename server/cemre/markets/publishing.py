"""Writes to price items and quotes, for the operator routes and the importer."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Boolean, delete, func, literal_column, select, tuple_
from sqlalchemy.orm import Session

from cemre.core.bulk_insert import build_bulk_insert
from cemre.core.clock import get_current_time
from cemre.core.errors import NotFoundError
from cemre.core.events import EventTopic, publish_event
from cemre.core.rows import lock_table, update_row
from cemre.core.text_folding import fold_text
from cemre.markets.errors import DuplicatePriceItemError, PriceItemLimitError
from cemre.markets.models import MarketCategory, PriceItem, PriceQuote
from cemre.markets.schemas import PriceItemWrite
from cemre.operator.value_types import UpsertCounts

# A category is one response and one cache entry on the phone.
MAX_ITEMS_PER_CATEGORY = 1000
# In the RETURNING clause of an upsert, the system column xmax is 0 only for an inserted row.
IS_INSERTED_ROW = literal_column("xmax = 0", Boolean)


class Quote(NamedTuple):
    quoted_on: date
    price: Decimal
    min_price: Decimal | None = None
    max_price: Decimal | None = None


class ListedPrice(NamedTuple):
    name: str
    unit: str
    quote: Quote


def build_item_key(*, name: str, unit: str, source: str) -> str:
    """Ignore case, Turkish letters and spaces: `ÇİLEK ( DÖKME )` is `Cilek (dokme)`."""
    return " ".join(fold_text(text).replace(" ", "") for text in (name, unit, source))


def enforce_item_limit(database: Session, *, category: MarketCategory, added_count: int) -> None:
    """The caller holds `lock_table`, so that concurrent writes cannot exceed the limit."""
    is_published = (PriceItem.category == category) & ~PriceItem.is_withdrawn
    item_count = added_count + database.scalars(select(func.count()).where(is_published)).one()
    if item_count > MAX_ITEMS_PER_CATEGORY:
        raise PriceItemLimitError(
            f"category {category} would have {item_count} items; "
            f"the limit is {MAX_ITEMS_PER_CATEGORY}"
        )


def list_items(database: Session, *, category: MarketCategory) -> Sequence[PriceItem]:
    statement = select(PriceItem).filter_by(category=category)
    return database.scalars(statement.order_by(PriceItem.order, PriceItem.key)).all()


def get_item(database: Session, *, item_id: UUID) -> PriceItem:
    item = database.get(PriceItem, item_id)
    if item is None:
        raise NotFoundError(f"item_id={item_id} not found")
    return item


def save_item(database: Session, item: PriceItem, *, body: PriceItemWrite) -> PriceItem:
    """Write `body` to a new or stored `item`."""
    lock_table(database, PriceItem)
    key = build_item_key(name=body.name, unit=body.unit, source=body.source)
    stored_id = database.scalar(select(PriceItem.id).filter_by(category=body.category, key=key))
    if stored_id not in (None, item.id):
        raise DuplicatePriceItemError(f"item_id={stored_id} has the same key")
    if item.category != body.category:
        enforce_item_limit(database, category=body.category, added_count=1)
    update_row(item, dict(body))
    item.key = key
    database.add(item)
    database.flush()
    publish_event(database, EventTopic.MARKETS)
    return item


def withdraw_item(database: Session, *, item_id: UUID) -> None:
    get_item(database, item_id=item_id).is_withdrawn = True
    publish_event(database, EventTopic.MARKETS)


def restore_item(database: Session, *, item_id: UUID) -> None:
    lock_table(database, PriceItem)
    item = get_item(database, item_id=item_id)
    if item.is_withdrawn:
        enforce_item_limit(database, category=item.category, added_count=1)
        item.is_withdrawn = False
        publish_event(database, EventTopic.MARKETS)


def upsert_quotes(database: Session, quotes: Sequence[tuple[UUID, Quote]]) -> UpsertCounts:
    """Store (item id, quote) pairs. An unchanged quote keeps its `updated_at`."""
    now = get_current_time()
    rows = [{"item_id": item_id, "updated_at": now, **quote._asdict()} for item_id, quote in quotes]
    statement = build_bulk_insert(PriceQuote, rows)
    new = statement.excluded
    stored_prices = tuple_(PriceQuote.price, PriceQuote.min_price, PriceQuote.max_price)
    creation_flags = database.scalars(
        statement.on_conflict_do_update(
            index_elements=[PriceQuote.item_id, PriceQuote.quoted_on],
            set_={name: new[name] for name in ("price", "min_price", "max_price", "updated_at")},
            where=stored_prices.is_distinct_from(tuple_(new.price, new.min_price, new.max_price)),
        ).returning(IS_INSERTED_ROW)
    ).all()
    if creation_flags:
        publish_event(database, EventTopic.MARKETS)
    return UpsertCounts(
        created_count=creation_flags.count(True),
        updated_count=creation_flags.count(False),
        unchanged_count=len(quotes) - len(creation_flags),
    )


def delete_quote(database: Session, *, item_id: UUID, quoted_on: date) -> None:
    item = get_item(database, item_id=item_id)
    database.execute(delete(PriceQuote).filter_by(item_id=item.id, quoted_on=quoted_on))
    publish_event(database, EventTopic.MARKETS)


def upsert_listed_prices(
    database: Session, prices: Sequence[ListedPrice], *, category: MarketCategory, source: str
) -> UpsertCounts:
    """Store the quotes of a price list, creating the items that do not exist."""
    lock_table(database, PriceItem)
    labels = dict.fromkeys((price.name, price.unit) for price in prices)
    keys = {
        (name, unit): build_item_key(name=name, unit=unit, source=source) for name, unit in labels
    }
    items = {item.key: item for item in list_items(database, category=category)}
    enforce_item_limit(database, category=category, added_count=len({*keys.values()} - {*items}))
    for (name, unit), key in keys.items():
        if key not in items:
            items[key] = PriceItem(category=category, key=key, name=name, unit=unit, source=source)
            database.add(items[key])
    database.flush()
    item_ids = {label: items[key].id for label, key in keys.items()}
    return upsert_quotes(database, [(item_ids[name, unit], quote) for name, unit, quote in prices])
