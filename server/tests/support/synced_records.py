"""Requests that write synced records, as a phone sends them."""

from datetime import UTC, datetime
from uuid import uuid4

FIELD_BODY = {
    "name": "Kuyubaşı",
    "crop": "wheat",
    "irrigation": "sprinkler",
    "polygon": [
        {"lat": 37.800, "lng": 32.700},
        {"lat": 37.800, "lng": 32.704},
        {"lat": 37.803, "lng": 32.704},
    ],
}
NOTE_BODY = {"text": "Yapraklarda pas", "tag": "disease", "lat": 37.801, "lng": 32.703}


def build_timestamp(hour, minute=0):
    """Return a time of one day in the past, in the format of the API's responses."""
    return datetime(2024, 5, 13, hour, minute, tzinfo=UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


def put_record(client, collection, body):
    body = {"id": str(uuid4()), "updatedAt": build_timestamp(8), **body}
    return client.put(f"/{collection}/{body['id']}", json=body)


def delete_record(client, collection, record, updated_at):
    return client.delete(f"/{collection}/{record['id']}", params={"updatedAt": updated_at})


def create_field(client):
    return put_record(client, "fields", FIELD_BODY).raise_for_status().json()


def put_note(client, body, **changes):
    return put_record(client, "notes", {**NOTE_BODY, **body, **changes})


def create_note(client, **attributes):
    field_id = attributes.get("fieldId") or create_field(client)["id"]
    return put_note(client, {"fieldId": field_id}, **attributes).raise_for_status().json()


def pull_changes(client, cursor=""):
    return client.get("/sync/changes", params={"cursor": cursor}).raise_for_status().json()


def pull_records(client, kind):
    return [item["record"] for item in pull_changes(client)["items"] if item["kind"] == kind]
