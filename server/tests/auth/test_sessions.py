from datetime import timedelta

import pytest
from jose import jwt
from sqlalchemy import select

from cemre.auth.models import Challenge, FailureCounter, UserSession
from cemre.auth.tasks import prune_expired_credentials
from cemre.core.rate_limit import RateLimitWindow
from tests.support.sign_in import submit_credentials


def get_claims(client):
    return jwt.get_unverified_claims(client.headers["Authorization"].removeprefix("Bearer "))


def test_background_requests_do_not_extend_the_session(clock, farmer_client):
    statuses = []
    for _ in range(4):
        clock.shift(timedelta(minutes=4))
        response = farmer_client.get("/profile", headers={"X-Background-Request": "1"})
        statuses.append(response.status_code)

    assert statuses == [200, 200, 200, 401]


def test_activity_extends_the_session(clock, farmer_client):
    for _ in range(4):
        clock.shift(timedelta(minutes=4))
        farmer_client.post("/auth/activity")

    assert farmer_client.get("/profile").status_code == 200


def test_active_session_ends_after_12_hours(clock, farmer_client):
    statuses = []
    for _ in range(60):
        clock.shift(timedelta(minutes=12))
        statuses.append(farmer_client.post("/auth/activity").status_code)

    assert statuses == [204] * 59 + [401]


def test_token_is_refused_after_sign_out(farmer_client):
    farmer_client.post("/auth/logout")

    assert farmer_client.get("/profile").status_code == 401


@pytest.mark.parametrize("claim", ["exp", "aud", "sub"])
def test_token_without_a_required_claim_is_refused(client, runtime, farmer_client, claim):
    claims = get_claims(farmer_client)
    del claims[claim]
    token = jwt.encode(claims, runtime.settings.session_secret.get_secret_value())

    assert client.get("/profile", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_token_signed_with_another_key_is_refused(client, farmer_client):
    token = jwt.encode(get_claims(farmer_client), "another key")

    assert client.get("/profile", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_token_signed_with_another_algorithm_is_refused(client, runtime, farmer_client):
    secret = runtime.settings.session_secret.get_secret_value()
    token = jwt.encode(get_claims(farmer_client), secret, "HS512")

    assert client.get("/profile", headers={"Authorization": f"Bearer {token}"}).status_code == 401


@pytest.mark.parametrize("model", [UserSession, Challenge, FailureCounter, RateLimitWindow])
def test_rows_are_pruned_only_after_expiry(clock, runtime, login, farmer_client, fetch_rows, model):
    submit_credentials(farmer_client, login)
    prune_expired_credentials(runtime)
    assert fetch_rows(select(model)) != []

    clock.shift(timedelta(days=2))
    prune_expired_credentials(runtime)

    assert fetch_rows(select(model)) == []
