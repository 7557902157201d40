from datetime import timedelta

import pytest
from pydantic import SecretStr

from cemre.auth.lockout import MAX_FAILURE_COUNT
from cemre.auth.sessions import ACTIVITY_RESOLUTION
from dev.seed.logins import generate_login
from tests.support.concurrency import run_concurrently
from tests.support.lock_order import run_in_lock_order


@pytest.fixture
def enrol_customer(operator_client, login):
    def enrol(**members):
        defaults = {
            "customerNo": "C-1001",
            "nationalId": login.national_id,
            "firstName": "Ayşe",
            "lastName": "Demir",
            "phone": login.phone,
            "province": "Konya",
        }
        return operator_client.post("/operator/customers", json={**defaults, **members})

    return enrol


@pytest.fixture
def submit_password(client, login):
    return lambda password: client.post(
        "/auth/login", json={"nationalId": login.national_id, "password": password}
    )


@pytest.fixture
def submit_code(client, runtime):
    def submit(challenge, phone):
        code = runtime.providers.sms.latest_messages[phone].code
        body = {"challengeId": challenge.json()["challengeId"], "code": code}
        return client.post("/auth/verify", json=body)

    return submit


@pytest.fixture
def sign_in(submit_password, submit_code, create_client, login):
    def create_session_client(password):
        token = submit_code(submit_password(password), login.phone).json()["token"]
        return create_client({"Authorization": f"Bearer {token}"})

    return create_session_client


@pytest.fixture
def customer_path(farmer):
    return f"/operator/customers/{farmer.customer_no}"


@pytest.fixture
def reset_password(operator_client, customer_path):
    def reset():
        return operator_client.post(f"{customer_path}/reset-password").json()["temporaryPassword"]

    return reset


def rotate_national_id_key(runtime):
    settings = runtime.settings
    settings.national_id_keys = {**settings.national_id_keys, 2: SecretStr("second-key-version")}


def test_temporary_password_opens_no_banking_data(enrol_customer, sign_in):
    farmer_client = sign_in(enrol_customer().json()["temporaryPassword"])

    assert farmer_client.get("/card-loan").json()["code"] == "password_change_required"


def test_changing_the_temporary_password_opens_banking_data(enrol_customer, sign_in):
    password = enrol_customer().json()["temporaryPassword"]
    farmer_client = sign_in(password)

    body = {"currentPassword": password, "newPassword": "Harman zamanı 42"}
    farmer_client.post("/auth/password", json=body)

    assert farmer_client.get("/card-loan").status_code == 200


def test_national_id_is_not_returned(enrol_customer, login):
    response = enrol_customer()

    assert response.status_code == 201
    assert login.national_id not in response.text
    assert "nationalId" not in response.text


@pytest.mark.parametrize(
    "phone", ["+905321234567", "0532 123 45 67", "0 (532) 123-45-67", "5321234567", "905321234567"]
)
def test_phone_is_normalized(enrol_customer, phone):
    assert enrol_customer(phone=phone).json()["customer"]["phone"] == "+905321234567"


@pytest.mark.parametrize(
    ("member", "value"),
    [
        ("nationalId", "12345678901"),
        ("phone", "0332 123 45 67"),
        ("province", "Atlantis"),
        ("firstName", " "),
        ("lastName", "De\x00mir"),
        ("customerNo", "1/2"),
    ],
)
def test_invalid_member_is_named(enrol_customer, member, value):
    problem = enrol_customer(**{member: value}).json()

    assert [entry["location"] for entry in problem["invalidParameters"]] == [f"body.{member}"]


def test_customer_number_is_enrolled_once(enrol_customer):
    enrol_customer()

    assert enrol_customer(nationalId=generate_login().national_id).status_code == 409


def test_national_id_is_enrolled_once_across_key_versions(enrol_customer, runtime):
    enrol_customer()
    rotate_national_id_key(runtime)

    assert enrol_customer(customerNo="C-1002").status_code == 409


