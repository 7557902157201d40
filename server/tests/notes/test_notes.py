from uuid import UUID

import pytest

from tests.support.synced_records import (
    NOTE_BODY,
    build_timestamp,
    create_field,
    create_note,
    delete_record,
    pull_changes,
    pull_records,
    put_note,
)

PHOTO_IDS = [str(UUID(int=index)) for index in range(5)]


@pytest.fixture
def note(farmer_client):
    return create_note(farmer_client)


def test_note_at_its_limits_is_stored_unchanged(farmer_client):
    content = {**NOTE_BODY, "text": "ğ🌾" * 500, "photos": PHOTO_IDS[:4]}

    create_note(farmer_client, **content)

    [stored_note] = pull_records(farmer_client, "note")
    assert {name: stored_note[name] for name in content} == content


@pytest.mark.parametrize(
    "changes",
    [
        {"text": "a" * 1001},
        {"text": "a\x00"},
        {"photos": PHOTO_IDS},
        {"photos": [PHOTO_IDS[0], PHOTO_IDS[0]]},
        {"photos": ["../photo"]},
        {"tag": "frost"},
        {"lat": 91},
    ],
)
def test_invalid_edit_is_refused(farmer_client, note, changes):
    response = put_note(farmer_client, note, updatedAt=build_timestamp(9), **changes)

    assert response.status_code == 422
    assert pull_records(farmer_client, "note") == [note]


def test_deleting_a_field_tombstones_its_notes(farmer_client, note):
    later_note = create_note(farmer_client, fieldId=note["fieldId"], updatedAt=build_timestamp(12))
    cursor = pull_changes(farmer_client)["nextCursor"]

    delete_record(farmer_client, "fields", {"id": note["fieldId"]}, build_timestamp(9))

    records = [item["record"] for item in pull_changes(farmer_client, cursor)["items"]]
    deleted_ids = {record["id"] for record in records if record["isDeleted"]}
    assert deleted_ids == {note["id"], later_note["id"], note["fieldId"]}


def test_deleting_a_field_keeps_the_notes_of_other_fields(farmer_client, note):
    delete_record(farmer_client, "fields", create_field(farmer_client), build_timestamp(9))

    assert pull_records(farmer_client, "note") == [note]


def test_note_of_a_deleted_field_is_refused(farmer_client, note):
    delete_record(farmer_client, "fields", {"id": note["fieldId"]}, build_timestamp(9))

    response = put_note(farmer_client, note, updatedAt=build_timestamp(10))

    assert (response.status_code, response.json()["code"]) == (404, "field_not_found")


def test_note_on_the_field_of_another_farmer_is_refused(other_farmer_client, note):
    assert put_note(other_farmer_client, {"fieldId": note["fieldId"]}).status_code == 404


def test_another_farmer_cannot_change_a_note(farmer_client, other_farmer_client, note):
    field_id = create_field(other_farmer_client)["id"]

    responses = [
        put_note(other_farmer_client, note, fieldId=field_id, updatedAt=build_timestamp(9)),
        delete_record(other_farmer_client, "notes", note, build_timestamp(9)),
    ]

    assert [response.status_code for response in responses] == [404, 404]
    assert pull_records(farmer_client, "note") == [note]


def test_note_routes_require_a_session(client, note):
    responses = [put_note(client, note), delete_record(client, "notes", note, build_timestamp(9))]

    assert [response.status_code for response in responses] == [401, 401]
