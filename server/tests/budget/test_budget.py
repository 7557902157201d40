from datetime import timedelta
from uuid import uuid4

import pytest

from cemre.core.clock import get_current_time
from tests.support.fields import build_field


def build_timestamp(minutes_ago=0):
    return (get_current_time() - timedelta(minutes=minutes_ago)).isoformat()


def save_product(client, product_id=None, **overrides):
    body = {"name": "Buğday", "kind": "plant", "updatedAt": build_timestamp()}
    return client.put(f"/products/{product_id or uuid4()}", json=body | overrides)


def delete_record(client, path):
    return client.delete(path, params={"updatedAt": build_timestamp()})


def list_synced_entries(client):
    changes = client.get("/sync/changes").json()["items"]
    return [change["record"] for change in changes if change["kind"] == "budget_entry"]


@pytest.fixture
def product_id(farmer_client):
    return save_product(farmer_client).json()["id"]


@pytest.fixture
def field_id(insert_row, farmer):
    return str(insert_row(build_field(farmer)).id)


@pytest.fixture
def entry_path():
    return f"/budget-entries/{uuid4()}"


@pytest.fixture
def save_entry(farmer_client, product_id, entry_path):
    def save(client=farmer_client, **overrides):
        body = {
            "productId": product_id,
            "type": "expense",
            "category": "fertilizer",
            "amount": "4000.00",
            "date": "2027-05-13",
            "updatedAt": build_timestamp(),
        }
        return client.put(entry_path, json=body | overrides)

    return save


def test_entry_reaches_the_change_feed_unchanged(save_entry, farmer_client, field_id):
    values = {
        "amount": "1250.75",
        "date": "2027-06-01",
        "quantity": 86.5,
        "unit": "kg",
        "note": "=Üre",
        "fieldId": field_id,
    }

    save_entry(**values)

    [entry] = list_synced_entries(farmer_client)
    assert {name: entry[name] for name in values} == values


@pytest.mark.parametrize(
    "overrides",
    [
        {"amount": "0.00"},
        {"amount": "-5.00"},
        {"amount": "1.005"},
        {"amount": "1,50"},
        {"amount": "NaN"},
        {"amount": 19.99},
        {"amount": "1" * 13},
        {"quantity": 0},
        {"date": "0027-05-13"},
        {"category": " "},
        {"note": "a" * 501},
        {"note": "\x00"},
    ],
)
def test_invalid_entry_is_refused(save_entry, overrides):
    assert save_entry(**overrides).status_code == 422


def test_retried_upload_stores_one_entry(save_entry, farmer_client):
    updated_at = build_timestamp()

    for _ in range(3):
        save_entry(updatedAt=updated_at)

    assert len(list_synced_entries(farmer_client)) == 1


def test_older_edit_receives_the_stored_entry(save_entry):
    save_entry(amount="200.00")

    response = save_entry(amount="100.00", updatedAt=build_timestamp(minutes_ago=20))

    assert response.json()["amount"] == "200.00"


def test_product_is_renamed(farmer_client, product_id):
    response = save_product(farmer_client, product_id, name=" Ekmeklik buğday ")

    assert (response.json()["id"], response.json()["name"]) == (product_id, "Ekmeklik buğday")


def test_product_with_entries_cannot_be_deleted(save_entry, farmer_client, product_id):
    save_entry()

    response = delete_record(farmer_client, f"/products/{product_id}")

    assert (response.status_code, response.json()["code"]) == (409, "product_in_use")


def test_product_is_deleted_after_its_entries_move(save_entry, farmer_client, product_id):
    save_entry()
    save_entry(productId=save_product(farmer_client, name="Arpa").json()["id"])

    assert delete_record(farmer_client, f"/products/{product_id}").json()["isDeleted"]


def test_product_is_deleted_after_its_entries(save_entry, farmer_client, product_id, entry_path):
    save_entry()
    delete_record(farmer_client, entry_path)

    assert delete_record(farmer_client, f"/products/{product_id}").json()["isDeleted"]


def test_entry_of_a_deleted_product_is_refused(save_entry, farmer_client, product_id):
    delete_record(farmer_client, f"/products/{product_id}")

    response = save_entry()

    assert (response.status_code, response.json()["code"]) == (404, "product_not_found")


def test_deleting_a_field_keeps_its_entries(save_entry, farmer_client, field_id):
    save_entry(fieldId=field_id)

    delete_record(farmer_client, f"/fields/{field_id}")

    [entry] = list_synced_entries(farmer_client)
    assert (entry["amount"], entry["fieldId"]) == ("4000.00", None)


def test_entry_of_a_deleted_field_is_saved_without_it(save_entry, farmer_client, field_id):
    delete_record(farmer_client, f"/fields/{field_id}")

    assert save_entry(fieldId=field_id).json()["fieldId"] is None


def test_product_of_another_farmer_is_not_found(save_entry, other_farmer_client, product_id):
    assert save_entry(other_farmer_client).status_code == 404
    assert save_product(other_farmer_client, product_id).status_code == 404
    assert delete_record(other_farmer_client, f"/products/{product_id}").status_code == 404


def test_entry_of_another_farmer_is_not_found(save_entry, other_farmer_client, entry_path):
    save_entry()
    other_product_id = save_product(other_farmer_client).json()["id"]

    assert save_entry(other_farmer_client, productId=other_product_id).status_code == 404
    assert delete_record(other_farmer_client, entry_path).status_code == 404


def test_field_of_another_farmer_is_not_found(save_entry, insert_row, create_user):
    other_field = insert_row(build_field(create_user()))

    assert save_entry(fieldId=str(other_field.id)).status_code == 404


def test_guest_cannot_write(save_entry, client):
    assert save_entry(client).status_code == 401
    assert save_product(client).status_code == 401
