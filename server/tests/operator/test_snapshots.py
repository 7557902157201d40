from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from cemre.core.clock import get_current_time
from tests.support.concurrency import run_concurrently
from tests.support.snapshots import (
    build_account_record,
    build_liability_record,
    build_snapshot,
    list_balances,
    list_refusal_reasons,
    put_snapshots,
)

CARD_LOAN = {"totalLimit": "100000.00", "usedAmount": "35000.00", "availableLimit": "64000.00"}


def test_card_loan_is_synced_at_the_snapshot_time(put_snapshot, farmer_client):
    put_snapshot(cardLoan=CARD_LOAN, snapshotAt="2020-05-13T09:40:00+03:00")

    card_loan = farmer_client.get("/card-loan").json()

    assert card_loan.items() >= CARD_LOAN.items()
    assert datetime.fromisoformat(card_loan["syncedAt"]) == datetime(2020, 5, 13, 6, 40, tzinfo=UTC)


def test_account_keeps_its_id_across_snapshots(put_snapshot, farmer_client):
    put_snapshot()
    [original] = farmer_client.get("/accounts").json()

    put_snapshot(accounts=[build_account_record(balance="-250.50")])

    assert farmer_client.get("/accounts").json() == [{**original, "balance": "-250.50"}]


def test_liability_keeps_its_id_across_snapshots(put_snapshot, farmer_client):
    put_snapshot(liabilities=[build_liability_record()])
    [original] = farmer_client.get("/liabilities").json()

    put_snapshot(liabilities=[build_liability_record(outstanding="4000.00")])

    assert farmer_client.get("/liabilities").json() == [{**original, "outstanding": "4000.00"}]


def test_iban_is_stored_without_spaces(put_snapshot, farmer_client):
    put_snapshot()

    assert farmer_client.get("/accounts").json()[0]["iban"] == "TR330006100519786457841326"


def test_omitted_records_are_removed(put_snapshot, farmer_client):
    put_snapshot(cardLoan=CARD_LOAN, liabilities=[build_liability_record()])

    put_snapshot(accounts=[])

    paths = ["/card-loan", "/accounts", "/liabilities"]
    assert [farmer_client.get(path).json() for path in paths] == [None, [], []]


def test_customers_with_one_account_number_stay_separate(put_snapshot, farmer_client, create_user):
    put_snapshot()

    put_snapshot(customerNo=create_user().customer_no, accounts=[build_account_record(balance="7")])

    assert list_balances(farmer_client) == ["1000.00"]


def test_older_snapshot_is_refused(put_snapshot, farmer_client):
    put_snapshot(snapshotAt="2020-05-13T07:00:00Z")

    response = put_snapshot(snapshotAt="2020-05-13T09:59:59+03:00", accounts=[])

    assert list_refusal_reasons(response) == ["stale_snapshot"]
    assert list_balances(farmer_client) == ["1000.00"]


def test_retried_snapshot_is_accepted(put_snapshot):
    put_snapshot(snapshotAt="2020-05-13T07:00:00Z")

    assert list_refusal_reasons(put_snapshot(snapshotAt="2020-05-13T07:00:00Z")) == []


def test_refusal_does_not_affect_other_customers(operator_client, farmer, farmer_client):
    snapshots = [build_snapshot(farmer, customerNo="UNKNOWN"), build_snapshot(farmer)]

    assert put_snapshots(operator_client, *snapshots).json() == {
        "appliedCount": 1,
        "refusals": [{"customerNo": "UNKNOWN", "reason": "unknown_customer"}],
    }
    assert list_balances(farmer_client) == ["1000.00"]


def test_batches_in_opposite_orders_do_not_deadlock(operator_client, create_user):
    snapshots = [build_snapshot(create_user()) for _ in range(10)]
    batches = [snapshots, snapshots[::-1]] * 2

    responses = run_concurrently(
        [partial(put_snapshots, operator_client, *batch) for batch in batches]
    )

    assert [response.json()["appliedCount"] for response in responses] == [10] * 4


def test_snapshot_from_the_future_is_invalid(put_snapshot):
    snapshot_at = get_current_time() + timedelta(hours=3)

    assert put_snapshot(snapshotAt=snapshot_at.isoformat()).status_code == 422


@pytest.mark.parametrize("member", ["lastDrawdownReference", "cardLoan", "accounts", "liabilities"])
def test_snapshot_without_a_member_is_invalid(operator_client, farmer, member):
    snapshot = build_snapshot(farmer)
    del snapshot[member]

    assert put_snapshots(operator_client, snapshot).status_code == 422


@pytest.mark.parametrize(
    "members",
    [
        {"snapshotAt": "2020-05-13T09:40:00"},
        {"snapshotAt": "0001-01-01T00:00:00+14:00"},
        {"accounts": [build_account_record(balance="1.005")]},
        {"accounts": [build_account_record(iban="TR330006100519786457841327")]},
        {"accounts": [build_account_record()] * 2},
        {"liabilities": [build_liability_record(outstanding="-1")]},
        {"liabilities": [build_liability_record()] * 2},
    ],
)
def test_malformed_snapshot_is_invalid(put_snapshot, members):
    assert put_snapshot(**members).status_code == 422
