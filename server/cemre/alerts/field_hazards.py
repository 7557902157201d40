"""Storm, frost and high disease risk, in the one form that `hazard_alerts` handles."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta

from cemre.advisory.outlook import FieldOutlook
from cemre.agronomy.forecast import DAY
from cemre.agronomy.hazards import FrostSeverity
from cemre.alerts import weather_texts
from cemre.core.clock import ISTANBUL
from cemre.core.language import LocalizedText
from cemre.fields.models import Field

# A storm alert repeats every six hours, so a longer lead time would announce one storm too often.
STORM_LEAD_TIME = timedelta(hours=12)
QUIET_HOURS_START = time(22)
QUIET_HOURS_END = time(7)


@dataclass(frozen=True)
class FieldHazard:
    field: Field
    description: LocalizedText
    starts_at: datetime
    ends_at: datetime
    notify_at: datetime
    severity: int = 1
    # True: the same weather is a different hazard to another crop.
    is_crop_specific: bool = False


def defer_past_quiet_hours(now: datetime) -> datetime:
    local_now = now.astimezone(ISTANBUL)
    morning = datetime.combine(local_now.date(), QUIET_HOURS_END, ISTANBUL)
    return morning + DAY if local_now.time() >= QUIET_HOURS_START else max(now, morning)


def detect_storm(outlook: FieldOutlook, now: datetime) -> FieldHazard | None:
    storm = outlook.storm
    if storm is None or storm.starts_at > now + STORM_LEAD_TIME:
        return None
    description = weather_texts.describe_storm(storm)
    return FieldHazard(outlook.field, description, storm.starts_at, storm.ends_at, notify_at=now)


def detect_frost(outlook: FieldOutlook, now: datetime) -> FieldHazard | None:
    frost = outlook.frost
    if frost is None:
        return None
    deferred_time = defer_past_quiet_hours(now)
    return FieldHazard(
        outlook.field,
        weather_texts.describe_frost(frost),
        frost.starts_at,
        frost.ends_at,
        notify_at=deferred_time if deferred_time < frost.starts_at else now,
        severity=list(FrostSeverity).index(frost.severity) + 1,
    )


def detect_high_disease_risk(outlook: FieldOutlook, now: datetime) -> FieldHazard | None:
    if not outlook.high_risk_diseases:
        return None
    return FieldHazard(
        outlook.field,
        weather_texts.DISEASE_DESCRIPTION,
        starts_at=now,
        ends_at=now + DAY,
        notify_at=defer_past_quiet_hours(now),
        is_crop_specific=True,
    )
