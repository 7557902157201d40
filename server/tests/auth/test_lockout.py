from datetime import timedelta
from unittest.mock import Mock

from cemre.auth.credentials import password_context
from dev.seed.logins import generate_login
from tests.support.concurrency import run_concurrently
from tests.support.sign_in import replace_with_wrong_code, request_code, submit_credentials


def submit_wrong_passwords(client, login, count):
    return [submit_credentials(client, login, "wrong password") for _ in range(count)]


def test_fifth_failure_locks_for_15_minutes(clock, client, login, farmer):
    responses = submit_wrong_passwords(client, login, 5)

    assert [response.status_code for response in responses] == [422, 422, 422, 422, 423]
    assert responses[-1].headers["Retry-After"] == "900"


def test_right_password_is_refused_during_the_lockout(client, login, farmer):
    submit_wrong_passwords(client, login, 5)

    assert submit_credentials(client, login).status_code == 423


def test_attempts_during_the_lockout_do_not_extend_it(clock, client, login, farmer):
    submit_wrong_passwords(client, login, 5)
    clock.shift(timedelta(minutes=14))
    submit_wrong_passwords(client, login, 5)
    clock.shift(timedelta(minutes=1))

    assert submit_credentials(client, login).status_code == 200


def test_lockout_keeps_existing_sessions(client, login, farmer_client):
    submit_wrong_passwords(client, login, 5)

    assert farmer_client.get("/profile").status_code == 200


def test_known_and_unknown_ids_get_identical_responses(clock, client, login, farmer):
    known_responses = submit_wrong_passwords(client, login, 6)
    unknown_responses = submit_wrong_passwords(client, generate_login(), 6)

    assert [response.json() for response in known_responses] == [
        response.json() for response in unknown_responses
    ]


def test_unknown_id_costs_a_password_verification(client, monkeypatch):
    verify_dummy_hash = Mock(wraps=password_context.dummy_verify)
    monkeypatch.setattr(password_context, "dummy_verify", verify_dummy_hash)

    submit_credentials(client, generate_login())

    verify_dummy_hash.assert_called_once()


def test_resend_does_not_reset_the_count(clock, client, runtime, login, farmer):
    answer = request_code(client, runtime, login)
    submit_wrong_passwords(client, login, 4)
    clock.shift(timedelta(minutes=1))
    client.post("/auth/resend", json=answer).raise_for_status()

    assert submit_credentials(client, login, "wrong password").status_code == 423


def test_wrong_codes_across_five_challenges_lock_the_account(client, runtime, login, farmer):
    for _ in range(5):
        answer = replace_with_wrong_code(request_code(client, runtime, login))
        response = client.post("/auth/verify", json=answer)

    assert response.status_code == 423


def test_completed_sign_in_resets_the_count(client, runtime, login, farmer):
    submit_wrong_passwords(client, login, 4)
    client.post("/auth/verify", json=request_code(client, runtime, login))

    assert submit_wrong_passwords(client, login, 4)[-1].status_code == 422


def test_parallel_guesses_are_all_counted(client, login, farmer):
    responses = run_concurrently([lambda: submit_credentials(client, login, "wrong password")] * 9)

    assert sorted(response.status_code for response in responses) == [422] * 4 + [423] * 5
