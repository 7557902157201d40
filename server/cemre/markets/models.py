from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base, PrimaryKey, Timestamp

DEFAULT_ITEM_ORDER = 1000
PRICE_TYPE = Numeric(13, 4)


class MarketCategory(StrEnum):
    EXCHANGE = auto()
    WHOLESALE = auto()
    FERTILIZER = auto()
    FEED = auto()
    MEDICINE = auto()
    MEAT = auto()
    MILK = auto()
    EGGS = auto()
    FUEL = auto()


class PriceItem(Base):
    __tablename__ = "price_items"
    __table_args__ = (UniqueConstraint("category", "key"),)

    id: Mapped[PrimaryKey]
    category: Mapped[MarketCategory]
    # From `build_item_key`: every spelling of one name, unit and source has the same key.
    key: Mapped[str]
    name: Mapped[str]
    name_en: Mapped[str | None]
    unit: Mapped[str]
    source: Mapped[str]
    source_en: Mapped[str | None]
    order: Mapped[int] = mapped_column(default=DEFAULT_ITEM_ORDER)
    is_withdrawn: Mapped[bool] = mapped_column(default=False)


class PriceQuote(Base):
    """The price of an item on one day."""

    __tablename__ = "price_quotes"
    __table_args__ = (
        CheckConstraint("price > 0", name="positive_price"),
        CheckConstraint("price BETWEEN min_price AND max_price", name="price_within_range"),
    )

    item_id: Mapped[UUID] = mapped_column(ForeignKey("price_items.id"), primary_key=True)
    quoted_on: Mapped[date] = mapped_column(primary_key=True)
    price: Mapped[Decimal] = mapped_column(PRICE_TYPE)
    min_price: Mapped[Decimal | None] = mapped_column(PRICE_TYPE)
    max_price: Mapped[Decimal | None] = mapped_column(PRICE_TYPE)
    updated_at: Mapped[Timestamp]
