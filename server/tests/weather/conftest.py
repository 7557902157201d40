"""Fixtures for tests that run the weather tasks at a fixed time."""

from dataclasses import replace
from uuid import uuid4

import pytest

from cemre.agronomy.forecast import DAY
from cemre.core.clock import get_current_time
from cemre.weather.tasks import refresh_due_forecasts
from tests.support.weather import NOW, TODAY, ScriptedWeatherProvider


@pytest.fixture
def weather_provider():
    return ScriptedWeatherProvider()


@pytest.fixture
def runtime(runtime, clock, weather_provider):
    clock.move_to(NOW)
    return replace(runtime, providers=replace(runtime.providers, weather=weather_provider))


@pytest.fixture
def sign_in(create_user_client, farmer):
    """Return a client with a new session, which a shifted clock has not expired."""
    return lambda: create_user_client(farmer)


@pytest.fixture
def save_field(sign_in):
    """Save mid-season wheat through the API and return its id."""

    def save(field_id=None, *, lat=37.8, lng=32.7, **attributes):
        corners = [(lat, lng), (lat, lng + 0.004), (lat + 0.003, lng)]
        body = {
            "name": "Kuyubaşı",
            "crop": "wheat",
            "sowingDate": str(TODAY - 185 * DAY),
            "irrigation": "sprinkler",
            "polygon": [{"lat": lat, "lng": lng} for lat, lng in corners],
            "updatedAt": get_current_time().isoformat(),
        }
        response = sign_in().put(f"/fields/{field_id or uuid4()}", json=body | attributes)
        return response.raise_for_status().json()["id"]

    return save


@pytest.fixture
def refresh_weather(runtime, weather_provider):
    """Run a scheduled refresh with the given weather, and the tasks that it enqueues."""

    def refresh(hours=None, **all_hours):
        weather_provider.hours, weather_provider.all_hours = hours, all_hours
        runtime.task_queue.tasks.clear()
        refresh_due_forecasts(runtime)
        runtime.task_queue.run_tasks(runtime)

    return refresh


@pytest.fixture
def get_advisory(sign_in):
    return lambda field_id: sign_in().get(f"/fields/{field_id}/advisory").json()


@pytest.fixture
def list_alerts(sign_in):
    return lambda kind: [
        alert for alert in sign_in().get("/alerts").json() if alert["kind"] == kind
    ]
