from datetime import datetime
from enum import StrEnum, auto
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base, OwnerId, PrimaryKey, Timestamp


class RecordKind(StrEnum):
    FIELD = auto()
    NOTE = auto()
    PRODUCT = auto()
    BUDGET_ENTRY = auto()


class SyncedRecord(Base):
    """The columns of a record that the phone edits offline."""

    __abstract__ = True
    record_kind: ClassVar[RecordKind]

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]


class RecordVersion(Base):
    """The latest write of a record in its owner's change feed; after a deletion, its tombstone."""

    __tablename__ = "record_versions"
    __table_args__ = (UniqueConstraint("user_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[RecordKind]
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    is_deleted: Mapped[bool]
