from datetime import datetime, time, timedelta
from uuid import uuid4

import pytest

from cemre.core.clock import ISTANBUL, get_current_date
from tests.support.concurrency import run_concurrently


@pytest.fixture
def client_at_limit_before_midnight(clock, create_user_client, farmer, send_ticket):
    clock.move_to(datetime.combine(get_current_date(), time(23, 58), ISTANBUL).timestamp())
    client = create_user_client(farmer)
    for _ in range(5):
        send_ticket(client)
    return client


def test_guest_reads_contact_center_phone_with_etag(client, runtime):
    response = client.get("/contact-info")

    assert response.json() == {"phone": runtime.settings.contact_center_phone}
    assert "ETag" in response.headers


def test_guest_cannot_send_or_list_tickets(client, send_ticket):
    assert send_ticket(client).status_code == 401
    assert client.get("/tickets").status_code == 401


def test_new_ticket_is_open_whatever_the_body_says(send_ticket):
    response = send_ticket(status="closed", reply="Onaylandı")

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["reply"]) == ("open", None)


def test_tickets_are_listed_newest_first(send_ticket, farmer_client):
    first_ticket = send_ticket().json()
    second_ticket = send_ticket().json()

    items = farmer_client.get("/tickets").json()["items"]

    assert [item["id"] for item in items] == [second_ticket["id"], first_ticket["id"]]


def test_ticket_is_hidden_from_other_farmers(send_ticket, other_farmer_client):
    send_ticket()

    assert other_farmer_client.get("/tickets").json()["items"] == []


@pytest.mark.parametrize(
    ("length", "expected_status"), [(9, 422), (10, 201), (2000, 201), (2001, 422)]
)
def test_trimmed_message_has_10_to_2000_characters(send_ticket, length, expected_status):
    assert send_ticket(message=f"  {'ğ' * length}\n").status_code == expected_status


def test_sixth_ticket_is_refused_until_midnight(client_at_limit_before_midnight, send_ticket):
    response = send_ticket(client_at_limit_before_midnight)

    assert (response.status_code, response.json()["code"]) == (429, "daily_ticket_limit")
    assert response.headers["Retry-After"] == "120"


def test_limit_resets_at_istanbul_midnight(client_at_limit_before_midnight, send_ticket, clock):
    clock.shift(timedelta(minutes=2))

    assert send_ticket(client_at_limit_before_midnight).status_code == 201


def test_limit_is_counted_per_farmer(send_ticket, other_farmer_client):
    for _ in range(5):
        send_ticket()

    assert send_ticket(other_farmer_client).status_code == 201


@pytest.mark.usefixtures("clock")
def test_concurrent_sends_create_five_tickets(send_ticket):
    responses = run_concurrently([send_ticket] * 8)

    assert sorted(response.status_code for response in responses) == [201] * 5 + [429] * 3


def test_concurrent_retries_create_one_ticket(send_ticket, farmer_client):
    request_id = str(uuid4())

    responses = run_concurrently([lambda: send_ticket(clientRequestId=request_id)] * 3)

    [ticket] = farmer_client.get("/tickets").json()["items"]
    assert {response.json()["id"] for response in responses} == {ticket["id"]}


def test_retry_of_fifth_ticket_is_replayed(send_ticket):
    request_ids = [str(uuid4()) for _ in range(5)]
    tickets = [send_ticket(clientRequestId=request_id).json() for request_id in request_ids]

    assert send_ticket(clientRequestId=request_ids[-1]).json()["id"] == tickets[-1]["id"]


def test_request_id_with_other_content_is_refused(send_ticket):
    request_id = str(uuid4())
    send_ticket(clientRequestId=request_id)

    response = send_ticket(clientRequestId=request_id, message="Bambaşka bir mesaj.")

    assert (response.status_code, response.json()["code"]) == (422, "ticket_request_mismatch")


def test_request_id_is_scoped_to_its_farmer(send_ticket, other_farmer_client):
    request_id = str(uuid4())
    ticket = send_ticket(clientRequestId=request_id).json()

    other_ticket = send_ticket(other_farmer_client, clientRequestId=request_id).json()

    assert other_ticket["id"] != ticket["id"]
