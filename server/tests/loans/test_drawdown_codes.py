from datetime import timedelta
from functools import partial
from uuid import uuid4

from cemre.auth.challenges import CODE_LIFETIME, MAX_SMS_PER_WINDOW
from tests.support.banking import build_account, build_offer, get_refusal
from tests.support.concurrency import run_concurrently


def test_sms_states_the_amount_and_the_account(borrower):
    borrower.request_challenge("10000.5")

    assert "Tutar: 10.000,50 TL. Hesap: Vadesiz hesap *1326." in borrower.get_latest_sms().text


def test_wrong_code_draws_nothing(borrower):
    response = borrower.submit_wrong_code(borrower.authorize_drawdown("1000"))

    assert get_refusal(response) == (422, "invalid_code")
    assert set(borrower.fetch_ledger_totals().values()) == {0}


def test_code_does_not_authorize_another_amount(borrower):
    body = {**borrower.authorize_drawdown("1000"), "amount": "20000"}

    assert get_refusal(borrower.submit_drawdown(body)) == (422, "invalid_code")


def test_code_authorizes_the_same_amount_with_trailing_zeros(borrower):
    body = {**borrower.authorize_drawdown("1000"), "amount": "1000.00"}

    assert borrower.submit_drawdown(body).status_code == 201


def test_code_does_not_authorize_another_account(borrower, insert_row):
    second_account = insert_row(build_account(borrower.user))
    body = {**borrower.authorize_drawdown("1000"), "accountId": str(second_account.id)}

    assert get_refusal(borrower.submit_drawdown(body)) == (422, "invalid_code")


def test_code_does_not_authorize_another_offer(borrower, insert_row):
    second_offer = insert_row(build_offer(borrower.user))
    body = borrower.authorize_drawdown("1000")

    response = borrower.client.post(f"/offers/{second_offer.id}/drawdowns", json=body)

    assert get_refusal(response) == (422, "invalid_code")


def test_code_is_single_use(borrower):
    body = borrower.authorize_drawdown("1000")
    borrower.submit_drawdown(body)

    response = borrower.submit_drawdown({**body, "clientRequestId": str(uuid4())})

    assert get_refusal(response) == (422, "challenge_expired")


def test_code_expires(clock, borrower):
    body = borrower.authorize_drawdown("1000")

    clock.shift(CODE_LIFETIME + timedelta(seconds=1))

    assert get_refusal(borrower.submit_drawdown(body)) == (422, "challenge_expired")


def test_new_code_invalidates_the_previous_one(borrower):
    body = borrower.authorize_drawdown("1000")

    borrower.request_challenge("1000")

    assert get_refusal(borrower.submit_drawdown(body)) == (422, "challenge_expired")


def test_sign_in_code_does_not_authorize_a_drawdown(
    runtime, farmer_client, farmer, login, insert_row
):
    offer, account = insert_row(build_offer(farmer)), insert_row(build_account(farmer))
    credentials = {"nationalId": login.national_id, "password": login.password}
    body = {
        "clientRequestId": str(uuid4()),
        "amount": "1000",
        "accountId": str(account.id),
        "challengeId": farmer_client.post("/auth/login", json=credentials).json()["challengeId"],
        "code": runtime.providers.sms.latest_messages[farmer.phone].code,
    }

    response = farmer_client.post(f"/offers/{offer.id}/drawdowns", json=body)

    assert get_refusal(response) == (422, "challenge_expired")


def test_drawdown_code_does_not_sign_in(client, borrower):
    response = client.post("/auth/verify", json=borrower.authorize_drawdown("1000"))

    assert get_refusal(response) == (422, "challenge_expired")


def test_five_wrong_codes_across_five_challenges_lock_drawdowns(borrower):
    responses = [borrower.submit_wrong_code(borrower.authorize_drawdown("1000")) for _ in range(5)]

    assert [response.status_code for response in responses] == [422] * 4 + [423]
    assert borrower.request_challenge("1000").status_code == 423


def test_concurrent_wrong_codes_are_each_counted(borrower):
    body = borrower.authorize_drawdown("1000")

    responses = run_concurrently([partial(borrower.submit_wrong_code, body)] * 8)

    assert sorted(response.status_code for response in responses) == [422] * 4 + [423] * 4
    assert borrower.submit_drawdown(body).status_code == 423


def test_sms_sends_are_rate_limited(borrower):
    responses = [borrower.request_challenge("1000") for _ in range(MAX_SMS_PER_WINDOW + 1)]

    assert [response.status_code for response in responses] == [200] * MAX_SMS_PER_WINDOW + [429]
