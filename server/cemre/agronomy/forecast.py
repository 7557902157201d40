"""The weather series that the models read. `None` is an unknown value, never zero."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from functools import cached_property

from cemre.core.clock import ISTANBUL

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
MIN_RAIN_MM = 0.1
# An older forecast yields no advice and no alert.
MAX_FORECAST_AGE = timedelta(hours=12)


class WeatherCondition(StrEnum):
    CLEAR = auto()
    PARTLY_CLOUDY = auto()
    CLOUDY = auto()
    FOG = auto()
    DRIZZLE = auto()
    RAIN = auto()
    HEAVY_RAIN = auto()
    FREEZING_RAIN = auto()
    SNOW = auto()
    THUNDERSTORM = auto()


@dataclass(frozen=True)
class HourWeather:
    """`rain_mm` and `gust_ms` cover the hour that starts at `at`; the rest are instant values."""

    at: datetime
    temp_c: float | None = None
    humidity: int | None = None
    wind_ms: float | None = None
    gust_ms: float | None = None
    rain_mm: float | None = None
    condition: WeatherCondition | None = None
    is_day: bool = True

    @property
    def has_rain(self) -> bool:
        return self.rain_mm is not None and self.rain_mm >= MIN_RAIN_MM


@dataclass(frozen=True)
class DayWeather:
    date: date
    condition: WeatherCondition | None = None
    min_temp_c: float | None = None
    max_temp_c: float | None = None
    rain_mm: float | None = None
    # FAO-56 reference evapotranspiration.
    et0_mm: float | None = None


@dataclass(frozen=True)
class Forecast:
    """Past and coming weather at one location."""

    fetched_at: datetime
    hours: list[HourWeather]
    days: list[DayWeather]
    # The provider's instant values at about `fetched_at`.
    current: HourWeather | None = None

    @property
    def expires_at(self) -> datetime:
        return self.fetched_at + MAX_FORECAST_AGE

    def is_expired(self, now: datetime) -> bool:
        return now >= self.expires_at

    @cached_property
    def _hours_by_time(self) -> dict[datetime, HourWeather]:
        return {hour.at: hour for hour in self.hours}

    def get_hour(self, instant: datetime) -> HourWeather:
        """Return the hour that contains `instant`, with unknown values if the series lacks it."""
        start = truncate_to_hour(instant)
        return self._hours_by_time.get(start) or HourWeather(start)

    def list_hours(self, start: datetime, hour_count: int) -> list[HourWeather]:
        return [self.get_hour(start + index * HOUR) for index in range(hour_count)]

    def list_days(self, start: date, day_count: int) -> list[DayWeather]:
        days_by_date = {day.date: day for day in self.days}
        dates = [start + index * DAY for index in range(day_count)]
        return [days_by_date.get(day_date) or DayWeather(day_date) for day_date in dates]


def truncate_to_hour(instant: datetime) -> datetime:
    return instant.replace(minute=0, second=0, microsecond=0)


def get_local_date(instant: datetime) -> date:
    return instant.astimezone(ISTANBUL).date()


def sum_known_rain(hours: Iterable[HourWeather]) -> float:
    """Round to 0.1 mm, so that float error cannot move a sum across a threshold."""
    return round(sum(hour.rain_mm or 0.0 for hour in hours), 1)


def detect_rain(hours: list[HourWeather]) -> bool | None:
    """Return whether any of `hours` has rain, or None if unknown hours leave that open."""
    if any(hour.has_rain for hour in hours):
        return True
    return None if any(hour.rain_mm is None for hour in hours) else False
