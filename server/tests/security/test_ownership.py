"""Every farmer route, called by another farmer with the owner's ids."""

import pytest

from tests.support.banking import build_application_body, build_offer
from tests.support.routes import FARMER_ROUTES
from tests.support.synced_records import FIELD_BODY, NOTE_BODY, build_timestamp, put_record

RECORD_ROUTES = [route for route in FARMER_ROUTES if "{" in route.path]
LIST_ROUTES = [route for route in FARMER_ROUTES if route.method == "GET" and "{" not in route.path]
LATER_WRITE = {"updatedAt": build_timestamp(9)}


@pytest.fixture
def request_options(path_values, borrower, entry_body, png_content):
    """The query or body, by route name, with which a request passes validation."""
    drawdown_body = borrower.authorize_drawdown("1000.00")
    return {
        "create_drawdown": {"json": drawdown_body},
        "delete_budget_entry": {"params": LATER_WRITE},
        "delete_field": {"params": LATER_WRITE},
        "delete_note": {"params": LATER_WRITE},
        "delete_product": {"params": LATER_WRITE},
        "get_drawdown_quote": {"params": {"amount": "1000.00"}},
        "issue_drawdown_challenge": {"json": drawdown_body},
        "resolve_drawdown": {"json": drawdown_body},
        "save_budget_entry": {"json": entry_body | LATER_WRITE},
        "save_field": {"json": FIELD_BODY | LATER_WRITE},
        "save_note": {"json": NOTE_BODY | LATER_WRITE | {"fieldId": path_values["field_id"]}},
        "save_product": {"json": {"name": "Arpa", "kind": "plant"} | LATER_WRITE},
        "upload_note_photo": {"files": {"file": png_content}},
    }


@pytest.mark.parametrize("route", RECORD_ROUTES, ids=lambda route: route.name)
def test_id_in_the_path_is_found_only_by_its_owner(
    route, path_values, request_options, farmer_client, other_farmer_client
):
    options = request_options.get(route.name, {})

    assert route.send_request(other_farmer_client, path_values, **options).status_code == 404
    assert route.send_request(farmer_client, path_values, **options).status_code != 404


def test_id_of_another_farmer_in_a_body_is_not_found(
    path_values, entry_body, borrower, create_user, create_user_client, insert_row
):
    user = create_user()
    client = create_user_client(user)
    offer_path = f"/offers/{insert_row(build_offer(user)).id}"
    product = put_record(client, "products", {"name": "Arpa", "kind": "plant"}).json()
    foreign_field = {"fieldId": path_values["field_id"]}
    foreign_account_body = borrower.authorize_drawdown("1000.00")

    responses = [
        client.post("/fields", json=FIELD_BODY | {"id": path_values["field_id"]}),
        client.patch("/profile", json={"defaultFieldId": path_values["field_id"]}),
        client.post("/loan-applications", json=build_application_body(**foreign_field)),
        client.post(f"{offer_path}/drawdown-challenges", json=foreign_account_body),
        client.post(f"{offer_path}/drawdowns", json=foreign_account_body),
        put_record(client, "notes", NOTE_BODY | foreign_field),
        put_record(client, "budget-entries", entry_body),
        put_record(
            client, "budget-entries", entry_body | foreign_field | {"productId": product["id"]}
        ),
    ]

    assert [response.url for response in responses if response.status_code != 404] == []


def test_lists_hold_no_id_of_another_farmer(path_values, borrower, other_farmer_client):
    record_ids = [value for name, value in path_values.items() if name.endswith("_id")]
    foreign_ids = [*record_ids, str(borrower.user.id), str(borrower.account.id)]

    text = "".join(route.send_request(other_farmer_client).text for route in LIST_ROUTES)

    assert [foreign_id for foreign_id in foreign_ids if foreign_id in text] == []
