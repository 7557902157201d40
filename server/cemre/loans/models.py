from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cemre.core.clock import ISTANBUL, get_current_date
from cemre.core.models import Base, OwnerId, PrimaryKey, Timestamp
from cemre.loans.references import generate_reference
from cemre.loans.schedule import Quote, compute_quote
from cemre.loans.terms import LoanPurpose, RepaymentPlan
from cemre.users.models import User

# A fraction: 0.03 is 3%.
Rate = Annotated[Decimal, mapped_column(Numeric(7, 6))]


class ApplicationStatus(StrEnum):
    SUBMITTED = auto()
    UNDER_REVIEW = auto()
    APPROVED = auto()
    REJECTED = auto()
    CANCELLED = auto()


OPEN_STATUSES = (ApplicationStatus.SUBMITTED, ApplicationStatus.UNDER_REVIEW)


@dataclass(frozen=True)
class StatusChange:
    status: ApplicationStatus
    changed_at: datetime


class OfferStatus(StrEnum):
    READY = auto()
    PARTIALLY_USED = auto()
    USED = auto()
    EXPIRED = auto()


class LoanRate(Base):
    """The indicative monthly interest rate of a purpose, and the BSMV rate on its interest."""

    __tablename__ = "loan_rates"

    purpose: Mapped[LoanPurpose] = mapped_column(primary_key=True)
    rate: Mapped[Rate]
    bsmv_rate: Mapped[Rate]


class LoanApplication(Base):
    __tablename__ = "loan_applications"
    __table_args__ = (
        UniqueConstraint("user_id", "client_request_id"),
        Index(
            "uq_loan_applications_open_purpose",
            "user_id",
            "purpose",
            unique=True,
            postgresql_where=text("status IN ('submitted', 'under_review')"),
        ),
        Index(None, "status", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    client_request_id: Mapped[UUID]
    purpose: Mapped[LoanPurpose]
    amount: Mapped[Decimal]
    term_months: Mapped[int]
    repayment_plan: Mapped[RepaymentPlan]
    field_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("fields.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.SUBMITTED)
    rejection_reason: Mapped[str | None]
    # The alert about the current status. Not a foreign key, because expired alerts are pruned.
    alert_id: Mapped[UUID | None]
    created_at: Mapped[Timestamp]
    review_started_at: Mapped[datetime | None]
    # The time of the latest status change.
    updated_at: Mapped[Timestamp]

    customer: Mapped[User] = relationship()
    offer: Mapped["LoanOffer | None"] = relationship(lazy="selectin")

    @property
    def timeline(self) -> list[StatusChange]:
        changes = [StatusChange(ApplicationStatus.SUBMITTED, self.created_at)]
        if self.review_started_at is not None:
            changes.append(StatusChange(ApplicationStatus.UNDER_REVIEW, self.review_started_at))
        if self.status not in OPEN_STATUSES:
            changes.append(StatusChange(self.status, self.updated_at))
        return changes


class LoanOffer(Base):
    """An approved loan. Only `remaining_amount` changes after its creation."""

    __tablename__ = "loan_offers"
    __table_args__ = (
        CheckConstraint("remaining_amount BETWEEN 0 AND approved_amount", name="remaining_amount"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    # None for a loan that the bank approved without an application in the app.
    application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("loan_applications.id"), unique=True
    )
    purpose: Mapped[LoanPurpose]
    approved_amount: Mapped[Decimal]
    remaining_amount: Mapped[Decimal]
    rate: Mapped[Rate]
    bsmv_rate: Mapped[Rate]
    term_months: Mapped[int]
    repayment_plan: Mapped[RepaymentPlan]
    # The last date on which the offer can be drawn.
    expires_at: Mapped[date]
    created_at: Mapped[Timestamp]

    @property
    def status(self) -> OfferStatus:
        if self.remaining_amount == 0:
            return OfferStatus.USED
        if self.expires_at < get_current_date():
            return OfferStatus.EXPIRED
        if self.remaining_amount < self.approved_amount:
            return OfferStatus.PARTIALLY_USED
        return OfferStatus.READY

    def quote_drawdown(self, *, amount: Decimal, start_date: date) -> Quote:
        return compute_quote(
            amount=amount,
            rate=self.rate,
            bsmv_rate=self.bsmv_rate,
            term_months=self.term_months,
            repayment_plan=self.repayment_plan,
            start_date=start_date,
        )


class Drawdown(Base):
    """A completed drawdown. A refused or abandoned request leaves no row."""

    __tablename__ = "drawdowns"
    __table_args__ = (
        UniqueConstraint("user_id", "client_request_id"),
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    # Orders one customer's drawdowns whatever the clocks say.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    reference: Mapped[str] = mapped_column(unique=True, default=generate_reference)
    user_id: Mapped[OwnerId]
    client_request_id: Mapped[UUID]
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("loan_offers.id"), index=True)
    amount: Mapped[Decimal]
    # Copies, not foreign keys: a snapshot removes a closed account or a repaid liability.
    account_id: Mapped[UUID]
    account_name: Mapped[str]
    account_iban: Mapped[str | None]
    liability_id: Mapped[UUID]
    account_balance_after: Mapped[Decimal]
    offer_remaining_after: Mapped[Decimal]
    created_at: Mapped[Timestamp]

    customer: Mapped[User] = relationship()
    offer: Mapped[LoanOffer] = relationship(lazy="selectin")

    @property
    def purpose(self) -> LoanPurpose:
        return self.offer.purpose

    @property
    def start_date(self) -> date:
        return self.created_at.astimezone(ISTANBUL).date()

    @property
    def quote(self) -> Quote:
        return self.offer.quote_drawdown(amount=self.amount, start_date=self.start_date)
