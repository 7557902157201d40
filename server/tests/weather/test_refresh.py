from datetime import timedelta

import pytest
from sqlalchemy import select

from cemre.agronomy.forecast import HOUR
from cemre.core.errors import ProviderError
from cemre.core.schemas import Coordinate
from cemre.weather.models import WeatherCell
from cemre.weather.tasks import prune_unused_cells, refresh_due_forecasts
from tests.support.concurrency import run_concurrently
from tests.support.weather import NOW, UNKNOWN_HOUR


def test_field_in_a_new_cell_enqueues_a_refresh(runtime, save_field):
    save_field()

    assert (refresh_due_forecasts, {}) in runtime.task_queue.tasks


def test_nearby_fields_share_the_forecast_of_their_cell_centre(
    save_field, refresh_weather, weather_provider
):
    save_field(lat=37.78, lng=32.68)
    save_field(lat=37.83, lng=32.73)

    refresh_weather()

    assert weather_provider.requests == [[Coordinate(lat=37.8, lng=32.7)]]


def test_field_in_a_known_cell_has_weather_at_once(save_field, refresh_weather, get_advisory):
    save_field()
    refresh_weather()

    assert get_advisory(save_field(lat=37.81))["weather"]["tempC"] == 18


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (60, 2)])
def test_cell_is_refreshed_hourly(
    save_field, refresh_weather, weather_provider, clock, minutes, expected_count
):
    save_field()
    refresh_weather()

    clock.shift(timedelta(minutes=minutes))
    refresh_weather()

    assert len(weather_provider.requests) == expected_count


def test_cells_are_requested_in_batches_of_50(insert_row, refresh_weather, weather_provider):
    for cell_id in range(51):
        insert_row(WeatherCell(id=cell_id, refresh_due_at=NOW))

    refresh_weather()

    assert [len(locations) for locations in weather_provider.requests] == [50, 1]


def test_two_workers_request_a_cell_once(runtime, save_field, weather_provider):
    save_field()

    run_concurrently([lambda: refresh_due_forecasts(runtime)] * 2)

    assert len(weather_provider.requests) == 1


def test_provider_outage_keeps_the_last_advice_with_its_age(
    save_field, refresh_weather, get_advisory, weather_provider, clock
):
    field_id = save_field()
    refresh_weather()

    clock.shift(4 * HOUR)
    weather_provider.error = ProviderError("status=503")
    refresh_weather()

    advisory = get_advisory(field_id)
    assert advisory["weatherUpdatedAt"] == "2027-05-13T06:00:00Z"
    assert advisory["hours"][0]["spraying"]["status"] == "suitable"


@pytest.mark.parametrize(
    "values", [UNKNOWN_HOUR, {"wind_ms": None}, {"days": {3: {"et0_mm": None}}}]
)
def test_response_with_nulls_keeps_the_last_forecast(
    save_field, refresh_weather, get_advisory, clock, values
):
    field_id = save_field()
    refresh_weather()

    clock.shift(HOUR)
    refresh_weather(**values)

    assert get_advisory(field_id)["weatherUpdatedAt"] == "2027-05-13T06:00:00Z"


def test_failed_refresh_is_retried_after_five_minutes(
    save_field, refresh_weather, get_advisory, weather_provider, clock
):
    field_id = save_field()
    weather_provider.error = ProviderError("status=503")
    refresh_weather()

    clock.shift(timedelta(minutes=5))
    weather_provider.error = None
    refresh_weather()

    assert get_advisory(field_id)["weatherUpdatedAt"] == "2027-05-13T06:05:00Z"


def test_no_request_is_sent_before_the_providers_retry_time(
    save_field, refresh_weather, weather_provider, clock
):
    save_field()
    weather_provider.error = ProviderError("status=429", retry_at=NOW + HOUR)
    refresh_weather()

    clock.shift(timedelta(minutes=59))
    refresh_weather()

    assert len(weather_provider.requests) == 1


def test_cell_of_a_deleted_field_is_pruned(runtime, save_field, farmer_client, fetch_rows, clock):
    field_id = save_field()
    farmer_client.delete(f"/fields/{field_id}", params={"updatedAt": "2027-05-13T06:00:01Z"})

    prune_unused_cells(runtime)

    assert fetch_rows(select(WeatherCell)) == []


def test_redrawn_field_keeps_only_its_new_cell(
    runtime, save_field, refresh_weather, weather_provider, clock
):
    field_id = save_field(lat=37.8)
    clock.shift(timedelta(seconds=1))
    save_field(field_id, lat=39.0)

    prune_unused_cells(runtime)
    refresh_weather()

    assert weather_provider.requests == [[Coordinate(lat=39.0, lng=32.7)]]
