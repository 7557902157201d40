"""The hours in which a spray neither drifts, evaporates nor washes off."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from itertools import groupby

from cemre.agronomy.forecast import HOUR, Forecast, HourWeather, detect_rain

MIN_WIND_MS = 1
MAX_WIND_MS = 4
MIN_TEMP_C = 10
MAX_TEMP_C = 25
# Humidity must exceed this percentage.
HUMIDITY_THRESHOLD = 50
RAIN_FREE_HOUR_COUNT = 4
WINDOW_SEARCH_HOUR_COUNT = 48
MIN_WINDOW_HOUR_COUNT = 2


class SprayingStatus(StrEnum):
    SUITABLE = auto()
    UNSUITABLE = auto()
    NO_DATA = auto()


class SprayingReason(StrEnum):
    HIGH_WIND = auto()
    RAIN = auto()
    HIGH_TEMPERATURE = auto()
    LOW_TEMPERATURE = auto()
    LOW_HUMIDITY = auto()
    LOW_WIND = auto()


@dataclass(frozen=True)
class SprayingAssessment:
    status: SprayingStatus
    # Every violated limit, the most serious first.
    reasons: list[SprayingReason]
    is_rain_expected: bool | None


@dataclass(frozen=True)
class SprayingWindow:
    starts_at: datetime
    ends_at: datetime


def assess_spraying(forecast: Forecast, at: datetime) -> SprayingAssessment:
    hour = forecast.get_hour(at)
    wind_ms, temp_c, humidity = hour.wind_ms, hour.temp_c, hour.humidity
    is_rain_expected = detect_rain(forecast.list_hours(at, RAIN_FREE_HOUR_COUNT))
    violations = {
        SprayingReason.HIGH_WIND: wind_ms is not None and wind_ms > MAX_WIND_MS,
        SprayingReason.RAIN: is_rain_expected,
        SprayingReason.HIGH_TEMPERATURE: temp_c is not None and temp_c > MAX_TEMP_C,
        SprayingReason.LOW_TEMPERATURE: temp_c is not None and temp_c < MIN_TEMP_C,
        SprayingReason.LOW_HUMIDITY: humidity is not None and humidity <= HUMIDITY_THRESHOLD,
        SprayingReason.LOW_WIND: wind_ms is not None and wind_ms < MIN_WIND_MS,
    }
    reasons = [reason for reason, is_violated in violations.items() if is_violated]
    if reasons:
        status = SprayingStatus.UNSUITABLE
    elif None in (wind_ms, temp_c, humidity, is_rain_expected):
        status = SprayingStatus.NO_DATA
    else:
        status = SprayingStatus.SUITABLE
    return SprayingAssessment(status, reasons, is_rain_expected)


def list_spraying_windows(forecast: Forecast, now: datetime) -> list[SprayingWindow]:
    """Return the runs of suitable daylight hours that are long enough to announce.

    The first one starts with the current hour if it is already open.
    """

    def is_workable(hour: HourWeather) -> bool:
        return hour.is_day and assess_spraying(forecast, hour.at).status == SprayingStatus.SUITABLE

    hours = forecast.list_hours(now, WINDOW_SEARCH_HOUR_COUNT)
    runs = [list(run) for is_match, run in groupby(hours, is_workable) if is_match]
    return [
        SprayingWindow(run[0].at, run[-1].at + HOUR)
        for run in runs
        if len(run) >= MIN_WINDOW_HOUR_COUNT
    ]
