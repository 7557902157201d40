from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base, PrimaryKey


class PolicyType(StrEnum):
    LIFE = auto()
    NON_LIFE = auto()


class PolicyStatus(StrEnum):
    ACTIVE = auto()
    EXPIRED = auto()
    CANCELLED = auto()


class Policy(Base):
    __tablename__ = "policies"
    __table_args__ = (UniqueConstraint("user_id", "policy_no"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    policy_no: Mapped[str]
    type: Mapped[PolicyType]
    product: Mapped[str]
    insurer: Mapped[str | None]
    start_date: Mapped[date]
    # The last date of cover.
    end_date: Mapped[date]
    status: Mapped[PolicyStatus]
    premium: Mapped[Decimal]
    insured_amount: Mapped[Decimal | None]
