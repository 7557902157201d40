from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from cemre.audit.models import AuditEvent
from cemre.auth.credentials import hash_national_id
from cemre.auth.models import Challenge
from cemre.core.errors import ProviderError
from cemre.users.models import User
from tests.support.concurrency import run_concurrently
from tests.support.sign_in import (
    get_latest_code,
    replace_with_wrong_code,
    request_code,
    submit_credentials,
)


@pytest.fixture
def answer(client, runtime, login, farmer):
    return request_code(client, runtime, login)


def test_password_and_code_give_a_working_token(client, farmer, answer):
    token = client.post("/auth/verify", json=answer).json()["token"]

    response = client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(farmer.id)


def test_wrong_password_is_422(client, login, farmer):
    response = submit_credentials(client, login, "wrong password")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_credentials")


def test_wrong_code_is_422(client, answer):
    response = client.post("/auth/verify", json=replace_with_wrong_code(answer))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_code")


def test_right_code_works_after_a_wrong_one(client, answer):
    client.post("/auth/verify", json=replace_with_wrong_code(answer))

    assert client.post("/auth/verify", json=answer).status_code == 200


def test_code_is_consumed_once_under_concurrency(client, answer):
    responses = run_concurrently([lambda: client.post("/auth/verify", json=answer)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_code_expires_after_three_minutes(clock, client, answer):
    clock.shift(timedelta(minutes=3))

    assert client.post("/auth/verify", json=answer).json()["code"] == "challenge_expired"


def test_code_keeps_leading_zeros(client, runtime, login, farmer, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 42)

    assert request_code(client, runtime, login)["code"] == "000042"


def test_challenge_id_has_128_bits(answer):
    assert len(bytes.fromhex(answer["challengeId"])) == 16


def test_code_is_stored_as_a_digest(answer, fetch_rows):
    [digest] = fetch_rows(select(Challenge.code_digest))

    assert len(bytes.fromhex(digest)) == 32


def test_resend_invalidates_the_previous_code(clock, client, answer):
    clock.shift(timedelta(minutes=1))
    client.post("/auth/resend", json=answer)

    assert client.post("/auth/verify", json=answer).json()["code"] == "challenge_expired"


def test_resent_code_signs_in(clock, client, runtime, login, answer):
    clock.shift(timedelta(minutes=4))
    challenge = client.post("/auth/resend", json=answer).json()

    response = client.post(
        "/auth/verify", json={**challenge, "code": get_latest_code(runtime, login)}
    )

    assert response.status_code == 200


def test_early_resend_reports_the_remaining_delay(clock, client, answer):
    clock.shift(timedelta(seconds=20))

    response = client.post("/auth/resend", json=answer)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "40")


def test_eleventh_sms_in_the_window_is_refused(client, login, farmer):
    statuses = [submit_credentials(client, login).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]


def test_source_address_is_throttled(client, runtime, login, farmer):
    runtime.settings.sign_in_attempts_per_address_per_minute = 2

    statuses = [submit_credentials(client, login).status_code for _ in range(3)]

    assert statuses == [200, 200, 429]


def test_client_cannot_evade_the_throttle_with_a_forwarding_header(client, runtime, login):
    runtime.settings.sign_in_attempts_per_address_per_minute = 1
    submit_credentials(client, login)

    client.headers["X-Forwarded-For"] = "192.0.2.1"

    assert submit_credentials(client, login).status_code == 429


def test_sms_gateway_failure_is_503(client, runtime, login, farmer, monkeypatch):
    def fail_to_send(**_message):
        raise ProviderError("gateway is down")

    monkeypatch.setattr(runtime.providers.sms, "send_sms", fail_to_send)

    assert submit_credentials(client, login).status_code == 503


def test_blocked_customer_cannot_sign_in(client, login, create_user):
    create_user(login, is_blocked=True)

    assert submit_credentials(client, login).json()["code"] == "customer_blocked"


def test_sign_in_outcomes_are_audited(client, login, answer, fetch_rows):
    submit_credentials(client, login, "wrong password")
    client.post("/auth/verify", json=answer)

    actions = fetch_rows(select(AuditEvent.action).order_by(AuditEvent.created_at))
    assert actions == ["sign_in.failed", "sign_in.completed"]


def test_session_response_holds_neither_national_id_nor_digest(client, login, farmer, answer):
    response_text = client.post("/auth/verify", json=answer).text

    assert login.national_id not in response_text
    assert farmer.national_id_hash.removeprefix("v1:") not in response_text


def test_sign_in_moves_the_digest_to_the_newest_key(client, runtime, login, farmer, fetch_rows):
    runtime.settings.national_id_keys = {**runtime.settings.national_id_keys, 2: SecretStr("next")}

    submit_credentials(client, login)

    [id_hash] = fetch_rows(select(User.national_id_hash))
    assert id_hash.startswith("v2:")
    assert id_hash[3:] != farmer.national_id_hash[3:]


def test_national_id_digest_changes_with_its_key(runtime, login):
    other_settings = runtime.settings.model_copy(update={"national_id_keys": {1: SecretStr("key")}})

    digest = hash_national_id(runtime.settings, login.national_id)

    assert hash_national_id(other_settings, login.national_id) != digest
