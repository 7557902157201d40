"""Forecast builders, and a weather provider that a test scripts."""

from datetime import UTC, datetime

from cemre.agronomy.forecast import (
    DAY,
    HOUR,
    DayWeather,
    Forecast,
    HourWeather,
    WeatherCondition,
    get_local_date,
)
from cemre.core.clock import get_current_time

# Thursday 13 May 2027, 09:00 in Istanbul. Hour offsets count from here.
NOW = datetime(2027, 5, 13, 6, tzinfo=UTC)
TODAY = get_local_date(NOW)

MILD_HOUR = {
    "temp_c": 18.0,
    "humidity": 62,
    "wind_ms": 2.0,
    "gust_ms": 3.0,
    "rain_mm": 0.0,
    "condition": WeatherCondition.CLEAR,
}
MILD_DAY = {"min_temp_c": 11.0, "max_temp_c": 22.0, "rain_mm": 0.0, "et0_mm": 4.0}
UNKNOWN_HOUR = dict.fromkeys(MILD_HOUR)
THUNDERSTORM = {"condition": WeatherCondition.THUNDERSTORM}


def build_forecast(hours=None, *, days=None, fetched_at=NOW, **all_hours):
    """Return mild, dry weather. `hours` and `days` override values by offset from NOW."""
    hours, days = hours or {}, days or {}
    return Forecast(
        fetched_at,
        [
            HourWeather(NOW + offset * HOUR, **(MILD_HOUR | all_hours | hours.get(offset, {})))
            for offset in range(-57, 183)
        ],
        [
            DayWeather(TODAY + offset * DAY, **(MILD_DAY | days.get(offset, {})))
            for offset in range(-2, 14)
        ],
    )


def repeat_hours(offsets, **values):
    return dict.fromkeys(offsets, values)


class ScriptedWeatherProvider:
    """Answers each location with `build_forecast(hours, **all_hours)`, or raises `error`."""

    def __init__(self):
        self.hours = {}
        self.all_hours = {}
        self.error = None
        self.requests = []

    def fetch_forecasts(self, locations):
        self.requests.append(locations)
        if self.error:
            raise self.error
        forecast = build_forecast(self.hours, fetched_at=get_current_time(), **self.all_hours)
        return [forecast] * len(locations)
