"""The generic infection model of Magarey, Sutton and Russo (2005)."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time
from statistics import fmean

from cemre.agronomy.diseases import DailyRisk, Disease, InfectionWeather, RiskLevel
from cemre.agronomy.forecast import HOUR, Forecast, HourWeather, sum_known_rain
from cemre.core.clock import ISTANBUL

MIN_WET_HUMIDITY = 90
MIN_MEDIUM_RISK_RATIO = 0.7
MIN_HIGH_RISK_RAIN_MM = 2
# A wet period can start this many hours before the assessed day.
LOOKBACK_HOUR_COUNT = 48


@dataclass(frozen=True)
class Pathogen:
    min_temp_c: float
    optimum_temp_c: float
    max_temp_c: float
    min_wet_hours: float
    max_wet_hours: float
    # A longer dry gap ends the wet period.
    max_dry_gap_hours: int = 3


PATHOGENS = {
    Disease.YELLOW_RUST: Pathogen(2.6, 8.5, 18, 5, 8, max_dry_gap_hours=1),
    Disease.BROWN_RUST: Pathogen(2.6, 25, 30, 5, 16, max_dry_gap_hours=1),
    Disease.SEPTORIA_LEAF_BLOTCH: Pathogen(1, 22, 26, 15, 48.8),
    Disease.NET_BLOTCH: Pathogen(2.5, 20.5, 35, 4.5, 27),
    Disease.BARLEY_SCALD: Pathogen(2.6, 22.5, 30, 9, 33.5),
    Disease.ASCOCHYTA_BLIGHT: Pathogen(1, 25, 35, 12, 48),
    Disease.BEAN_RUST: Pathogen(1, 17, 29, 4, 15.8, max_dry_gap_hours=1),
    Disease.RICE_BROWN_SPOT: Pathogen(8, 27.5, 35, 10, 24),
    Disease.LATE_BLIGHT: Pathogen(1, 15, 28, 6, 12, max_dry_gap_hours=1),
    Disease.TOMATO_ANTHRACNOSE: Pathogen(15, 25, 35, 14, 45.8),
    Disease.PURPLE_BLOTCH: Pathogen(1, 23, 35, 8, 24),
    Disease.GRAPE_DOWNY_MILDEW: Pathogen(1, 20, 30, 2, 14, max_dry_gap_hours=1),
    Disease.GREY_MOULD: Pathogen(10, 20, 35, 4, 10),
    Disease.APPLE_SCAB: Pathogen(1, 20, 35, 6, 40.5, max_dry_gap_hours=7),
    Disease.CITRUS_BROWN_SPOT: Pathogen(9.4, 25, 35, 8, 16),
    Disease.OLIVE_LEAF_SPOT: Pathogen(5, 20, 25, 12, 24),
}


def compute_required_wet_hours(pathogen: Pathogen, temp_c: float) -> float | None:
    """Return None when `temp_c` is outside the range in which `pathogen` infects."""
    minimum, optimum, maximum = pathogen.min_temp_c, pathogen.optimum_temp_c, pathogen.max_temp_c
    if not minimum < temp_c < maximum:
        return None
    exponent = (optimum - minimum) / (maximum - optimum)
    rising_factor: float = ((temp_c - minimum) / (optimum - minimum)) ** exponent
    response = (maximum - temp_c) / (maximum - optimum) * rising_factor
    return min(pathogen.min_wet_hours / response, pathogen.max_wet_hours)


def detect_leaf_wetness(hour: HourWeather) -> bool | None:
    if hour.has_rain or (hour.humidity is not None and hour.humidity >= MIN_WET_HUMIDITY):
        return True
    return None if hour.humidity is None or hour.rain_mm is None else False


def split_wet_periods(hours: list[HourWeather], pathogen: Pathogen) -> list[list[HourWeather]]:
    """Group the hours that are wet or unknown. Bridged dry hours are left out."""
    max_interval = (pathogen.max_dry_gap_hours + 1) * HOUR
    periods: list[list[HourWeather]] = []
    for hour in hours:
        if detect_leaf_wetness(hour) is False:
            continue
        if not periods or hour.at - periods[-1][-1].at > max_interval:
            periods.append([])
        periods[-1].append(hour)
    return periods


def is_known_wet_hour(hour: HourWeather) -> bool:
    return hour.temp_c is not None and detect_leaf_wetness(hour) is True


def accumulate_wetness(
    period: list[HourWeather], pathogen: Pathogen
) -> Iterator[tuple[datetime, InfectionWeather]]:
    """Yield each hour of `period` with the period's weather up to and including that hour."""
    for hour_count, last_hour in enumerate(period, start=1):
        hours = period[:hour_count]
        mean_temp_c = fmean([hour.temp_c for hour in hours if hour.temp_c is not None])
        weather = InfectionWeather(
            wet_hour_count=hour_count,
            mean_temp_c=round(mean_temp_c, 1),
            rain_mm=sum_known_rain(hours),
            required_wet_hours=compute_required_wet_hours(pathogen, mean_temp_c),
        )
        yield last_hour.at, weather


def compute_infection_ratio(weather: InfectionWeather) -> float:
    return weather.wet_hour_count / weather.required_wet_hours if weather.required_wet_hours else 0


def classify_infection(weather: InfectionWeather) -> RiskLevel:
    ratio = compute_infection_ratio(weather)
    if ratio >= 1 and weather.rain_mm >= MIN_HIGH_RISK_RAIN_MM:
        return RiskLevel.HIGH
    return RiskLevel.MEDIUM if ratio >= MIN_MEDIUM_RISK_RATIO else RiskLevel.LOW


def rank_infection(weather: InfectionWeather) -> tuple[bool, float, int]:
    is_high = classify_infection(weather) == RiskLevel.HIGH
    return is_high, compute_infection_ratio(weather), weather.wet_hour_count


def assess_magarey_risk(disease: Disease, forecast: Forecast, on_date: date) -> DailyRisk:
    """Return the highest hourly level of `on_date`."""
    pathogen = PATHOGENS[disease]
    midnight = datetime.combine(on_date, time.min, ISTANBUL)
    hours = forecast.list_hours(midnight - LOOKBACK_HOUR_COUNT * HOUR, LOOKBACK_HOUR_COUNT + 24)
    candidates = [
        weather
        for period in split_wet_periods(list(filter(is_known_wet_hour, hours)), pathogen)
        for at, weather in accumulate_wetness(period, pathogen)
        if at >= midnight
    ]
    cause = max(candidates, key=rank_infection, default=None)
    level = classify_infection(cause) if cause else RiskLevel.LOW
    has_unknown_hour = any(
        period[-1].at >= midnight and not all(map(is_known_wet_hour, period))
        for period in split_wet_periods(hours, pathogen)
    )
    if has_unknown_hour and level != RiskLevel.HIGH:
        return DailyRisk(disease, on_date, level=None, cause=None)
    return DailyRisk(disease, on_date, level, cause)
