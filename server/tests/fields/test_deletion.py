from uuid import uuid4

import pytest

from tests.support.queries import count_queries
from tests.support.synced_records import pull_changes


@pytest.fixture
def put_record(farmer_client, generate_timestamp):
    def put(collection, **body):
        body["updatedAt"] = generate_timestamp()
        response = farmer_client.put(f"/{collection}/{uuid4()}", json=body)
        return response.raise_for_status().json()["id"]

    return put


@pytest.fixture
def put_note(put_record):
    return lambda field_id: put_record(
        "notes", fieldId=field_id, text="Pas", lat=37.801, lng=32.702, tag="disease"
    )


@pytest.fixture
def put_entry(put_record):
    return lambda field_id: put_record(
        "budget-entries",
        productId=put_record("products", name="Buğday", kind="plant"),
        fieldId=field_id,
        type="expense",
        category="fertilizer",
        amount="4000.00",
        date="2026-05-13",
    )


@pytest.fixture
def pull_record(farmer_client):
    def pull(record_id):
        changes = farmer_client.get("/sync/changes").json()["items"]
        return next(change["record"] for change in changes if change["record"]["id"] == record_id)

    return pull


def test_deleted_field_becomes_a_tombstone(farmer_client, delete_field, field_id, pull_record):
    tombstone = delete_field(field_id).json()

    assert farmer_client.get("/fields").json() == []
    assert tombstone["isDeleted"] is True
    assert pull_record(field_id) == tombstone


def test_deletion_tombstones_the_notes(delete_field, field_id, put_note, pull_record):
    note_id = put_note(field_id)

    delete_field(field_id)

    assert pull_record(note_id)["isDeleted"] is True


def test_deletion_also_tombstones_a_note_written_after_it(
    delete_field, field_id, put_note, pull_record, generate_timestamp
):
    deletion_timestamp = generate_timestamp()
    note_id = put_note(field_id)

    delete_field(field_id, updated_at=deletion_timestamp)

    assert pull_record(note_id)["isDeleted"] is True


def test_deletion_keeps_the_notes_of_other_fields(
    put_field, delete_field, field_id, put_note, pull_record
):
    note_id = put_note(put_field().json()["id"])

    delete_field(field_id)

    assert pull_record(note_id)["text"] == "Pas"


def test_deletion_detaches_budget_entries(delete_field, field_id, put_entry, pull_record):
    entry_id = put_entry(field_id)

    delete_field(field_id)

    entry = pull_record(entry_id)
    assert (entry["fieldId"], entry["amount"]) == (None, "4000.00")


def test_detached_entry_reaches_a_phone_that_already_holds_it(
    farmer_client, delete_field, field_id, put_entry
):
    entry_id = put_entry(field_id)
    cursor = pull_changes(farmer_client)["nextCursor"]

    delete_field(field_id)

    changed_ids = [item["record"]["id"] for item in pull_changes(farmer_client, cursor)["items"]]
    assert changed_ids == [entry_id, field_id]


def test_deletion_has_the_same_query_count_for_1_and_5_children(
    runtime, farmer_client, put_field, delete_field, put_note, put_entry
):
    farmer_client.headers["X-Background-Request"] = "1"

    def count_deletion_queries(child_count):
        field_id = put_field().json()["id"]
        for _ in range(child_count):
            put_note(field_id)
            put_entry(field_id)
        return count_queries(runtime.engine, lambda: delete_field(field_id))

    assert count_deletion_queries(5) == count_deletion_queries(1)


def test_deletion_clears_the_default_field(farmer_client, delete_field, field_id):
    farmer_client.patch("/profile", json={"defaultFieldId": field_id}).raise_for_status()

    delete_field(field_id)

    assert farmer_client.get("/profile").json()["defaultFieldId"] is None


def test_deletion_older_than_the_last_edit_changes_nothing(
    put_field, delete_field, field_id, put_note, pull_record, generate_timestamp
):
    note_id = put_note(field_id)
    deletion_timestamp = generate_timestamp()
    put_field(field_id, name="Edited")

    response = delete_field(field_id, updated_at=deletion_timestamp)

    assert response.json()["name"] == "Edited"
    assert pull_record(note_id)["text"] == "Pas"


def test_edit_older_than_the_deletion_does_not_restore_the_field(
    put_field, delete_field, field_id, generate_timestamp
):
    edit_timestamp = generate_timestamp()
    delete_field(field_id)

    assert put_field(field_id, updatedAt=edit_timestamp).json()["isDeleted"] is True
