import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cemre.budget.models import EntryType, ProductKind
from cemre.core.schemas import Money, PositiveAmount, TrimmedText
from cemre.sync.record_schemas import RecordRead, RecordWrite

Label = Annotated[TrimmedText, Field(max_length=40)]


class ProductWrite(RecordWrite):
    name: Label
    kind: ProductKind


class ProductRead(RecordRead):
    name: str
    kind: ProductKind


class BudgetEntryWrite(RecordWrite):
    product_id: UUID
    field_id: UUID | None = None
    type: EntryType
    category: Label
    amount: PositiveAmount
    date: datetime.date = Field(ge=datetime.date(2000, 1, 1), le=datetime.date(2099, 12, 31))
    quantity: float | None = Field(default=None, gt=0, lt=1e12)
    unit: Label | None = None
    note: str | None = Field(default=None, max_length=500)


class BudgetEntryRead(RecordRead):
    product_id: UUID
    field_id: UUID | None
    type: EntryType
    category: str
    amount: Money
    date: datetime.date
    quantity: float | None
    unit: str | None
    note: str | None
