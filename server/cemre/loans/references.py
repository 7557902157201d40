"""The number in a drawdown's reference, which must reveal nothing about other customers."""

from datetime import timedelta
from secrets import randbelow
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from cemre.core.clock import get_current_time
from cemre.loans.models import Drawdown

MAX_SEQUENCE_STEP = 1_000_000_000


def generate_sequence_number(database: Session, *, user_id: UUID) -> int:
    """Return a random number above the user's previous ones. The caller holds `lock_user`."""
    last_number = database.scalar(
        select(func.max(Drawdown.sequence_number)).filter_by(user_id=user_id)
    )
    # A reference also holds its date, so only the drawdowns of the last day can collide with it.
    is_recent = Drawdown.created_at > get_current_time() - timedelta(days=1)
    while True:
        number = (last_number or 0) + 1 + randbelow(MAX_SEQUENCE_STEP)
        if not database.scalar(
            select(exists().where(is_recent, Drawdown.sequence_number == number))
        ):
            return number
