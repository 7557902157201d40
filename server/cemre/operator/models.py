from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base, PrimaryKey, Timestamp


class OperatorScope(StrEnum):
    CUSTOMERS = auto()
    BANK_DATA = auto()
    LOANS = auto()
    CONTENT = auto()
    TICKETS = auto()
    AUDIT = auto()


class OperatorKey(Base):
    __tablename__ = "operator_keys"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    key_digest: Mapped[str] = mapped_column(unique=True)
    scopes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[Timestamp]
    revoked_at: Mapped[datetime | None]


class SnapshotCheckpoint(Base):
    """The position of the latest snapshot applied to a customer's ledger."""

    __tablename__ = "snapshot_checkpoints"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    snapshot_at: Mapped[datetime]
    # The `sequence_number` of the last booked drawdown, or 0 for none.
    drawdown_sequence_number: Mapped[int] = mapped_column(BigInteger)
