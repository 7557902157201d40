"""Whether a farmer was already told of a hazard, in an alert about another field.

Cells are refreshed at different times, so one hazard reaches a farm's fields one after another.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

from cemre.alerts.field_hazards import FieldHazard
from cemre.fields.models import Field

MAX_ANNOUNCEMENT_AGE = timedelta(hours=6)
MAX_START_DIFFERENCE = timedelta(hours=3)
MAX_DISTANCE_DEGREES = 0.5


@dataclass(frozen=True)
class Announcement:
    """What the last alert of one kind said about `field`."""

    field: Field
    alerted_at: datetime
    starts_at: datetime
    severity: int


def is_nearby(first: Field, second: Field) -> bool:
    return (
        abs(first.centroid_lat - second.centroid_lat) <= MAX_DISTANCE_DEGREES
        and abs(first.centroid_lng - second.centroid_lng) <= MAX_DISTANCE_DEGREES
    )


def covers_hazard(announcement: Announcement, hazard: FieldHazard) -> bool:
    if hazard.is_crop_specific and announcement.field.crop != hazard.field.crop:
        return False
    return (
        is_nearby(announcement.field, hazard.field)
        and abs(announcement.starts_at - hazard.starts_at) <= MAX_START_DIFFERENCE
        and announcement.severity >= hazard.severity
    )


def find_announcement_time(
    hazard: FieldHazard, announcements: Iterable[Announcement], now: datetime
) -> datetime | None:
    """Return when `hazard` was last announced, or None if no recent announcement covers it."""
    alert_times = [
        announcement.alerted_at
        for announcement in announcements
        if now - announcement.alerted_at < MAX_ANNOUNCEMENT_AGE
        and covers_hazard(announcement, hazard)
    ]
    return max(alert_times, default=None)
