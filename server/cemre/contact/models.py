from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cemre.core.models import Base, PrimaryKey, Timestamp
from cemre.users.models import User


class AppModule(StrEnum):
    CARD_LOAN = auto()
    BANKING = auto()
    FIELDS = auto()
    BUDGET = auto()
    MARKETS = auto()
    NEWS = auto()
    USEFUL_INFO = auto()
    INSURANCE = auto()
    CONTACT = auto()


class TicketType(StrEnum):
    REQUEST = auto()
    SUGGESTION = auto()


class TicketStatus(StrEnum):
    OPEN = auto()
    ANSWERED = auto()
    CLOSED = auto()


class ContactTicket(Base):
    __tablename__ = "contact_tickets"
    __table_args__ = (
        UniqueConstraint("user_id", "client_request_id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_request_id: Mapped[UUID]
    module: Mapped[AppModule]
    type: Mapped[TicketType]
    message: Mapped[str]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.OPEN)
    reply: Mapped[str | None]
    created_at: Mapped[Timestamp]
    answered_at: Mapped[datetime | None]
    # The earliest time of the next delivery attempt; None once the mail is delivered.
    mail_due_at: Mapped[datetime | None] = mapped_column(index=True)

    customer: Mapped[User] = relationship()
