import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from benchmarks.processes import build_production_environment
from cemre.production import create_production_api, create_production_runtime
from dev.runtime import FIXED_SECRETS
from dev.settings import DevSettings, build_settings

REQUIRED_VARIABLES = sorted(
    build_production_environment(build_settings(DevSettings())).keys() - {"SMTP_PORT"}
)


@pytest.fixture(autouse=True)
def production_environment(session_runtime, monkeypatch):
    for name, value in build_production_environment(session_runtime.settings).items():
        monkeypatch.setenv(name, value)


def test_production_is_ready_and_has_no_development_routes():
    with TestClient(create_production_api()) as client:
        assert client.get("/health/ready").status_code == 200
        assert client.get("/dev/sms").status_code == 404
        assert client.post("/dev/farmers", json={"scenario": "minimal"}).status_code == 404


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_setting_prevents_startup(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_runtime()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", FIXED_SECRETS["session_secret"].get_secret_value()),
        ("SESSION_SECRET", "a" * 64),
        ("NATIONAL_ID_KEYS", '{"1": "change-me"}'),
        ("SMS_GATEWAY_URL", "http://provider.invalid"),
        ("IMAGERY_STAC_URL", "http://provider.invalid"),
        ("WEATHER_API_URL", "http://provider.invalid"),
        ("RADAR_API_URL", "http://provider.invalid"),
    ],
)
def test_unsafe_setting_prevents_startup_without_being_printed(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()) as error:
        create_production_runtime()

    assert value not in str(error.value)
