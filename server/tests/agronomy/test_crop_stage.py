from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cemre.agronomy.crop_stage import CropStage, CropState, compute_crop_state, compute_season_state
from cemre.agronomy.crops import Crop, CropProfile


@pytest.mark.parametrize(("day", "expected"), [(20, 0.15), (40, 0.77), (70, 1.19), (95, 0.56)])
def test_crop_coefficient_reproduces_fao56_example_28(day, expected):
    profile = CropProfile(0.15, 1.19, 0.35, (25, 25, 30, 20))

    state = compute_season_state(profile, profile.stage_lengths, day)

    assert round(state.crop_coefficient, 2) == expected


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        (0, CropStage.NOT_SOWN),
        (1, CropStage.INITIAL),
        (30, CropStage.INITIAL),
        (31, CropStage.DEVELOPMENT),
        (71, CropStage.MID_SEASON),
        (121, CropStage.LATE_SEASON),
        (180, CropStage.LATE_SEASON),
        (181, CropStage.SEASON_ENDED),
    ],
)
def test_stages_of_an_annual_count_sowing_as_day_one(day, expected):
    sowing_date = date(2027, 4, 20)

    state = compute_crop_state(Crop.MAIZE, sowing_date, sowing_date + timedelta(days=day - 1))

    assert state.stage == expected


@pytest.mark.parametrize(
    ("sowing_date", "expected"),
    [(date(2027, 3, 1), CropStage.MID_SEASON), (date(2026, 11, 1), CropStage.DEVELOPMENT)],
)
def test_spring_sown_barley_develops_faster(sowing_date, expected):
    state = compute_crop_state(Crop.BARLEY, sowing_date, sowing_date + timedelta(days=60))

    assert state.stage == expected


def test_missing_sowing_date_uses_the_mid_season_coefficient():
    assert compute_crop_state(Crop.WHEAT, None, date(2027, 5, 1)) == CropState(
        CropStage.UNKNOWN, 1.15
    )


def test_perennial_restarts_each_year_whatever_its_sowing_date():
    state = compute_crop_state(Crop.GRAPE, date(2015, 10, 1), date(2027, 3, 1))

    assert state == CropState(CropStage.INITIAL, 0.30)


@pytest.mark.parametrize(("crop", "expected"), [(Crop.APPLE, 0.20), (Crop.OLIVE, 0.50)])
def test_dormant_perennial_has_its_off_season_coefficient(crop, expected):
    assert compute_crop_state(crop, None, date(2027, 1, 15)) == CropState(
        CropStage.DORMANT, expected
    )


def test_citrus_is_in_season_on_the_last_day_of_a_leap_year():
    assert compute_crop_state(Crop.CITRUS, None, date(2028, 12, 31)).stage == CropStage.LATE_SEASON


@given(st.sampled_from(Crop), st.integers(-400, 400), st.dates(date(2020, 1, 1), date(2040, 1, 1)))
def test_crop_coefficient_stays_within_the_catalogue_range(crop, age_days, on_date):
    state = compute_crop_state(crop, on_date - timedelta(days=age_days), on_date)

    assert state.crop_coefficient is None or 0.2 <= round(state.crop_coefficient, 6) <= 1.2
