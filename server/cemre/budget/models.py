import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cemre.sync.models import RecordKind, SyncedRecord


class ProductKind(StrEnum):
    PLANT = auto()
    ANIMAL = auto()


class EntryType(StrEnum):
    INCOME = auto()
    EXPENSE = auto()


class Product(SyncedRecord):
    record_kind = RecordKind.PRODUCT
    __tablename__ = "products"

    name: Mapped[str]
    kind: Mapped[ProductKind]


class BudgetEntry(SyncedRecord):
    record_kind = RecordKind.BUDGET_ENTRY
    __tablename__ = "budget_entries"
    __table_args__ = (CheckConstraint("amount > 0", name="positive_amount"),)

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    field_id: Mapped[UUID | None] = mapped_column(ForeignKey("fields.id"), index=True)
    type: Mapped[EntryType]
    category: Mapped[str]
    amount: Mapped[Decimal]
    date: Mapped[datetime.date]
    quantity: Mapped[float | None]
    unit: Mapped[str | None]
    note: Mapped[str | None]
