"""Cercospora leaf spot of sugar beet: the daily infection values used by NDAWN."""

import math
from datetime import date, datetime, time
from statistics import fmean

from cemre.agronomy.diseases import DailyRisk, Disease, InfectionWeather, RiskLevel
from cemre.agronomy.forecast import DAY, Forecast, HourWeather, sum_known_rain
from cemre.core.clock import ISTANBUL

MIN_HUMIDITY = 85
MIN_MEDIUM_RISK_VALUE = 4
MIN_HIGH_RISK_VALUE = 7

# By the highest mean temperature of the row, in °F. The daily infection value is the number of
# thresholds that the count of humid hours exceeds.
HOUR_THRESHOLDS: dict[float, tuple[int, ...]] = {
    60: (),
    61: (21,),
    62: (19, 22),
    63: (16, 19, 21),
    64: (13, 15, 18, 20, 23),
    65: (6, 8, 12, 18, 21),
    71: (3, 6, 10, 14, 18, 21),
    72: (2, 6, 9, 13, 17, 20),
    73: (1, 6, 9, 12, 16, 19),
    76: (0, 5, 9, 11, 16, 18, 23),
    77: (0, 5, 8, 12, 15, 18, 22),
    78: (0, 5, 8, 11, 14, 17, 20),
    79: (0, 4, 7, 9, 12, 14, 17),
    80: (0, 3, 6, 8, 10, 12, 15),
    81: (0, 2, 4, 6, 7, 9, 11),
    82: (0, 2, 4, 5, 7, 8, 10),
    math.inf: (0, 2, 4, 5, 7, 8, 9),
}


def list_humid_temperatures(hours: list[HourWeather]) -> list[float]:
    return [
        hour.temp_c
        for hour in hours
        if hour.temp_c is not None and hour.humidity is not None and hour.humidity >= MIN_HUMIDITY
    ]


def compute_daily_infection_value(hours: list[HourWeather]) -> int:
    temperatures = list_humid_temperatures(hours)
    if not temperatures:
        return 0
    mean_temp_f = round(fmean(temperatures) * 9 / 5 + 32, 1)
    row_temp_f = min(max_temp_f for max_temp_f in HOUR_THRESHOLDS if mean_temp_f <= max_temp_f)
    return sum(len(temperatures) > threshold for threshold in HOUR_THRESHOLDS[row_temp_f])


def classify_infection_value(two_day_value: int) -> RiskLevel:
    if two_day_value >= MIN_HIGH_RISK_VALUE:
        return RiskLevel.HIGH
    return RiskLevel.MEDIUM if two_day_value >= MIN_MEDIUM_RISK_VALUE else RiskLevel.LOW


def assess_cercospora_risk(forecast: Forecast, on_date: date) -> DailyRisk:
    """Sum the values of the two noon-to-noon days that end on `on_date`."""
    disease = Disease.CERCOSPORA_LEAF_SPOT
    hours = forecast.list_hours(datetime.combine(on_date - 2 * DAY, time(12), ISTANBUL), 48)
    value = compute_daily_infection_value(hours[:24]) + compute_daily_infection_value(hours[24:])
    level = classify_infection_value(value)
    has_unknown_hour = any(hour.humidity is None or hour.temp_c is None for hour in hours)
    if has_unknown_hour and level != RiskLevel.HIGH:
        return DailyRisk(disease, on_date, level=None, cause=None)
    temperatures = list_humid_temperatures(hours)
    if not temperatures:
        return DailyRisk(disease, on_date, level, cause=None)
    cause = InfectionWeather(
        wet_hour_count=len(temperatures),
        mean_temp_c=round(fmean(temperatures), 1),
        rain_mm=sum_known_rain(hours),
        infection_value=value,
    )
    return DailyRisk(disease, on_date, level, cause)
