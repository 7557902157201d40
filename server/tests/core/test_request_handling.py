import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest
from sqlalchemy import text

MARKER = "marker-9f3c1"


def test_problem_is_in_turkish_by_default(client):
    response = client.get("/card-loan")

    assert response.headers["Content-Type"] == "application/problem+json"
    assert response.json()["detail"] == "Oturumunuz sona erdi. Yeniden giriş yapın."


def test_problem_follows_accept_language(client):
    response = client.get("/card-loan", headers={"Accept-Language": "en-GB,en;q=0.9"})

    assert response.json()["detail"] == "Your session has ended. Sign in again."


@pytest.mark.parametrize(
    "body",
    [
        {"nationalId": MARKER, "password": MARKER},
        {"password": MARKER},
        {"nationalId": "12345678950", "password": MARKER * 50},
        {"nationalId": "12345678950", "password": MARKER},
    ],
)
def test_refused_credentials_appear_in_no_response_or_log(client, capsys, body):
    response = client.post("/auth/login", json=body)

    assert response.status_code == 422
    assert MARKER not in response.text + capsys.readouterr().out


@pytest.mark.parametrize("path", ["/profile", "/alerts", "/operator/tickets"])
def test_refused_token_appears_in_no_response_or_log(client, capsys, path):
    response = client.get(path, headers={"Authorization": f"Bearer {MARKER}", "X-Api-Key": MARKER})

    assert response.status_code == 401
    assert MARKER not in response.text + capsys.readouterr().out


def test_database_error_appears_in_no_response_or_log(farmer_client, capsys, monkeypatch):
    def fail_in_database(database, **_arguments):
        database.execute(text("SELECT CAST(:value AS integer)"), {"value": MARKER})

    monkeypatch.setattr("cemre.fields.service.list_field_values", fail_in_database)

    response = farmer_client.get("/fields")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert MARKER not in response.text + capsys.readouterr().out


def test_access_log_has_the_route_template_and_request_id(client, capsys):
    response = client.delete(f"/fields/{uuid4()}?updatedAt={MARKER}")

    entry = json.loads(capsys.readouterr().out.splitlines()[-1])
    assert entry["route"] == "/fields/{field_id}"
    assert entry["request_id"] == response.headers["X-Request-Id"]


def test_oversized_body_is_413(client):
    response = client.post("/auth/login", json={"password": "x" * 2_000_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_oversized_body_without_content_length_is_413(client):
    chunks = (b" " * 100_000 for _ in range(20))

    assert client.post("/auth/login", content=chunks).status_code == 413


def test_nul_in_text_is_422(client):
    body = {"nationalId": "12345678950", "password": "a\x00b"}

    assert client.post("/auth/login", json=body).json()["code"] == "invalid_request"


@pytest.mark.parametrize("time", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
def test_cursor_with_an_extreme_time_is_answered(client, time):
    cursor = urlsafe_b64encode(json.dumps([time, str(uuid4())]).encode()).decode()

    assert client.get("/news", params={"cursor": cursor}).json()["items"] == []
