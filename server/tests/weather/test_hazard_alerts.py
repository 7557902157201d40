from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from cemre.agronomy.forecast import HOUR
from cemre.alerts.models import Alert
from cemre.alerts.weather_tasks import decide_due_alerts, decide_user_alerts
from cemre.weather.tasks import refresh_due_forecasts
from tests.support.concurrency import run_concurrently
from tests.support.synced_records import create_field
from tests.support.weather import THUNDERSTORM, repeat_hours

EVENING_STORM = {9: THUNDERSTORM}
NIGHT_FROST = {20: {"temp_c": -1}}
RAINY_DAY = repeat_hours(range(12), rain_mm=1)


@pytest.fixture
def count_alerts(fetch_rows):
    """Count the stored alerts of a kind, expired ones included."""
    return lambda kind: len(fetch_rows(select(Alert).filter_by(kind=kind)))


def test_storm_alert_names_the_field_and_the_time(save_field, refresh_weather, list_alerts):
    field_id = save_field()

    refresh_weather(EVENING_STORM)

    [alert] = list_alerts("storm")
    assert alert["fieldId"] == field_id
    assert alert["body"] == "Kuyubaşı: Perşembe 18:00 sularında gök gürültülü fırtına bekleniyor."


def test_storm_more_than_12_hours_ahead_is_not_announced(save_field, refresh_weather, count_alerts):
    save_field()

    refresh_weather({13: THUNDERSTORM})

    assert count_alerts("storm") == 0


@pytest.mark.parametrize(("minutes", "expected_count"), [(359, 1), (360, 2)])
def test_storm_alert_fires_once_per_six_hours(
    save_field, refresh_weather, count_alerts, clock, minutes, expected_count
):
    save_field()
    refresh_weather(EVENING_STORM)

    clock.shift(timedelta(minutes=minutes))
    refresh_weather(EVENING_STORM)

    assert count_alerts("storm") == expected_count


def test_concurrent_workers_create_one_storm_alert(
    runtime, farmer, save_field, weather_provider, count_alerts
):
    save_field()
    weather_provider.hours = EVENING_STORM
    refresh_due_forecasts(runtime)

    run_concurrently([lambda: decide_user_alerts(runtime, farmer.id, outlook_cache={})] * 4)

    assert count_alerts("storm") == 1


def test_storm_over_14_fields_in_14_cells_is_one_alert(save_field, refresh_weather, list_alerts):
    for index in range(14):
        save_field(lng=32 + index / 10)

    refresh_weather(EVENING_STORM)

    [alert] = list_alerts("storm")
    assert alert["body"].startswith("Kuyubaşı ve 13 tarla daha:")


@pytest.mark.parametrize(
    ("second_lng", "second_storm_offset", "expected_count"),
    [
        pytest.param(32.9, 10, 1, id="same storm"),
        pytest.param(32.9, 2, 2, id="earlier storm"),
        pytest.param(36.0, 9, 2, id="distant storm"),
    ],
)
def test_cell_refreshed_later_alerts_only_for_a_different_storm(
    save_field,
    refresh_weather,
    count_alerts,
    clock,
    second_lng,
    second_storm_offset,
    expected_count,
):
    save_field(lng=32.7)
    refresh_weather(EVENING_STORM)

    clock.shift(timedelta(minutes=20))
    save_field(lng=second_lng)
    refresh_weather({second_storm_offset: THUNDERSTORM})

    assert count_alerts("storm") == expected_count


@pytest.mark.parametrize(("second_crop", "expected_count"), [("wheat", 1), ("barley", 2)])
def test_cell_refreshed_later_alerts_only_for_the_disease_of_another_crop(
    save_field, refresh_weather, count_alerts, clock, second_crop, expected_count
):
    save_field(lng=32.7, crop="wheat")
    refresh_weather(RAINY_DAY)

    clock.shift(timedelta(minutes=20))
    save_field(lng=32.9, crop=second_crop)
    refresh_weather(RAINY_DAY)

    assert count_alerts("disease") == expected_count


