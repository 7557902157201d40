import pytest

from cemre.agronomy.irrigation import compute_water_balance
from tests.support.weather import TODAY, build_forecast


def test_need_is_weekly_crop_evapotranspiration_minus_rain():
    forecast = build_forecast(days={0: {"rain_mm": 12}, 6: {"rain_mm": 2}})

    balance = compute_water_balance(forecast, TODAY, 1.15)

    assert (balance.crop_need_mm, balance.rain_mm, balance.irrigation_mm) == (32.2, 14, 18.2)


def test_rain_outside_the_seven_days_is_ignored():
    forecast = build_forecast(days={-1: {"rain_mm": 30}, 7: {"rain_mm": 30}})

    assert compute_water_balance(forecast, TODAY, 1).irrigation_mm == 28


def test_surplus_rain_gives_zero():
    forecast = build_forecast(days={2: {"rain_mm": 60}})

    assert compute_water_balance(forecast, TODAY, 1).irrigation_mm == 0


@pytest.mark.parametrize("variable", ["rain_mm", "et0_mm"])
def test_one_unknown_day_gives_no_recommendation(variable):
    assert compute_water_balance(build_forecast(days={6: {variable: None}}), TODAY, 1) is None
