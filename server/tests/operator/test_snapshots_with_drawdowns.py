import pytest

from tests.support.lock_order import run_in_lock_order
from tests.support.snapshots import (
    build_account_record,
    build_liability_record,
    list_balances,
    list_refusal_reasons,
)


@pytest.fixture
def reference(borrower):
    """The reference of a drawdown that raised the balance from 1,000 to 6,000."""
    return borrower.draw_amount("5000.00")["reference"]


def build_booked_members(reference):
    return {
        "lastDrawdownReference": reference,
        "accounts": [build_account_record(balance="5500.00")],
        "liabilities": [build_liability_record(drawdownReference=reference, outstanding="4500")],
    }


def test_snapshot_without_the_drawdown_is_refused(put_snapshot, reference, farmer_client):
    assert list_refusal_reasons(put_snapshot()) == ["drawdown_not_booked"]
    assert list_balances(farmer_client) == ["6000.00"]


def test_snapshot_with_only_an_earlier_drawdown_is_refused(put_snapshot, reference, borrower):
    borrower.draw_amount("100.00")

    response = put_snapshot(**build_booked_members(reference))

    assert list_refusal_reasons(response) == ["drawdown_not_booked"]


def test_first_booking_needs_the_liability(put_snapshot, reference):
    response = put_snapshot(lastDrawdownReference=reference)

    assert list_refusal_reasons(response) == ["drawdown_liability_missing"]


def test_drawdown_of_another_customer_is_unknown(put_snapshot, reference, create_user):
    response = put_snapshot(customerNo=create_user().customer_no, **build_booked_members(reference))

    assert list_refusal_reasons(response) == ["unknown_drawdown"]


def test_snapshot_with_the_drawdown_is_applied(put_snapshot, reference, farmer_client):
    put_snapshot(**build_booked_members(reference))

    assert list_balances(farmer_client) == ["5500.00"]


def test_booking_updates_the_liability_of_the_drawdown(put_snapshot, reference, farmer_client):
    [original] = farmer_client.get("/liabilities").json()

    put_snapshot(**build_booked_members(reference))

    [liability] = farmer_client.get("/liabilities").json()
    assert (liability["id"], liability["outstanding"]) == (original["id"], "4500.00")


def test_repaid_drawdown_can_be_omitted_once_booked(put_snapshot, reference, farmer_client):
    put_snapshot(**build_booked_members(reference))

    put_snapshot(lastDrawdownReference=reference)

    assert farmer_client.get("/liabilities").json() == []


def test_liability_omitted_in_error_is_restored(put_snapshot, reference, farmer_client):
    put_snapshot(**build_booked_members(reference))
    expected = farmer_client.get("/liabilities").json()
    put_snapshot(lastDrawdownReference=reference)

    put_snapshot(**build_booked_members(reference))

    assert farmer_client.get("/liabilities").json() == expected


def test_snapshot_queued_behind_a_drawdown_is_refused(put_snapshot, borrower, runtime):
    body = borrower.authorize_drawdown("5000.00")
    requests = [lambda: borrower.submit_drawdown(body), put_snapshot]

    _, response = run_in_lock_order(runtime.engine, borrower.user, requests)

    assert list_refusal_reasons(response) == ["drawdown_not_booked"]
    assert list_balances(borrower.client) == ["6000.00"]


def test_drawdown_queued_behind_a_snapshot_credits_its_balance(put_snapshot, borrower, runtime):
    body = borrower.authorize_drawdown("5000.00")
    accounts = [build_account_record(balance="2000.00")]
    requests = [lambda: put_snapshot(accounts=accounts), lambda: borrower.submit_drawdown(body)]

    run_in_lock_order(runtime.engine, borrower.user, requests)

    assert list_balances(borrower.client) == ["7000.00"]
