from uuid import uuid4

import pytest

from cemre.agronomy.forecast import DAY, HOUR
from cemre.imagery.models import FieldObservation
from tests.support.weather import NOW, THUNDERSTORM, TODAY, UNKNOWN_HOUR, repeat_hours


@pytest.fixture
def compute_advisory(save_field, refresh_weather, get_advisory):
    def compute(hours=None, **field_attributes):
        field_id = save_field(**field_attributes)
        refresh_weather(hours)
        return get_advisory(field_id)

    return compute


def test_guest_is_refused(client, save_field):
    assert client.get(f"/fields/{save_field()}/advisory").status_code == 401


def test_another_farmers_field_is_not_found(other_farmer_client, save_field):
    assert other_farmer_client.get(f"/fields/{save_field()}/advisory").status_code == 404


def test_snapshot_holds_the_current_weather(compute_advisory):
    weather = compute_advisory({-1: {"rain_mm": 0.6}})["weather"]

    expected = {"tempC": 18, "windMs": 2, "humidity": 62, "rain1hMm": 0.6, "condition": "clear"}
    assert {name: weather[name] for name in expected} == expected


def test_hour_with_wind_of_6_ms_is_not_suitable_for_spraying(compute_advisory):
    hours = compute_advisory({1: {"wind_ms": 6}})["hours"]

    statuses = [hour["spraying"]["status"] for hour in hours[:3]]
    assert statuses == ["suitable", "unsuitable", "suitable"]


def test_tractor_result_for_tomorrow_joins_past_and_forecast_rain(compute_advisory):
    tomorrow_morning = compute_advisory({-3: {"rain_mm": 5}, 9: {"rain_mm": 7}})["hours"][23]

    assert tomorrow_morning["at"] == "2027-05-14T05:00:00Z"
    assert tomorrow_morning["tractor"] == {
        "status": "caution",
        "reason": "damp_ground",
        "pastRainMm": 12,
    }


def test_irrigation_shows_its_inputs(compute_advisory):
    assert compute_advisory()["irrigation"]["balance"] == {
        "irrigationMm": 32.2,
        "cropNeedMm": 32.2,
        "rainMm": 0,
        "dailyEt0Mm": 4,
        "cropCoefficient": 1.15,
    }


@pytest.mark.parametrize(
    ("field_attributes", "expected_status"),
    [
        ({"irrigation": "none"}, "not_irrigated"),
        ({"crop": "other"}, "unknown_crop"),
        ({"sowingDate": str(TODAY + DAY)}, "out_of_season"),
    ],
)
def test_missing_irrigation_advice_has_a_reason(
    compute_advisory, field_attributes, expected_status
):
    irrigation = compute_advisory(**field_attributes)["irrigation"]

    assert irrigation == {"status": expected_status, "balance": None}


def test_storm_is_reported(compute_advisory):
    assert compute_advisory({30: THUNDERSTORM})["storm"]["startsAt"] == "2027-05-14T12:00:00Z"


def test_frost_is_reported(compute_advisory):
    assert compute_advisory({20: {"temp_c": -3}})["frost"]["severity"] == "moderate"


def test_disease_has_a_level_for_each_of_five_days(compute_advisory):
    risks = compute_advisory(repeat_hours(range(20, 32), rain_mm=1))["diseaseRisks"]

    levels = [risk["level"] for risk in risks if risk["disease"] == "brown_rust"]
    assert levels == ["low", "high", "low", "low", "low"]


def test_crop_without_a_model_has_no_levels(compute_advisory):
    advisory = compute_advisory(crop="maize")

    assert (advisory["diseaseModelStatus"], advisory["diseaseRisks"]) == ("no_model", [])


def test_bare_soil_in_the_latest_image_has_no_levels(
    save_field, refresh_weather, get_advisory, insert_row
):
    field_id = save_field()
    refresh_weather()
    insert_row(
        FieldObservation(
            field_id=field_id,
            date=TODAY - DAY,
            overlay_id=uuid4(),
            health_index=0.12,
            problem_zones=[],
            is_low_confidence=False,
            clear_share=1,
            scene_processed_at=NOW,
        )
    )

    advisory = get_advisory(field_id)

    assert (advisory["diseaseModelStatus"], advisory["diseaseRisks"]) == ("no_canopy", [])


def test_field_without_a_forecast_has_no_advice(save_field, get_advisory):
    advisory = get_advisory(save_field())

    assert (advisory["weatherUpdatedAt"], advisory["weather"], advisory["hours"]) == (
        None,
        None,
        [],
    )


def test_expired_forecast_gives_its_age_and_no_advice(
    save_field, refresh_weather, get_advisory, clock
):
    field_id = save_field()
    refresh_weather()

    clock.shift(12 * HOUR)

    advisory = get_advisory(field_id)
    assert advisory["weatherUpdatedAt"] == "2027-05-13T06:00:00Z"
    assert (advisory["hours"], advisory["diseaseRisks"]) == ([], [])
    assert advisory["irrigation"]["status"] == "no_data"


def test_forecast_of_nulls_gives_no_data(compute_advisory):
    advisory = compute_advisory(repeat_hours(range(-57, 183), **UNKNOWN_HOUR))

    assert {hour["spraying"]["status"] for hour in advisory["hours"]} == {"no_data"}
    assert {hour["tractor"]["status"] for hour in advisory["hours"]} == {"no_data"}
    assert {risk["level"] for risk in advisory["diseaseRisks"]} == {None}
