from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    PlainSerializer,
    WithJsonSchema,
    model_validator,
)

from cemre.core.clock import get_current_date
from cemre.core.schemas import ResponseModel, TrimmedText, require_decimal_format
from cemre.markets.models import DEFAULT_ITEM_ORDER, MarketCategory
from cemre.markets.units import MAX_UNIT_LENGTH, normalize_unit
from cemre.operator.value_types import OperatorRequest

PRICE_PATTERN = r"^[0-9]{1,9}(\.[0-9]{1,4})?$"
MIN_QUOTE_DATE = date(2000, 1, 1)
MAX_LABEL_LENGTH = 80


def validate_quote_date(quoted_on: date) -> date:
    if not MIN_QUOTE_DATE <= quoted_on <= get_current_date():
        raise ValueError(f"expected a date from {MIN_QUOTE_DATE} to today")
    return quoted_on


def validate_price_range(
    price: Decimal, min_price: Decimal | None, max_price: Decimal | None
) -> None:
    if min_price and max_price and min_price > max_price:
        raise ValueError(
            f"minimum {min_price.normalize():f} is above maximum {max_price.normalize():f}"
        )
    if min_price and price < min_price:
        raise ValueError(f"price {price.normalize():f} is below minimum {min_price.normalize():f}")
    if max_price and price > max_price:
        raise ValueError(f"price {price.normalize():f} is above maximum {max_price.normalize():f}")


Price = Annotated[Decimal, PlainSerializer(lambda price: f"{price:.4f}", return_type=str)]
PriceInput = Annotated[
    Decimal,
    Field(gt=0),
    require_decimal_format(PRICE_PATTERN, "a decimal string with at most 9 digits and 4 decimals"),
    WithJsonSchema({"type": "string", "pattern": PRICE_PATTERN}),
]
QuoteDate = Annotated[date, AfterValidator(validate_quote_date)]
Label = Annotated[TrimmedText, Field(max_length=MAX_LABEL_LENGTH)]
Unit = Annotated[
    TrimmedText,
    Field(max_length=MAX_UNIT_LENGTH),
    AfterValidator(normalize_unit),
]


class PricePoint(ResponseModel):
    date: date
    price: Price


class PriceSummary(ResponseModel):
    id: UUID
    category: MarketCategory
    name: str
    unit: str
    source: str
    price: Price
    change_pct: float | None = Field(description="Against the previous quoted day, if any.")
    quoted_on: date = Field(description="The day that the price is for.")
    updated_at: datetime = Field(description="When the price was published or corrected.")


class PriceItemRead(PriceSummary):
    min_price: Price | None
    max_price: Price | None
    previous: PricePoint | None
    history: list[PricePoint] = Field(description="The 30 days up to `quotedOn`, oldest first.")


class PriceItemWrite(OperatorRequest):
    category: MarketCategory
    name: Label
    name_en: Label | None = None
    unit: Unit
    source: Label
    source_en: Label | None = None
    order: int = Field(default=DEFAULT_ITEM_ORDER, ge=0, le=1_000_000)


class OperatorPriceItemRead(ResponseModel):
    id: UUID
    category: MarketCategory
    name: str
    name_en: str | None
    unit: str
    source: str
    source_en: str | None
    order: int
    is_withdrawn: bool


class PriceQuoteWrite(OperatorRequest):
    price: PriceInput
    min_price: PriceInput | None = None
    max_price: PriceInput | None = None

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        validate_price_range(self.price, self.min_price, self.max_price)
        return self
