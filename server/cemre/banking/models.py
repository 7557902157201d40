"""A customer's ledger. Every transaction that changes it calls `lock_user` first."""

from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base, OwnerId, PrimaryKey
from cemre.loans.terms import LOAN_CURRENCY, LoanPurpose


class AccountKind(StrEnum):
    DEPOSIT = auto()
    INVESTMENT = auto()


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    kind: Mapped[AccountKind]
    name: Mapped[str]
    # Compact form, without spaces. An investment account can have none.
    iban: Mapped[str | None]
    balance: Mapped[Decimal]
    # An ISO 4217 code.
    currency: Mapped[str]

    @property
    def accepts_drawdowns(self) -> bool:
        return self.kind is AccountKind.DEPOSIT and self.currency == LOAN_CURRENCY


class Liability(Base):
    """A loan in TRY, written by the bank's systems or created by a drawdown."""

    __tablename__ = "liabilities"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    product: Mapped[str]
    principal: Mapped[Decimal]
    outstanding: Mapped[Decimal]
    next_due_date: Mapped[date]
    next_instalment: Mapped[Decimal]
    # Set by the drawdown that created the liability. A snapshot leaves both unchanged.
    drawdown_id: Mapped[UUID | None] = mapped_column(ForeignKey("drawdowns.id"), unique=True)
    purpose: Mapped[LoanPurpose | None]
