from datetime import timedelta

import pytest

from cemre.alerts.models import AlertKind
from cemre.alerts.service import create_alert
from cemre.core.clock import get_current_time
from cemre.core.database import open_transaction
from cemre.core.language import LocalizedText


@pytest.fixture
def alert(clock, runtime, farmer):
    with open_transaction(runtime.engine) as database:
        return create_alert(
            database,
            user=farmer,
            kind=AlertKind.FROST,
            title=LocalizedText(tr="Don uyarısı", en="Frost warning"),
            body=LocalizedText(tr="Bu gece", en="Tonight"),
            notify_at=get_current_time() + timedelta(hours=1),
            expires_at=get_current_time() + timedelta(hours=2),
        )


@pytest.fixture
def device_client(farmer_client, create_client):
    token = farmer_client.post("/device-tokens").json()["token"]
    return create_client({"Authorization": f"Bearer {token}"})


def test_alert_is_in_the_requested_language(alert, farmer_client):
    [listed_alert] = farmer_client.get("/alerts", headers={"Accept-Language": "en"}).json()

    assert (listed_alert["title"], listed_alert["body"]) == ("Frost warning", "Tonight")


def test_scheduled_alert_has_its_remaining_delay(alert, farmer_client):
    assert farmer_client.get("/alerts").json()[0]["delaySeconds"] == 3600


def test_turning_a_toggle_off_hides_its_stored_alerts(alert, farmer_client):
    farmer_client.patch("/profile", json={"notifyStorm": False})

    assert farmer_client.get("/alerts").json() == []


def test_device_token_reads_alerts_after_the_session_expires(clock, alert, device_client):
    clock.shift(timedelta(hours=1))

    assert [item["id"] for item in device_client.get("/alerts").json()] == [str(alert.id)]


def test_expired_alert_is_not_listed(clock, alert, device_client):
    clock.shift(timedelta(hours=2))

    assert device_client.get("/alerts").json() == []


def test_sign_out_revokes_the_device_token(farmer_client, device_client):
    farmer_client.post("/auth/logout")

    assert device_client.get("/alerts").status_code == 401


def test_device_token_expires_after_90_days(clock, device_client):
    clock.shift(timedelta(days=90))

    assert device_client.get("/alerts").status_code == 401
