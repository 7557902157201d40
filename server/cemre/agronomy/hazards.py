"""Storms and frost in the next two days."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from itertools import groupby

from cemre.agronomy.crop_stage import OUT_OF_SEASON_STAGES, CropStage
from cemre.agronomy.forecast import HOUR, Forecast, HourWeather, WeatherCondition

HAZARD_HOUR_COUNT = 48
# The mean wind must exceed this speed.
STORM_WIND_THRESHOLD_MS = 15
# Air at 2 m is warmer than the leaves on a clear night, so the warning starts above zero.
MAX_FROST_WARNING_TEMP_C = 2
MIN_LIGHT_FROST_TEMP_C = -2.2
MIN_MODERATE_FROST_TEMP_C = -4.4


class FrostSeverity(StrEnum):
    POSSIBLE = auto()
    LIGHT = auto()
    MODERATE = auto()
    SEVERE = auto()


@dataclass(frozen=True)
class Storm:
    starts_at: datetime
    ends_at: datetime
    has_thunder: bool
    # The highest of the mean speeds and gusts.
    peak_wind_ms: float | None


@dataclass(frozen=True)
class Frost:
    """From the first to the last cold hour, which can be on different nights."""

    starts_at: datetime
    ends_at: datetime
    coldest_at: datetime
    min_temp_c: float
    severity: FrostSeverity


def is_storm_hour(hour: HourWeather) -> bool:
    has_storm_wind = hour.wind_ms is not None and hour.wind_ms > STORM_WIND_THRESHOLD_MS
    return has_storm_wind or hour.condition == WeatherCondition.THUNDERSTORM


def find_storm(forecast: Forecast, now: datetime) -> Storm | None:
    """Return the first run of storm hours, from the current hour on."""
    runs = groupby(forecast.list_hours(now, HAZARD_HOUR_COUNT), is_storm_hour)
    hours = next((list(run) for is_storm, run in runs if is_storm), None)
    if hours is None:
        return None
    speeds = [speed for hour in hours for speed in (hour.wind_ms, hour.gust_ms)]
    return Storm(
        starts_at=hours[0].at,
        ends_at=hours[-1].at + HOUR,
        has_thunder=any(hour.condition == WeatherCondition.THUNDERSTORM for hour in hours),
        peak_wind_ms=max((speed for speed in speeds if speed is not None), default=None),
    )


def classify_frost(min_temp_c: float) -> FrostSeverity:
    if min_temp_c > 0:
        return FrostSeverity.POSSIBLE
    if min_temp_c >= MIN_LIGHT_FROST_TEMP_C:
        return FrostSeverity.LIGHT
    if min_temp_c >= MIN_MODERATE_FROST_TEMP_C:
        return FrostSeverity.MODERATE
    return FrostSeverity.SEVERE


def find_frost(forecast: Forecast, now: datetime, crop_stage: CropStage) -> Frost | None:
    cold_temperatures = {
        hour.at: hour.temp_c
        for hour in forecast.list_hours(now, HAZARD_HOUR_COUNT)
        if hour.temp_c is not None and hour.temp_c <= MAX_FROST_WARNING_TEMP_C
    }
    if not cold_temperatures or crop_stage in OUT_OF_SEASON_STAGES:
        return None
    coldest_at = min(cold_temperatures, key=lambda at: cold_temperatures[at])
    return Frost(
        starts_at=min(cold_temperatures),
        ends_at=max(cold_temperatures) + HOUR,
        coldest_at=coldest_at,
        min_temp_c=cold_temperatures[coldest_at],
        severity=classify_frost(cold_temperatures[coldest_at]),
    )
