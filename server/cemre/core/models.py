"""The declarative base and column types shared by all tables."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from cemre.core.clock import get_current_time

CONSTRAINT_NAMES = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMES),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Decimal: Numeric(16, 2),
            # Stored as the member's value in a varchar, so a new member needs no migration.
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=40,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
OwnerId = Annotated[UUID, mapped_column(ForeignKey("users.id"), index=True)]
Timestamp = Annotated[datetime, mapped_column(default=get_current_time)]
