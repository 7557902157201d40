from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base


class CardLoan(Base):
    __tablename__ = "card_loans"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    total_limit: Mapped[Decimal]
    used_amount: Mapped[Decimal]
    # The bank's own figure, which can differ from total_limit - used_amount.
    available_limit: Mapped[Decimal]
    synced_at: Mapped[datetime]
