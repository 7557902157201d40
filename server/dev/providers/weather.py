"""Spring weather, scripted in hours from now, so that each advisory state shows at any time."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time
from itertools import groupby

from cemre.agronomy.forecast import (
    DAY,
    HOUR,
    DayWeather,
    Forecast,
    HourWeather,
    WeatherCondition,
    get_local_date,
    sum_known_rain,
    truncate_to_hour,
)
from cemre.core.clock import ISTANBUL, get_current_time
from cemre.core.schemas import Coordinate
from cemre.providers.weather import FORECAST_DAY_COUNT, PAST_DAY_COUNT

DAYLIGHT_HOURS = range(6, 20)
WARMEST_HOUR = 15
DAILY_AMPLITUDE_C = 5.5
# By days from today; the last two entries are the past days.
DAILY_TEMP_OFFSETS_C = [0, -0.8, 1, 0.2, 3.5, 2.5, 1.5, 2, 1, 0.5]
# How long the air stays saturated after an hour of rain.
DRYING_HOURS_PER_MM = 3.5


@dataclass(frozen=True)
class Scenario:
    """The keys of the dictionaries, and `thunder_hours`, are hours from now."""

    mean_temp_c: float
    mean_humidity: int
    wind_ms: dict[int, float]
    rain_mm: dict[int, float]
    thunder_hours: tuple[int, ...] = ()


# A spraying window, then wind, 12 mm of rain, and a thunderstorm that is too far off for an alert.
CENTRAL_PLATEAU = Scenario(
    mean_temp_c=16.5,
    mean_humidity=72,
    wind_ms={0: 2, 1: 3, 2: 3, 3: 5, 4: 6, 5: 4, 31: 7, 32: 11, 33: 8},
    rain_mm={8: 1.5, 9: 4, 10: 3.5, 11: 2, 12: 1, 32: 0.8, 33: 0.4, 76: 0.5, 77: 0.3},
    thunder_hours=(32, 33),
)
# Saturated ground and high disease risk.
BLACK_SEA_COAST = Scenario(
    mean_temp_c=14,
    mean_humidity=80,
    wind_ms={},
    rain_mm=dict.fromkeys([*range(-30, 4), *range(40, 60)], 1.4),
)
# Frost at night, and still air.
EASTERN_HIGHLANDS = Scenario(
    mean_temp_c=3, mean_humidity=60, wind_ms={0: 0.4, 1: 0.6, 4: 6}, rain_mm={}
)
# Hot, dry air, and a storm within hours.
MEDITERRANEAN_COAST = Scenario(
    mean_temp_c=27,
    mean_humidity=48,
    wind_ms={2: 6, 3: 16, 4: 18, 5: 9},
    rain_mm={3: 6, 4: 9},
    thunder_hours=(3, 4),
)


def select_scenario(location: Coordinate) -> Scenario:
    if location.lat >= 40.8:
        return BLACK_SEA_COAST
    if location.lat <= 37:
        return MEDITERRANEAN_COAST
    return EASTERN_HIGHLANDS if location.lng >= 41 else CENTRAL_PLATEAU


def select_condition(scenario: Scenario, offset: int) -> WeatherCondition:
    if offset in scenario.thunder_hours:
        return WeatherCondition.THUNDERSTORM
    if offset in scenario.rain_mm:
        return WeatherCondition.RAIN
    hours_to_rain = min((abs(offset - hour) for hour in scenario.rain_mm), default=math.inf)
    if hours_to_rain <= 2:
        return WeatherCondition.CLOUDY
    return WeatherCondition.PARTLY_CLOUDY if hours_to_rain <= 10 else WeatherCondition.CLEAR


def generate_hour(scenario: Scenario, at: datetime, now: datetime) -> HourWeather:
    offset = (at - truncate_to_hour(now)) // HOUR
    local_hour = at.astimezone(ISTANBUL).hour
    daily_cycle = math.cos((local_hour - WARMEST_HOUR) / 24 * math.tau)
    temp_offset_c = DAILY_TEMP_OFFSETS_C[(get_local_date(at) - get_local_date(now)).days]
    is_wet = any(
        0 <= offset - hour <= depth_mm * DRYING_HOURS_PER_MM
        for hour, depth_mm in scenario.rain_mm.items()
    )
    wind_ms = scenario.wind_ms.get(offset, round(2.7 + 1.9 * daily_cycle, 1))
    return HourWeather(
        at=at,
        temp_c=round(scenario.mean_temp_c + temp_offset_c + DAILY_AMPLITUDE_C * daily_cycle, 1),
        humidity=94 if is_wet else round(scenario.mean_humidity - 19 * daily_cycle),
        wind_ms=wind_ms,
        gust_ms=round(wind_ms * 1.5, 1),
        rain_mm=scenario.rain_mm.get(offset, 0.0),
        condition=select_condition(scenario, offset),
        is_day=local_hour in DAYLIGHT_HOURS,
    )


def summarize_day(hours: list[HourWeather]) -> DayWeather:
    temperatures = [hour.temp_c for hour in hours if hour.temp_c is not None]
    conditions = [hour.condition for hour in hours if hour.condition is not None]
    return DayWeather(
        date=get_local_date(hours[0].at),
        condition=max(conditions, key=list(WeatherCondition).index),
        min_temp_c=min(temperatures),
        max_temp_c=max(temperatures),
        rain_mm=sum_known_rain(hours),
        et0_mm=round(0.173 * max(temperatures), 2),
    )


def generate_forecast(scenario: Scenario, now: datetime) -> Forecast:
    first_date = get_local_date(now) - PAST_DAY_COUNT * DAY
    start = datetime.combine(first_date, time.min, ISTANBUL).astimezone(now.tzinfo)
    hour_count = (PAST_DAY_COUNT + FORECAST_DAY_COUNT) * 24
    hours = [generate_hour(scenario, start + index * HOUR, now) for index in range(hour_count)]
    hours_by_date = groupby(hours, lambda hour: get_local_date(hour.at))
    return Forecast(now, hours, [summarize_day(list(day_hours)) for _, day_hours in hours_by_date])


class FakeWeatherProvider:
    def fetch_forecasts(self, locations: Sequence[Coordinate]) -> list[Forecast]:
        now = get_current_time()
        return [generate_forecast(select_scenario(location), now) for location in locations]