@pytest.mark.parametrize(("second_temp_c", "expected_count"), [(-2, 1), (-5, 2)])
def test_cell_refreshed_later_alerts_only_for_a_more_severe_frost(
    save_field, refresh_weather, count_alerts, clock, second_temp_c, expected_count
):
    save_field(lng=32.7)
    refresh_weather(NIGHT_FROST)

    clock.shift(timedelta(minutes=20))
    save_field(lng=32.9)
    refresh_weather({20: {"temp_c": second_temp_c}})

    assert count_alerts("frost") == expected_count


def test_periodic_task_recovers_a_lost_alert_task(
    runtime, save_field, weather_provider, count_alerts
):
    save_field()
    weather_provider.hours = EVENING_STORM
    refresh_due_forecasts(runtime)
    runtime.task_queue.tasks.clear()

    decide_due_alerts(runtime)

    assert count_alerts("storm") == 1


@pytest.mark.parametrize("is_enabled", [True, False])
@pytest.mark.parametrize(
    ("kind", "toggle", "hours"),
    [
        ("storm", "notify_storm", EVENING_STORM),
        ("frost", "notify_storm", NIGHT_FROST),
        ("disease", "notify_disease", RAINY_DAY),
        ("spray_window", "notify_spray", {0: {"wind_ms": 8}}),
    ],
)
def test_alert_follows_its_toggle(
    farmer, insert_row, save_field, refresh_weather, count_alerts, kind, toggle, hours, is_enabled
):
    setattr(farmer, toggle, is_enabled)
    insert_row(farmer)
    save_field()

    refresh_weather(hours)

    assert count_alerts(kind) == int(is_enabled)


def test_frost_alert_names_the_lowest_temperature(save_field, refresh_weather, list_alerts):
    save_field()

    refresh_weather(NIGHT_FROST)

    [alert] = list_alerts("frost")
    assert alert["body"] == "Kuyubaşı: Cuma 05:00 sularında en düşük −1 °C bekleniyor."


@pytest.mark.parametrize(("later_temp_c", "expected_count"), [(-2, 1), (-5, 2)])
def test_frost_is_announced_again_only_if_it_worsens(
    save_field, refresh_weather, count_alerts, clock, later_temp_c, expected_count
):
    save_field()
    refresh_weather(NIGHT_FROST)

    clock.shift(7 * HOUR)
    refresh_weather({20: {"temp_c": later_temp_c}})

    assert count_alerts("frost") == expected_count


@pytest.mark.parametrize(("frost_offset", "expected_delay_hours"), [(20, 0), (44, 8)])
def test_frost_found_at_night_waits_for_the_morning_unless_it_comes_first(
    save_field, refresh_weather, list_alerts, clock, frost_offset, expected_delay_hours
):
    save_field()
    clock.shift(14 * HOUR)

    refresh_weather({frost_offset: {"temp_c": -1}})

    assert list_alerts("frost")[0]["delaySeconds"] == expected_delay_hours * 3600


def test_continuing_high_disease_risk_is_announced_once(
    save_field, refresh_weather, count_alerts, clock
):
    save_field()
    refresh_weather(rain_mm=1)

    clock.shift(80 * HOUR)
    refresh_weather(rain_mm=1)

    assert count_alerts("disease") == 1


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(71, 1), (72, 2)])
def test_entering_high_disease_risk_again_alerts_after_72_hours(
    save_field, refresh_weather, count_alerts, clock, elapsed_hours, expected_count
):
    save_field()
    refresh_weather(RAINY_DAY)
    clock.shift(24 * HOUR)
    refresh_weather(RAINY_DAY)

    clock.shift((elapsed_hours - 24) * HOUR)
    refresh_weather(rain_mm=1)

    assert count_alerts("disease") == expected_count


def test_failure_for_one_farmer_does_not_stop_the_next(
    farmer_client, other_farmer_client, refresh_weather, count_alerts, monkeypatch
):
    create_field(farmer_client)
    create_field(other_farmer_client)
    fail_once = Mock(side_effect=[ValueError, None])
    monkeypatch.setattr("cemre.alerts.weather_tasks.schedule_spraying_alert", fail_once)

    refresh_weather(EVENING_STORM)

    assert count_alerts("storm") == 1
