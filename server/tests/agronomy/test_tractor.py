import pytest

from cemre.agronomy.tractor import assess_tractor
from tests.support.weather import NOW, build_forecast


def assess_rain(rain_by_offset):
    hours = {offset: {"rain_mm": rain_mm} for offset, rain_mm in rain_by_offset.items()}
    return assess_tractor(build_forecast(hours), NOW)


@pytest.mark.parametrize(
    ("rain_mm", "expected"),
    [(9.9, "suitable"), (10, "caution"), (20, "caution"), (20.1, "unsuitable")],
)
def test_past_rain_decides_the_status(rain_mm, expected):
    assert assess_rain({-5: rain_mm}).status == expected


@pytest.mark.parametrize(("offset", "expected_mm"), [(-49, 0), (-48, 12), (-1, 12), (0, 0)])
def test_past_rain_covers_the_48_hours_before_the_current_hour(offset, expected_mm):
    assert assess_rain({offset: 12}).past_rain_mm == expected_mm


@pytest.mark.parametrize(
    ("offset", "expected"), [(0, "unsuitable"), (5, "unsuitable"), (6, "suitable")]
)
def test_rain_within_six_hours_makes_dry_ground_unsuitable(offset, expected):
    assert assess_rain({offset: 0.1}).status == expected


def test_damp_ground_with_rain_expected_stays_caution_with_its_own_reason():
    assessment = assess_rain({-5: 12, 2: 3})

    assert (assessment.status, assessment.reason) == ("caution", "damp_ground_and_rain")


def test_rain_sum_is_rounded_before_it_is_compared():
    assert assess_rain({-2: 9.9, -1: 0.06}).status == "caution"


@pytest.mark.parametrize("offset", [-20, 3])
def test_unknown_hour_gives_no_data(offset):
    assert assess_rain({offset: None}).status == "no_data"


def test_known_rain_above_the_limit_decides_despite_an_unknown_hour():
    assert assess_rain({-20: None, -5: 25}).status == "unsuitable"
