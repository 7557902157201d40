from cemre.auth.credentials import hash_password, verify_password
from cemre.auth.sessions import ACTIVITY_RESOLUTION
from cemre.core.clock import get_current_time
from tests.support.lock_order import run_in_lock_order
from tests.support.sign_in import request_code, submit_credentials

NEW_PASSWORD = "Yağmurlu-gün-7"


def change_password(client, current_password, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/password", json=body)


def test_passwords_that_differ_after_byte_72_do_not_match():
    prefix = "ğ" * 36

    assert not verify_password(f"{prefix}a", hash_password(f"{prefix}b"))


def test_new_password_replaces_the_old_one(client, farmer_client, login):
    change_password(farmer_client, login.password)

    assert submit_credentials(client, login).status_code == 422
    assert submit_credentials(client, login, NEW_PASSWORD).status_code == 200


def test_change_ends_only_the_other_sessions(farmer, farmer_client, create_user_client, login):
    second_phone = create_user_client(farmer)

    change_password(farmer_client, login.password)

    assert second_phone.get("/profile").status_code == 401
    assert farmer_client.get("/profile").status_code == 200


def test_guesses_of_the_current_password_are_limited(farmer_client):
    statuses = [change_password(farmer_client, "wrong password").status_code for _ in range(5)]

    assert statuses == [422, 422, 422, 422, 423]


def test_unchanged_password_is_refused(farmer_client, login):
    response = change_password(farmer_client, login.password, login.password)

    assert response.json()["code"] == "unchanged_password"


def test_change_lifts_the_temporary_password_restriction(create_user, create_user_client, login):
    client = create_user_client(create_user(login, must_change_password=True))
    assert client.get("/card-loan").json()["code"] == "password_change_required"

    change_password(client, login.password)

    assert client.get("/card-loan").status_code == 200


def test_chosen_password_does_not_expire(client, create_user, create_user_client, login):
    user = create_user(login, must_change_password=True, password_expires_at=get_current_time())

    change_password(create_user_client(user), login.password)

    assert submit_credentials(client, login, NEW_PASSWORD).status_code == 200


def test_change_does_not_deadlock_with_a_drawdown_on_another_phone(
    runtime, clock, farmer, login, borrower, create_user_client
):
    second_phone = create_user_client(farmer)
    body = borrower.authorize_drawdown("5000.00")
    # Both requests now also write their session rows.
    clock.shift(ACTIVITY_RESOLUTION)
    requests = [
        lambda: change_password(second_phone, login.password),
        lambda: borrower.submit_drawdown(body),
    ]

    responses = run_in_lock_order(runtime.engine, farmer, requests)

    assert [response.status_code for response in responses] == [200, 422]


def test_change_does_not_deadlock_with_a_sign_in(runtime, client, farmer, farmer_client, login):
    answer = request_code(client, runtime, login)
    requests = [
        lambda: change_password(farmer_client, login.password),
        # A new language makes the sign-in write the user's row.
        lambda: client.post("/auth/verify", json=answer, headers={"Accept-Language": "en"}),
    ]

    responses = run_in_lock_order(runtime.engine, farmer, requests)

    assert [response.status_code for response in responses] == [200, 422]
