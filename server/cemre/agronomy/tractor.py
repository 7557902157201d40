"""Whether the ground carries a tractor."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto

from cemre.agronomy.forecast import HOUR, Forecast, detect_rain, sum_known_rain

PAST_HOUR_COUNT = 48
NEXT_HOUR_COUNT = 6
MIN_CAUTION_RAIN_MM = 10
MAX_CAUTION_RAIN_MM = 20


class TractorStatus(StrEnum):
    SUITABLE = auto()
    CAUTION = auto()
    UNSUITABLE = auto()
    NO_DATA = auto()


@dataclass(frozen=True)
class TractorAssessment:
    status: TractorStatus
    past_rain_mm: float | None
    is_rain_expected: bool | None


def assess_tractor(forecast: Forecast, at: datetime) -> TractorAssessment:
    past_hours = forecast.list_hours(at - PAST_HOUR_COUNT * HOUR, PAST_HOUR_COUNT)
    known_rain_mm = sum_known_rain(past_hours)
    is_past_complete = all(hour.rain_mm is not None for hour in past_hours)
    is_rain_expected = detect_rain(forecast.list_hours(at, NEXT_HOUR_COUNT))

    if known_rain_mm > MAX_CAUTION_RAIN_MM:
        status = TractorStatus.UNSUITABLE
    elif not is_past_complete:
        status = TractorStatus.NO_DATA
    elif known_rain_mm >= MIN_CAUTION_RAIN_MM:
        status = TractorStatus.CAUTION
    elif is_rain_expected is None:
        status = TractorStatus.NO_DATA
    else:
        status = TractorStatus.UNSUITABLE if is_rain_expected else TractorStatus.SUITABLE
    return TractorAssessment(status, known_rain_mm if is_past_complete else None, is_rain_expected)
