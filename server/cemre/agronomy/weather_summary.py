"""The weather now and the rain still to come today."""

from dataclasses import dataclass
from datetime import datetime

from cemre.agronomy.forecast import HOUR, Forecast, WeatherCondition, get_local_date
from cemre.core.clock import ISTANBUL


@dataclass(frozen=True)
class WeatherSummary:
    at: datetime
    temp_c: float | None
    wind_ms: float | None
    humidity: int | None
    condition: WeatherCondition | None
    is_day: bool
    # The last full hour.
    rain_1h_mm: float | None
    # The whole calendar day, past hours included.
    today_rain_mm: float | None
    # The first hour with rain from the current hour until midnight.
    rain_starts_at: datetime | None


def summarize_weather(forecast: Forecast, now: datetime) -> WeatherSummary:
    remaining_hours = forecast.list_hours(now, 24 - now.astimezone(ISTANBUL).hour)
    latest = remaining_hours[0]
    current = forecast.current
    if current and current.temp_c is not None and latest.at <= current.at < latest.at + HOUR:
        latest = current
    [today] = forecast.list_days(get_local_date(now), 1)
    return WeatherSummary(
        at=latest.at,
        temp_c=latest.temp_c,
        wind_ms=latest.wind_ms,
        humidity=latest.humidity,
        condition=latest.condition,
        is_day=latest.is_day,
        rain_1h_mm=forecast.get_hour(now - HOUR).rain_mm,
        today_rain_mm=today.rain_mm,
        rain_starts_at=next((hour.at for hour in remaining_hours if hour.has_rain), None),
    )
