"""The server clock. Business dates are calendar dates in Europe/Istanbul."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

ISTANBUL = ZoneInfo("Europe/Istanbul")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date() -> date:
    return datetime.now(ISTANBUL).date()
