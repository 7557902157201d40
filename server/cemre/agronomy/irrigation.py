"""The net irrigation need of the coming week."""

from dataclasses import dataclass
from datetime import date
from statistics import fmean

from cemre.agronomy.forecast import Forecast

IRRIGATION_DAY_COUNT = 7


@dataclass(frozen=True)
class WaterBalance:
    irrigation_mm: float
    crop_need_mm: float
    rain_mm: float
    daily_et0_mm: float
    crop_coefficient: float


def compute_water_balance(
    forecast: Forecast, today: date, crop_coefficient: float
) -> WaterBalance | None:
    """Return None unless ET0 and rain are known for all seven days from `today`."""
    days = forecast.list_days(today, IRRIGATION_DAY_COUNT)
    et0_values = [day.et0_mm for day in days if day.et0_mm is not None]
    rain_values = [day.rain_mm for day in days if day.rain_mm is not None]
    if len(et0_values) < len(days) or len(rain_values) < len(days):
        return None
    daily_et0_mm = fmean(et0_values)
    crop_need_mm = round(daily_et0_mm * crop_coefficient * IRRIGATION_DAY_COUNT, 1)
    rain_mm = round(sum(rain_values), 1)
    return WaterBalance(
        irrigation_mm=round(max(0.0, crop_need_mm - rain_mm), 1),
        crop_need_mm=crop_need_mm,
        rain_mm=rain_mm,
        daily_et0_mm=round(daily_et0_mm, 2),
        crop_coefficient=round(crop_coefficient, 2),
    )
