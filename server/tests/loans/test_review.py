from datetime import timedelta

import pytest

from cemre.core.clock import get_current_date
from dev.loan_officer import STEP_DELAY, advance_due_applications
from tests.support.banking import build_application_body, get_refusal
from tests.support.change_events import record_topics


def fetch_application(client):
    (application,) = client.get("/loan-applications").json()["items"]
    return application


def test_approval_creates_a_ready_offer_on_the_applied_terms(
    clock, farmer_client, application_id, decide_application
):
    decide_application("approve")

    (offer,) = farmer_client.get("/offers").json()
    assert offer == {
        "id": fetch_application(farmer_client)["offer"]["id"],
        "applicationId": application_id,
        "purpose": "working_capital",
        "approvedAmount": "100000.00",
        "remainingAmount": "100000.00",
        "rate": "0.03",
        "bsmvRate": "0.05",
        "termMonths": 12,
        "repaymentPlan": "monthly",
        "expiresAt": str(get_current_date() + timedelta(days=30)),
        "status": "ready",
    }


def test_approval_can_override_amount_term_and_rate(decide_application):
    response = decide_application("approve", approvedAmount="60000", termMonths=6, rate="0")

    offer = response.json()["offer"]
    assert (offer["approvedAmount"], offer["termMonths"], offer["rate"]) == ("60000.00", 6, "0")


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"approvedAmount": "100000.01"}, "approval_exceeds_application"),
        ({"expiresAt": "2020-01-01"}, "offer_expired"),
    ],
)
def test_refused_approval_changes_nothing(farmer_client, decide_application, body, expected_code):
    response = decide_application("approve", **body)

    assert get_refusal(response) == (422, expected_code)
    assert fetch_application(farmer_client)["status"] == "submitted"
    assert farmer_client.get("/alerts").json() == []


def test_rejected_application_cannot_be_approved(decide_application):
    decide_application("reject", reason="Teminat yetersiz.")

    assert get_refusal(decide_application("approve")) == (409, "application_status_changed")


def test_farmer_reads_the_rejection_reason(farmer_client, decide_application):
    decide_application("reject", reason="Teminat yetersiz.")

    assert fetch_application(farmer_client)["rejectionReason"] == "Teminat yetersiz."


def test_timeline_lists_each_status_in_order(farmer_client, decide_application):
    decide_application("review")
    decide_application("approve")

    timeline = fetch_application(farmer_client)["timeline"]

    assert [change["status"] for change in timeline] == ["submitted", "under_review", "approved"]


def test_approval_creates_an_alert_without_an_amount(farmer_client, decide_application):
    decide_application("approve")

    (alert,) = farmer_client.get("/alerts").json()

    assert (alert["kind"], alert["title"], alert["body"]) == (
        "loan_status",
        "Krediniz onaylandı",
        "İşletme kredisi: hemen kullanabilirsiniz.",
    )


def test_status_change_publishes_a_banking_event(runtime, decide_application):
    with record_topics(runtime) as topics:
        decide_application("review")

    assert "banking" in topics


@pytest.mark.parametrize(("amount", "decision"), [("100000", "approved"), ("4000000", "rejected")])
def test_development_loan_officer_takes_one_step_per_delay(
    clock, runtime, farmer_client, loan_rate, amount, decision
):
    farmer_client.post("/loan-applications", json=build_application_body(amount=amount))

    statuses = []
    for _ in range(3):
        advance_due_applications(runtime)
        statuses.append(fetch_application(farmer_client)["status"])
        clock.shift(STEP_DELAY + timedelta(seconds=1))

    assert statuses == ["submitted", "under_review", decision]
