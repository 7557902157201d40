"""Base classes for the bodies of synced records."""

from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Query
from pydantic import AfterValidator, AwareDatetime, Field

from cemre.core.schemas import RequestModel, ResponseModel

RecordTimestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]


DeletionTimestamp = Annotated[RecordTimestamp, Query(alias="updatedAt")]


class RecordWrite(RequestModel):
    updated_at: RecordTimestamp
    # Read only when the record is new. It defaults to, and never exceeds, `updated_at`.
    created_at: RecordTimestamp | None = None


class RecordRead(ResponseModel):
    id: UUID
    created_at: datetime
    updated_at: datetime


class Tombstone(ResponseModel):
    id: UUID
    updated_at: datetime
    is_deleted: Literal[True]
