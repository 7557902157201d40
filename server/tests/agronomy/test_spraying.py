import pytest

from cemre.agronomy.forecast import HOUR
from cemre.agronomy.spraying import SprayingWindow, assess_spraying, list_spraying_windows
from tests.support.weather import NOW, build_forecast, repeat_hours


@pytest.mark.parametrize(
    "values", [{"wind_ms": 1}, {"wind_ms": 4}, {"temp_c": 10}, {"temp_c": 25}, {"humidity": 51}]
)
def test_hour_at_a_limit_is_suitable(values):
    assert assess_spraying(build_forecast({0: values}), NOW).status == "suitable"


@pytest.mark.parametrize(
    ("values", "expected_reasons"),
    [
        ({"wind_ms": 4.1}, ["high_wind"]),
        ({"wind_ms": 0}, ["low_wind"]),
        ({"temp_c": 25.1}, ["high_temperature"]),
        ({"temp_c": 9.9}, ["low_temperature"]),
        ({"humidity": 50}, ["low_humidity"]),
        ({"wind_ms": 6, "rain_mm": 1, "temp_c": 5}, ["high_wind", "rain", "low_temperature"]),
    ],
)
def test_hour_past_a_limit_is_unsuitable_with_each_reason(values, expected_reasons):
    assessment = assess_spraying(build_forecast({0: values}), NOW)

    assert (assessment.status, assessment.reasons) == ("unsuitable", expected_reasons)


@pytest.mark.parametrize(
    ("offset", "expected"),
    [(-1, "suitable"), (0, "unsuitable"), (3, "unsuitable"), (4, "suitable")],
)
def test_four_hours_from_the_start_of_the_hour_must_be_dry(offset, expected):
    assert assess_spraying(build_forecast({offset: {"rain_mm": 0.1}}), NOW).status == expected


@pytest.mark.parametrize("variable", ["wind_ms", "temp_c", "humidity", "rain_mm"])
def test_unknown_value_gives_no_data(variable):
    assert assess_spraying(build_forecast({0: {variable: None}}), NOW).status == "no_data"


def test_known_violation_decides_despite_an_unknown_value():
    forecast = build_forecast({0: {"wind_ms": 6, "humidity": None}})

    assert assess_spraying(forecast, NOW).status == "unsuitable"


def test_window_needs_two_consecutive_suitable_hours():
    forecast = build_forecast(repeat_hours([1, 4, 5], wind_ms=2), wind_ms=8)

    assert list_spraying_windows(forecast, NOW) == [SprayingWindow(NOW + 4 * HOUR, NOW + 6 * HOUR)]


def test_night_hours_form_no_window():
    assert list_spraying_windows(build_forecast(is_day=False), NOW) == []
