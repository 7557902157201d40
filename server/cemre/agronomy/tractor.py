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


class TractorReason(StrEnum):
    DRY_GROUND = auto()
    DAMP_GROUND = auto()
    DAMP_GROUND_AND_RAIN = auto()
    RAIN_EXPECTED = auto()
    SATURATED_GROUND = auto()
    MISSING_DATA = auto()


STATUSES_BY_REASON = {
    TractorReason.DRY_GROUND: TractorStatus.SUITABLE,
    TractorReason.DAMP_GROUND: TractorStatus.CAUTION,
    TractorReason.DAMP_GROUND_AND_RAIN: TractorStatus.CAUTION,
    TractorReason.RAIN_EXPECTED: TractorStatus.UNSUITABLE,
    TractorReason.SATURATED_GROUND: TractorStatus.UNSUITABLE,
    TractorReason.MISSING_DATA: TractorStatus.NO_DATA,
}


@dataclass(frozen=True)
class TractorAssessment:
    status: TractorStatus
    reason: TractorReason
    past_rain_mm: float | None


def assess_tractor(forecast: Forecast, at: datetime) -> TractorAssessment:
    past_hours = forecast.list_hours(at - PAST_HOUR_COUNT * HOUR, PAST_HOUR_COUNT)
    known_rain_mm = sum_known_rain(past_hours)
    past_rain_mm = known_rain_mm if all(hour.rain_mm is not None for hour in past_hours) else None
    is_rain_expected = detect_rain(forecast.list_hours(at, NEXT_HOUR_COUNT))

    if known_rain_mm > MAX_CAUTION_RAIN_MM:
        reason = TractorReason.SATURATED_GROUND
    elif past_rain_mm is not None and past_rain_mm >= MIN_CAUTION_RAIN_MM:
        reason = (
            TractorReason.DAMP_GROUND_AND_RAIN if is_rain_expected else TractorReason.DAMP_GROUND
        )
    elif past_rain_mm is None or is_rain_expected is None:
        reason = TractorReason.MISSING_DATA
    else:
        reason = TractorReason.RAIN_EXPECTED if is_rain_expected else TractorReason.DRY_GROUND
    return TractorAssessment(STATUSES_BY_REASON[reason], reason, past_rain_mm)
