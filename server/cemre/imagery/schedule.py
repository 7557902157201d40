"""When, and together with which others, a field is analysed."""

import math
from datetime import UTC, date, datetime, time, timedelta
from zlib import crc32

from cemre.core.clock import get_current_date

HISTORY_DURATION = timedelta(days=365)
# A catalogue can publish a scene this long after its acquisition.
PUBLICATION_DELAY = timedelta(days=7)
REFRESH_INTERVAL = timedelta(days=1)
FIRST_RETRY_DELAY = timedelta(minutes=2)
MAX_RETRY_COUNT = 8
# About 55 by 44 km in Türkiye.
CELL_SIZE_DEGREES = 0.5


def get_history_start_date() -> date:
    return get_current_date() - HISTORY_DURATION


def compute_cell_id(*, lat: float, lng: float) -> str:
    return f"{math.floor(lat / CELL_SIZE_DEGREES)}:{math.floor(lng / CELL_SIZE_DEGREES)}"


def compute_due_time(cell_id: str, *, failure_count: int, now: datetime) -> datetime:
    """Return the next retry, or the cell's next daily refresh.

    Each cell has its own time of day, so its fields stay in one batch and the load is even.
    """
    time_of_day = REFRESH_INTERVAL * (crc32(cell_id.encode()) / 2**32)
    refresh_time = datetime.combine(now.date(), time(), UTC) + time_of_day
    if refresh_time <= now:
        refresh_time += REFRESH_INTERVAL
    if 0 < failure_count <= MAX_RETRY_COUNT:
        return min(refresh_time, now + FIRST_RETRY_DELAY * math.pow(2, failure_count - 1))
    return refresh_time
