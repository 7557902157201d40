from uuid import uuid4

import pytest

from cemre.operator.models import OperatorScope


@pytest.fixture
def ticket_path(send_ticket):
    return f"/operator/tickets/{send_ticket().json()['id']}"


def test_open_tickets_name_their_customer(send_ticket, operator_client, farmer):
    send_ticket()

    [ticket] = operator_client.get("/operator/tickets").json()["items"]

    assert ticket["customer"]["customerNo"] == farmer.customer_no


def test_farmer_sees_the_reply(ticket_path, operator_client, farmer_client):
    operator_client.post(f"{ticket_path}/answer", json={"reply": "Ekledik."})

    [ticket] = farmer_client.get("/tickets").json()["items"]
    assert (ticket["status"], ticket["reply"]) == ("answered", "Ekledik.")


def test_list_is_filtered_by_status(ticket_path, operator_client):
    operator_client.post(f"{ticket_path}/answer", json={"reply": "Ekledik."})

    assert operator_client.get("/operator/tickets").json()["items"] == []
    assert len(operator_client.get("/operator/tickets?status=answered").json()["items"]) == 1


def test_closing_keeps_the_reply(ticket_path, operator_client):
    operator_client.post(f"{ticket_path}/answer", json={"reply": "Ekledik."})

    ticket = operator_client.post(f"{ticket_path}/close").json()

    assert (ticket["status"], ticket["reply"]) == ("closed", "Ekledik.")


def test_closed_ticket_cannot_be_answered(ticket_path, operator_client):
    operator_client.post(f"{ticket_path}/close")

    response = operator_client.post(f"{ticket_path}/answer", json={"reply": "Ekledik."})

    assert (response.status_code, response.json()["code"]) == (409, "ticket_closed")


def test_unknown_ticket_is_not_found(operator_client):
    assert operator_client.post(f"/operator/tickets/{uuid4()}/close").status_code == 404


def test_tickets_require_their_scope(create_operator_client):
    content_client = create_operator_client(OperatorScope.CONTENT)

    assert content_client.get("/operator/tickets").status_code == 403
