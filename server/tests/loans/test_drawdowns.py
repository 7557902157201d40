from datetime import date, datetime, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select

from cemre.audit.models import AuditEvent
from cemre.banking.models import AccountKind
from cemre.core.clock import ISTANBUL
from tests.support.banking import build_account, get_refusal
from tests.support.change_events import record_topics


@pytest.mark.parametrize(
    ("amount", "expected_remainder", "expected_status"),
    [("19999.99", "0.01", "partially_used"), ("20000", "0.00", "used")],
)
def test_drawdown_reduces_the_offer(borrower, amount, expected_remainder, expected_status):
    borrower.draw_amount(amount)

    offer = borrower.fetch_offer()
    assert (offer["remainingAmount"], offer["status"]) == (expected_remainder, expected_status)


def test_drawdown_credits_the_account(borrower):
    drawdown = borrower.draw_amount("5000.50")

    (account,) = borrower.client.get("/accounts").json()
    assert account["balance"] == drawdown["accountBalanceAfter"] == "6000.50"


def test_drawdown_creates_a_liability_with_its_first_instalment(clock, create_borrower):
    clock.move_to(datetime(2027, 1, 31, 0, 30, tzinfo=ISTANBUL).timestamp())
    borrower = create_borrower(approved_amount=Decimal(100_000))

    drawdown = borrower.draw_amount("100000")

    assert borrower.client.get("/liabilities").json() == [
        {
            "id": drawdown["liabilityId"],
            "drawdownId": drawdown["id"],
            "product": "İşletme kredisi",
            "purpose": "working_capital",
            "principal": "100000.00",
            "outstanding": "100000.00",
            "nextDueDate": "2027-02-28",
            "nextInstalment": "10136.37",
        }
    ]


def test_drawdown_is_audited(borrower, fetch_rows):
    drawdown = borrower.draw_amount("1000")

    (audit_event,) = fetch_rows(select(AuditEvent).filter_by(action="drawdown.completed"))
    assert (audit_event.user_id, audit_event.subject) == (borrower.user.id, drawdown["id"])


def test_drawdown_publishes_a_banking_event(runtime, borrower):
    with record_topics(runtime) as topics:
        borrower.draw_amount("1000")

    assert topics == ["banking"]


def test_past_drawdowns_are_listed_newest_first(clock, borrower):
    first_reference = borrower.draw_amount("1000")["reference"]
    clock.shift(timedelta(minutes=1))
    second_reference = borrower.draw_amount("1000")["reference"]

    drawdowns = borrower.client.get("/drawdowns").json()["items"]

    assert first_reference != second_reference
    assert [drawdown["reference"] for drawdown in drawdowns] == [second_reference, first_reference]


def test_amount_above_the_remainder_gets_no_code(borrower):
    response = borrower.request_challenge("25000")

    assert get_refusal(response) == (422, "amount_exceeds_offer")
    assert borrower.sms.latest_messages == {}


def test_amount_above_the_remainder_is_not_drawn(borrower):
    body = {**borrower.authorize_drawdown("20000"), "amount": "20000.01"}

    assert get_refusal(borrower.submit_drawdown(body)) == (422, "amount_exceeds_offer")


@pytest.mark.parametrize(
    "amount", ["0", "-1", "1.005", "NaN", "Infinity", "1e3", "10.000,50", "1" * 13, 1000.5]
)
def test_malformed_or_non_positive_amount_is_refused(borrower, amount):
    body = {**borrower.authorize_drawdown("1000"), "amount": amount}

    assert get_refusal(borrower.submit_drawdown(body)) == (422, "invalid_request")


def test_offer_expires_at_midnight_in_istanbul(clock, create_borrower):
    clock.move_to(datetime(2027, 6, 30, 23, 59, tzinfo=ISTANBUL).timestamp())
    borrower = create_borrower(expires_at=date(2027, 6, 30))
    body = borrower.authorize_drawdown("1000")

    clock.shift(timedelta(minutes=1))

    assert get_refusal(borrower.submit_drawdown(body)) == (422, "offer_expired")
    assert borrower.fetch_offer()["status"] == "expired"


@pytest.mark.parametrize("attributes", [{"currency": "EUR"}, {"kind": AccountKind.INVESTMENT}])
def test_target_must_be_a_lira_deposit_account(borrower, insert_row, attributes):
    account = insert_row(build_account(borrower.user, **attributes))

    response = borrower.request_challenge("1000", account_id=account.id)

    assert get_refusal(response) == (422, "ineligible_account")


def test_account_of_another_farmer_is_not_found(borrower, create_borrower):
    foreign_account_id = str(create_borrower().account.id)
    body = {**borrower.authorize_drawdown("1000"), "accountId": foreign_account_id}

    assert borrower.submit_drawdown(body).status_code == 404
    assert borrower.request_challenge("1000", account_id=foreign_account_id).status_code == 404


@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [
        ("GET", ""),
        ("GET", "/quote?amount=1000"),
        ("POST", "/drawdown-challenges"),
        ("POST", "/drawdowns"),
        ("POST", "/drawdown-resolutions"),
    ],
)
def test_offer_of_another_farmer_is_not_found(borrower, create_borrower, method, path_suffix):
    path = f"/offers/{create_borrower().offer.id}{path_suffix}"

    response = borrower.client.request(method, path, json=borrower.authorize_drawdown("1000"))

    assert get_refusal(response) == (404, "offer_not_found")


def test_drawdown_of_another_farmer_is_not_readable(borrower, other_farmer_client):
    drawdown = borrower.draw_amount("1000")

    assert other_farmer_client.get(f"/drawdowns/{drawdown['id']}").status_code == 404
    assert other_farmer_client.get("/drawdowns").json()["items"] == []


@pytest.fixture
def failing_drawdown_commit(runtime):
    """Make PostgreSQL refuse the COMMIT of any transaction that inserts a drawdown."""
    with runtime.engine.begin() as connection:
        connection.exec_driver_sql("""
            CREATE FUNCTION refuse_commit() RETURNS trigger LANGUAGE plpgsql
                AS $$ BEGIN RAISE 'commit refused'; END $$;
            CREATE CONSTRAINT TRIGGER refuse_commit AFTER INSERT ON drawdowns INITIALLY DEFERRED
                FOR EACH ROW EXECUTE FUNCTION refuse_commit();
        """)
    yield
    with runtime.engine.begin() as connection:
        connection.exec_driver_sql("DROP FUNCTION refuse_commit CASCADE")


def test_failed_commit_reports_no_success_and_leaves_no_effect(
    runtime, borrower, fetch_rows, failing_drawdown_commit
):
    with record_topics(runtime) as topics:
        response = borrower.submit_drawdown(borrower.authorize_drawdown("1000"))

    assert response.status_code == 500
    assert set(borrower.fetch_ledger_totals().values()) == {0}
    assert (fetch_rows(select(AuditEvent)), topics) == ([], [])
