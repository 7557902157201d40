"""The lockout rule: five consecutive failures lock a key for 15 minutes."""

from datetime import timedelta
from typing import NoReturn

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from cemre.auth.errors import AccountLockedError
from cemre.auth.models import FailureCounter
from cemre.core.clock import get_current_time
from cemre.core.errors import ApiError

MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)


def begin_attempt(database: Session, *, key: str) -> FailureCounter:
    """Return the counter of `key`, or raise `AccountLockedError` during a lockout.

    The upsert locks the row until commit, so parallel guesses are counted one at a time.
    """
    now = get_current_time()
    counter = database.scalars(
        insert(FailureCounter)
        .values(key=key, failure_count=0, updated_at=now)
        .on_conflict_do_update(index_elements=[FailureCounter.key], set_={"updated_at": now})
        .returning(FailureCounter)
    ).one()
    if counter.locked_until is not None and counter.locked_until > now:
        raise AccountLockedError("key is locked", retry_at=counter.locked_until)
    return counter


def reject_attempt(counter: FailureCounter, error: ApiError) -> NoReturn:
    """Count a failure and raise `error`, or `AccountLockedError` for the fifth failure."""
    counter.failure_count += 1
    if counter.failure_count < MAX_FAILURE_COUNT:
        raise error
    counter.failure_count = 0
    counter.locked_until = get_current_time() + LOCKOUT_DURATION
    raise AccountLockedError(
        f"failure_count reached {MAX_FAILURE_COUNT}", retry_at=counter.locked_until
    )


def reset_failures(database: Session, *, key: str) -> None:
    database.execute(delete(FailureCounter).filter_by(key=key))
