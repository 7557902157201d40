"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from cemre.core.clock import get_current_time
from cemre.core.errors import RateLimitError
from cemre.core.models import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    ends_at: Mapped[datetime] = mapped_column(index=True)


def enforce_rate_limit(database: Session, *, key: str, limit: int, window: timedelta) -> None:
    """Count one request under `key` and raise `RateLimitError` beyond `limit` per `window`.

    The count is part of the caller's transaction, and its row stays locked until that ends.
    """
    now = get_current_time()
    has_ended = RateLimitWindow.ends_at <= now
    request_count, ends_at = database.execute(
        insert(RateLimitWindow)
        .values(key=key, request_count=1, ends_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key],
            set_={
                "request_count": case((has_ended, 1), else_=RateLimitWindow.request_count + 1),
                "ends_at": case((has_ended, now + window), else_=RateLimitWindow.ends_at),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.ends_at)
    ).one()
    if request_count > limit:
        raise RateLimitError(f"request_count={request_count}, limit={limit}", retry_at=ends_at)
