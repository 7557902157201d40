from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ARRAY, Text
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
