from datetime import datetime
from uuid import uuid4

import pytest

from cemre.core.clock import ISTANBUL
from cemre.operator.models import OperatorScope
from tests.support.banking import LOAN_REQUEST, get_refusal


def list_ids(client, path, **query):
    return [item["id"] for item in client.get(path, params=query).json()["items"]]


def test_loan_routes_need_the_loans_scope(create_operator_client):
    content_client = create_operator_client(OperatorScope.CONTENT)

    assert content_client.get("/operator/loan-applications").status_code == 403


def test_farmer_cannot_approve_an_application(farmer_client, application_id):
    response = farmer_client.post(f"/operator/loan-applications/{application_id}/approve", json={})

    assert response.status_code == 401


def test_applications_are_filtered_by_status(operator_client, application_id):
    path = "/operator/loan-applications"

    assert list_ids(operator_client, path, status="submitted") == [application_id]
    assert list_ids(operator_client, path, status="approved") == []


def test_application_names_its_customer(operator_client, farmer, application_id):
    (application,) = operator_client.get("/operator/loan-applications").json()["items"]

    assert application["customer"]["customerNo"] == farmer.customer_no


def test_drawdowns_are_filtered_by_customer(operator_client, borrower, create_borrower):
    drawdown = borrower.draw_amount("1000")
    create_borrower().draw_amount("2000")

    ids = list_ids(operator_client, "/operator/drawdowns", customerNo=borrower.user.customer_no)

    assert ids == [drawdown["id"]]


def test_drawdowns_are_filtered_by_istanbul_date(clock, operator_client, create_borrower):
    clock.move_to(datetime(2027, 5, 14, 0, 30, tzinfo=ISTANBUL).timestamp())
    drawdown = create_borrower().draw_amount("1000")
    path = "/operator/drawdowns"

    assert list_ids(operator_client, path, createdOn="2027-05-14") == [drawdown["id"]]
    assert list_ids(operator_client, path, createdOn="2027-05-13") == []


@pytest.mark.parametrize("created_on", ["0001-01-01", "9999-12-31"])
def test_extreme_date_filter_matches_nothing(operator_client, created_on):
    assert list_ids(operator_client, "/operator/drawdowns", createdOn=created_on) == []


def test_filter_with_a_nul_character_is_refused(operator_client):
    response = operator_client.get("/operator/drawdowns", params={"customerNo": "1\x00"})

    assert get_refusal(response) == (422, "invalid_request")


def test_repeated_preapproval_creates_one_offer(operator_client, farmer_client, farmer, loan_rate):
    offer_id = str(uuid4())
    body = {**LOAN_REQUEST, "customerNo": farmer.customer_no}

    responses = [operator_client.put(f"/operator/offers/{offer_id}", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert [offer["id"] for offer in farmer_client.get("/offers").json()] == [offer_id]


def test_preapproval_cannot_change_an_existing_offer(operator_client, borrower, loan_rate):
    body = {**LOAN_REQUEST, "customerNo": borrower.user.customer_no}

    response = operator_client.put(f"/operator/offers/{borrower.offer.id}", json=body)

    assert get_refusal(response) == (422, "request_id_reused")
