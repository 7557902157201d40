import pytest

from cemre.agronomy.crop_stage import CropStage
from cemre.agronomy.forecast import HOUR
from cemre.agronomy.hazards import Storm, find_frost, find_storm
from tests.support.weather import NOW, THUNDERSTORM, build_forecast


@pytest.mark.parametrize(
    ("values", "is_storm"),
    [
        ({"wind_ms": 15}, False),
        ({"wind_ms": 15.1}, True),
        ({"gust_ms": 20}, False),
        (THUNDERSTORM, True),
    ],
)
def test_storm_is_thunder_or_mean_wind_above_15(values, is_storm):
    assert (find_storm(build_forecast({3: values}), NOW) is not None) == is_storm


def test_storm_is_the_first_run_of_storm_hours():
    forecast = build_forecast({3: THUNDERSTORM, 4: {"wind_ms": 17, "gust_ms": 24}, 9: THUNDERSTORM})

    assert find_storm(forecast, NOW) == Storm(
        NOW + 3 * HOUR, NOW + 5 * HOUR, has_thunder=True, peak_wind_ms=24
    )


@pytest.mark.parametrize("offset", [-1, 48])
def test_storm_outside_the_next_48_hours_is_ignored(offset):
    assert find_storm(build_forecast({offset: THUNDERSTORM}), NOW) is None


@pytest.mark.parametrize(
    ("temp_c", "expected"),
    [(2, "possible"), (0, "light"), (-2.2, "light"), (-4.4, "moderate"), (-4.5, "severe")],
)
def test_lowest_temperature_decides_the_frost_severity(temp_c, expected):
    forecast = build_forecast({19: {"temp_c": 2}, 20: {"temp_c": temp_c}})

    assert find_frost(forecast, NOW, CropStage.DEVELOPMENT).severity == expected


def test_no_frost_above_two_degrees():
    assert find_frost(build_forecast(temp_c=2.1), NOW, CropStage.DEVELOPMENT) is None


def test_no_frost_for_a_dormant_crop():
    assert find_frost(build_forecast(temp_c=-8), NOW, CropStage.DORMANT) is None
