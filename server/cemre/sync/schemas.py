from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from cemre.budget.schemas import BudgetEntryRead, ProductRead
from cemre.core.schemas import ResponseModel
from cemre.fields.schemas import FieldRead
from cemre.notes.schemas import NoteRead
from cemre.sync.models import RecordKind
from cemre.sync.record_schemas import Tombstone


class FieldChange(ResponseModel):
    kind: Literal[RecordKind.FIELD]
    record: FieldRead | Tombstone


class NoteChange(ResponseModel):
    kind: Literal[RecordKind.NOTE]
    record: NoteRead | Tombstone


class ProductChange(ResponseModel):
    kind: Literal[RecordKind.PRODUCT]
    record: ProductRead | Tombstone


class BudgetEntryChange(ResponseModel):
    kind: Literal[RecordKind.BUDGET_ENTRY]
    record: BudgetEntryRead | Tombstone


Change = Annotated[
    FieldChange | NoteChange | ProductChange | BudgetEntryChange, Field(discriminator="kind")
]


class ChangePage(ResponseModel):
    items: list[Change]
    # Never null: the app stores it for its next pull.
    next_cursor: str
    has_more: bool
    server_time: datetime