def test_concurrent_enrolments_create_one_customer(enrol_customer):
    responses = run_concurrently([enrol_customer] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_unknown_customer_is_not_found(operator_client):
    assert operator_client.post("/operator/customers/UNKNOWN/block").status_code == 404


def test_malformed_customer_number_is_refused(operator_client):
    assert operator_client.post("/operator/customers/1%00/block").status_code == 422


def test_update_changes_only_the_members_sent(operator_client, customer_path):
    original = operator_client.get(customer_path).json()

    operator_client.patch(customer_path, json={"province": "izmir"})

    assert operator_client.get(customer_path).json() == {**original, "province": "İzmir"}


def test_unchanged_phone_keeps_sessions(operator_client, customer_path, farmer, farmer_client):
    operator_client.patch(customer_path, json={"phone": farmer.phone, "lastName": "Kaya"})

    assert farmer_client.get("/profile").json()["lastName"] == "Kaya"


def test_new_phone_ends_sessions(operator_client, customer_path, farmer_client):
    operator_client.patch(customer_path, json={"phone": "+905001234567"})

    assert farmer_client.get("/profile").status_code == 401


def test_new_phone_invalidates_the_code_sent_to_the_previous_one(
    operator_client, customer_path, submit_password, submit_code, login
):
    challenge = submit_password(login.password)

    operator_client.patch(customer_path, json={"phone": "+905001234567"})

    assert submit_code(challenge, login.phone).json()["code"] == "challenge_expired"


def test_reset_invalidates_the_previous_password(reset_password, submit_password, login):
    reset_password()

    assert submit_password(login.password).json()["code"] == "invalid_credentials"


def test_reset_requires_a_password_change(reset_password, sign_in):
    farmer_client = sign_in(reset_password())

    assert farmer_client.get("/card-loan").json()["code"] == "password_change_required"


def test_reset_ends_sessions(reset_password, farmer_client):
    reset_password()

    assert farmer_client.get("/profile").status_code == 401


@pytest.mark.parametrize("is_key_rotated", [False, True])
def test_reset_clears_the_lockout(reset_password, submit_password, runtime, is_key_rotated):
    if is_key_rotated:
        rotate_national_id_key(runtime)
    statuses = [submit_password("wrong").status_code for _ in range(MAX_FAILURE_COUNT)]

    password = reset_password()

    assert statuses[-1] == 423
    assert submit_password(password).status_code == 200


def test_blocked_customer_cannot_sign_in(operator_client, customer_path, submit_password, login):
    operator_client.post(f"{customer_path}/block")

    assert submit_password(login.password).json()["code"] == "customer_blocked"


def test_reset_does_not_unblock(operator_client, customer_path, reset_password, submit_password):
    operator_client.post(f"{customer_path}/block")

    assert submit_password(reset_password()).json()["code"] == "customer_blocked"


def test_unblocked_customer_can_sign_in(operator_client, customer_path, sign_in, login):
    operator_client.post(f"{customer_path}/block")

    operator_client.post(f"{customer_path}/unblock")

    assert sign_in(login.password).get("/profile").status_code == 200


@pytest.mark.parametrize(("age_hours", "expected_code"), [(71, None), (72, "password_expired")])
def test_enrolment_password_expires_after_72_hours(
    enrol_customer, submit_password, clock, age_hours, expected_code
):
    password = enrol_customer().json()["temporaryPassword"]

    clock.shift(timedelta(hours=age_hours))

    assert submit_password(password).json().get("code") == expected_code


def test_reset_password_expires(operator_client, customer_path, submit_password, clock):
    password = operator_client.post(f"{customer_path}/reset-password").json()["temporaryPassword"]

    clock.shift(timedelta(hours=72))

    assert submit_password(password).json()["code"] == "password_expired"


def test_unblocking_does_not_restore_sessions(operator_client, customer_path, farmer_client):
    operator_client.post(f"{customer_path}/block")

    operator_client.post(f"{customer_path}/unblock")

    assert farmer_client.get("/profile").status_code == 401


@pytest.mark.parametrize("actions", [["reset-password"], ["block"], ["block", "unblock"]])
def test_device_tokens_are_revoked(operator_client, customer_path, farmer_client, client, actions):
    token = farmer_client.post("/device-tokens").json()["token"]
    headers = {"Authorization": f"Bearer {token}"}
    assert client.get("/alerts", headers=headers).status_code == 200

    for action in actions:
        operator_client.post(f"{customer_path}/{action}")

    assert client.get("/alerts", headers=headers).status_code == 401


@pytest.mark.parametrize("is_drawdown_first", [True, False])
def test_block_does_not_deadlock_with_a_drawdown(
    operator_client, customer_path, borrower, runtime, clock, is_drawdown_first
):
    body = borrower.authorize_drawdown("5000.00")
    # The drawdown request now also writes its session row.
    clock.shift(ACTIVITY_RESOLUTION)
    requests = [
        lambda: borrower.submit_drawdown(body),
        lambda: operator_client.post(f"{customer_path}/block"),
    ]

    responses = run_in_lock_order(
        runtime.engine, borrower.user, requests if is_drawdown_first else requests[::-1]
    )

    expected_statuses = [201, 200] if is_drawdown_first else [200, 422]
    assert [response.status_code for response in responses] == expected_statuses
