from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.loans.models import Drawdown


def find_last_drawdown(database: Session, *, user_id: UUID) -> Drawdown | None:
    """Return the drawdown that a snapshot must include. Call `lock_user` first."""
    return database.scalar(
        select(Drawdown)
        .filter_by(user_id=user_id)
        .order_by(Drawdown.sequence_number.desc())
        .limit(1)
    )
