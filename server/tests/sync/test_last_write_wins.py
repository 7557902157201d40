from datetime import UTC, datetime, timedelta
from functools import partial
from itertools import permutations
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.synced_records import (
    build_timestamp,
    create_field,
    create_note,
    delete_record,
    pull_changes,
    pull_records,
    put_note,
    put_record,
)


@pytest.fixture
def note(farmer_client):
    return create_note(farmer_client)


@pytest.fixture
def expense_body(farmer_client):
    product = put_record(farmer_client, "products", {"name": "Buğday", "kind": "plant"}).json()
    return {
        "id": str(uuid4()),
        "productId": product["id"],
        "type": "expense",
        "category": "fuel",
        "amount": "4000.00",
        "date": "2024-05-13",
    }


def test_expense_sent_three_times_is_stored_once(farmer_client, expense_body):
    responses = [put_record(farmer_client, "budget-entries", expense_body) for _ in range(3)]

    [stored_entry] = pull_records(farmer_client, "budget_entry")
    assert [response.json() for response in responses] == [stored_entry] * 3


def test_retries_that_overlap_the_first_request_store_one_expense(farmer_client, expense_body):
    send_expense = partial(put_record, farmer_client, "budget-entries", expense_body)

    responses = run_concurrently([send_expense] * 3)

    assert [response.status_code for response in responses] == [200] * 3
    assert len(pull_records(farmer_client, "budget_entry")) == 1


def test_replayed_write_adds_no_change(farmer_client, note):
    cursor = pull_changes(farmer_client)["nextCursor"]

    put_note(farmer_client, note)

    assert pull_changes(farmer_client, cursor)["items"] == []


@pytest.mark.parametrize("minutes", list(permutations([0, 10, 20])))
def test_latest_edit_wins_in_any_delivery_order(farmer_client, note, minutes):
    for minute in minutes:
        put_note(farmer_client, note, text=f"09:{minute}", updatedAt=build_timestamp(9, minute))

    assert [record["text"] for record in pull_records(farmer_client, "note")] == ["09:20"]


def test_losing_edit_receives_the_winning_record(farmer_client, note):
    winner = put_note(farmer_client, note, text="B", updatedAt=build_timestamp(9, 20)).json()

    response = put_note(farmer_client, note, text="A", updatedAt=build_timestamp(9))

    assert response.json() == winner


def test_stored_record_wins_a_tie(farmer_client, note):
    assert put_note(farmer_client, note, text="Başka").json() == note


def test_earlier_edit_receives_the_tombstone(farmer_client, note):
    delete_record(farmer_client, "notes", note, build_timestamp(9, 20))

    response = put_note(farmer_client, note, text="A", updatedAt=build_timestamp(9))

    tombstone = {"id": note["id"], "updatedAt": build_timestamp(9, 20), "isDeleted": True}
    assert response.json() == tombstone
    assert pull_records(farmer_client, "note") == [tombstone]


def test_earlier_deletion_loses_to_an_edit(farmer_client, note):
    winner = put_note(farmer_client, note, text="B", updatedAt=build_timestamp(9, 20)).json()

    assert delete_record(farmer_client, "notes", note, build_timestamp(9)).json() == winner


def test_later_edit_restores_a_deleted_record(farmer_client, note):
    delete_record(farmer_client, "notes", note, build_timestamp(9))

    put_note(farmer_client, note, updatedAt=build_timestamp(9, 20))

    assert pull_records(farmer_client, "note") == [{**note, "updatedAt": build_timestamp(9, 20)}]


def test_creation_that_arrives_after_its_deletion_stays_deleted(farmer_client):
    body = {"id": str(uuid4()), "fieldId": create_field(farmer_client)["id"]}
    delete_record(farmer_client, "notes", body, build_timestamp(9))

    assert put_note(farmer_client, body, updatedAt=build_timestamp(8)).json()["isDeleted"] is True


@pytest.mark.usefixtures("clock")
def test_timestamp_over_five_minutes_ahead_is_refused_with_the_server_time(farmer_client, note):
    now = datetime.now(UTC)

    response = put_note(farmer_client, note, updatedAt=(now + timedelta(seconds=301)).isoformat())

    assert (response.status_code, response.json()["code"]) == (422, "future_timestamp")
    assert response.json()["serverTime"] == now.isoformat(timespec="milliseconds")


@pytest.mark.usefixtures("clock")
def test_timestamp_five_minutes_ahead_is_accepted(farmer_client, note):
    updated_at = (datetime.now(UTC) + timedelta(minutes=5)).isoformat()

    assert put_note(farmer_client, note, text="A", updatedAt=updated_at).json()["text"] == "A"


def test_deletion_a_day_ahead_is_refused(farmer_client, note):
    tomorrow = (datetime.now(UTC) + timedelta(days=1)).isoformat()

    response = delete_record(farmer_client, "notes", note, tomorrow)

    assert response.json()["code"] == "future_timestamp"
    assert pull_records(farmer_client, "note") == [note]


def test_id_of_another_kind_is_not_found(farmer_client, note):
    response = delete_record(farmer_client, "products", note, build_timestamp(9))

    assert response.status_code == 404
    assert pull_records(farmer_client, "note") == [note]
