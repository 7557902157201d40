"""The server clock. Business dates are calendar dates in Europe/Istanbul."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

ISTANBUL = ZoneInfo("Europe/Istanbul")
# How far ahead of the server a timestamp from another machine may be.
MAX_CLOCK_SKEW = timedelta(minutes=5)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date() -> date:
    return datetime.now(ISTANBUL).date()
