import pytest
from hypothesis import given
from hypothesis import strategies as st

from cemre.agronomy.cercospora import assess_cercospora_risk
from cemre.agronomy.crop_stage import CropStage
from cemre.agronomy.crops import Crop
from cemre.agronomy.disease_risk import CanopyObservation, assess_disease_risks, decide_model_status
from cemre.agronomy.diseases import CROP_DISEASES, Disease, InfectionWeather
from cemre.agronomy.forecast import DAY
from cemre.agronomy.magarey import PATHOGENS, assess_magarey_risk, compute_required_wet_hours
from tests.support.weather import TODAY, UNKNOWN_HOUR, build_forecast, repeat_hours


def assess_apple_scab(hours):
    """At 20 °C it needs 6 wet hours."""
    return assess_magarey_risk(Disease.APPLE_SCAB, build_forecast(hours, temp_c=20), TODAY)


@pytest.mark.parametrize(
    ("temp_c", "expected"), [(20, 6), (10, 9.28), (2, 40.5), (1, None), (35, None)]
)
def test_required_wetness_of_apple_scab(temp_c, expected):
    required_hours = compute_required_wet_hours(PATHOGENS[Disease.APPLE_SCAB], temp_c)

    assert required_hours == pytest.approx(expected, abs=0.005)


@pytest.mark.parametrize(("hour_count", "expected"), [(4, "low"), (5, "medium"), (6, "high")])
def test_level_rises_with_the_length_of_the_rain(hour_count, expected):
    assert assess_apple_scab(repeat_hours(range(hour_count), rain_mm=1)).level == expected


def test_wetness_without_rain_is_at_most_medium():
    assert assess_apple_scab(repeat_hours(range(12), humidity=90)).level == "medium"


def test_risk_reports_the_weather_that_caused_it():
    risk = assess_apple_scab(repeat_hours(range(8), rain_mm=0.5))

    assert risk.cause == InfectionWeather(
        wet_hour_count=8, mean_temp_c=20, rain_mm=4, required_wet_hours=6
    )


@pytest.mark.parametrize(("gap_hours", "expected_wet_hours"), [(7, 6), (8, 3)])
def test_short_dry_gap_is_bridged_but_not_counted(gap_hours, expected_wet_hours):
    offsets = [*range(-3, 0), *range(gap_hours, gap_hours + 3)]

    risk = assess_apple_scab(repeat_hours(offsets, rain_mm=1))

    assert risk.cause.wet_hour_count == expected_wet_hours


@pytest.mark.parametrize(("last_offset", "expected"), [(-9, "high"), (-10, "low")])
def test_wet_period_from_yesterday_counts_only_if_it_passes_midnight(last_offset, expected):
    assert assess_apple_scab(repeat_hours(range(-20, last_offset + 1), rain_mm=1)).level == expected


def test_unknown_hour_before_a_wet_period_leaves_the_level_open():
    assert assess_apple_scab({-10: UNKNOWN_HOUR, -9: {"rain_mm": 1}}).level is None


def test_known_infection_is_high_despite_an_unknown_hour():
    assert assess_apple_scab(repeat_hours(range(6), rain_mm=1) | {10: UNKNOWN_HOUR}).level == "high"


@given(st.sampled_from(list(CROP_DISEASES)), st.integers(-9, 2))
def test_unknown_morning_hour_is_never_low(crop, offset):
    risks = assess_disease_risks(crop, build_forecast({offset: UNKNOWN_HOUR}), TODAY)

    assert {risk.level for risk in risks} == {None}


@pytest.mark.parametrize(
    ("temp_c", "daily_humid_hours", "expected"),
    [(15, 24, (0, "low")), (20, 6, (2, "low")), (20, 7, (4, "medium")), (20, 15, (8, "high"))],
)
def test_cercospora_sums_two_daily_infection_values(temp_c, daily_humid_hours, expected):
    offsets = [noon + index for noon in (-45, -21) for index in range(daily_humid_hours)]
    forecast = build_forecast(repeat_hours(offsets, humidity=85), temp_c=temp_c)

    risk = assess_cercospora_risk(forecast, TODAY)

    assert (risk.cause.infection_value, risk.level) == expected


@pytest.mark.parametrize("stage", [CropStage.NOT_SOWN, CropStage.SEASON_ENDED, CropStage.DORMANT])
def test_model_does_not_run_out_of_season(stage):
    assert decide_model_status(Crop.WHEAT, stage, None, TODAY) == "out_of_season"


@pytest.mark.parametrize(
    ("age_days", "health_index", "expected"),
    [(14, 0.19, "no_canopy"), (14, 0.2, "active"), (15, 0.1, "active")],
)
def test_only_a_recent_image_of_bare_soil_stops_the_model(age_days, health_index, expected):
    canopy = CanopyObservation(TODAY - age_days * DAY, health_index)

    assert decide_model_status(Crop.WHEAT, CropStage.INITIAL, canopy, TODAY) == expected
