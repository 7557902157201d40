from dataclasses import replace

import pytest

from cemre.agronomy.forecast import HOUR, HourWeather
from cemre.agronomy.weather_summary import summarize_weather
from tests.support.weather import NOW, build_forecast


@pytest.mark.parametrize(("elapsed_hours", "expected_temp_c"), [(0.9, 19.5), (1, 18)])
def test_current_values_apply_until_their_hour_ends(elapsed_hours, expected_temp_c):
    forecast = replace(build_forecast(), current=HourWeather(NOW + HOUR / 2, temp_c=19.5))

    assert summarize_weather(forecast, NOW + elapsed_hours * HOUR).temp_c == expected_temp_c


def test_one_hour_rain_is_that_of_the_last_full_hour():
    forecast = build_forecast({-1: {"rain_mm": 1.4}, 0: {"rain_mm": 5}})

    assert summarize_weather(forecast, NOW).rain_1h_mm == 1.4


@pytest.mark.parametrize(("offset", "expected"), [(14, NOW + 14 * HOUR), (15, None)])
def test_rain_start_is_reported_until_midnight_in_istanbul(offset, expected):
    forecast = build_forecast({offset: {"rain_mm": 2}})

    assert summarize_weather(forecast, NOW).rain_starts_at == expected
