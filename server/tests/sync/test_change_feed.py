from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import text

from cemre.budget.schemas import ProductWrite
from cemre.budget.service import save_product
from cemre.core.database import open_transaction
from dev.polling import wait_until
from tests.support.synced_records import build_timestamp, pull_changes, put_record

LOCK_WAIT_QUERY = text(
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def put_product(client, name, **attributes):
    body = {"name": name, "kind": "plant", **attributes}
    return put_record(client, "products", body).raise_for_status().json()


def list_names(page):
    return [item["record"]["name"] for item in page["items"]]


def test_cursor_returns_only_later_changes(farmer_client):
    put_product(farmer_client, "Buğday")
    cursor = pull_changes(farmer_client)["nextCursor"]

    put_product(farmer_client, "Arpa")

    assert list_names(pull_changes(farmer_client, cursor)) == ["Arpa"]


def test_late_upload_with_an_old_timestamp_is_not_skipped(farmer_client):
    put_product(farmer_client, "Buğday", updatedAt=build_timestamp(18))
    cursor = pull_changes(farmer_client)["nextCursor"]

    put_product(farmer_client, "Arpa", updatedAt=build_timestamp(6))

    assert list_names(pull_changes(farmer_client, cursor)) == ["Arpa"]


def test_pages_split_records_that_share_a_timestamp(farmer_client, monkeypatch):
    monkeypatch.setattr("cemre.sync.service.CHANGE_PAGE_SIZE", 2)
    for name in ["Buğday", "Arpa", "Mısır"]:
        put_product(farmer_client, name)

    first_page = pull_changes(farmer_client)
    second_page = pull_changes(farmer_client, first_page["nextCursor"])

    assert (list_names(first_page), first_page["hasMore"]) == (["Buğday", "Arpa"], True)
    assert (list_names(second_page), second_page["hasMore"]) == (["Mısır"], False)


def test_edited_record_moves_to_the_end_of_the_feed(farmer_client):
    product = put_product(farmer_client, "Buğday")
    put_product(farmer_client, "Arpa")

    put_product(farmer_client, "Yulaf", id=product["id"], updatedAt=build_timestamp(9))

    assert list_names(pull_changes(farmer_client)) == ["Arpa", "Yulaf"]


def test_cursor_from_before_a_restore_skips_no_later_write(runtime, farmer_client):
    put_product(farmer_client, "Buğday")
    cursor = pull_changes(farmer_client)["nextCursor"]
    # The restored backup predates the first write.
    with open_transaction(runtime.engine) as database:
        database.execute(text("DELETE FROM products; DELETE FROM record_versions"))

    put_product(farmer_client, "Arpa")

    assert list_names(pull_changes(farmer_client, cursor)) == ["Arpa"]


def test_empty_page_keeps_the_cursor(farmer_client):
    put_product(farmer_client, "Buğday")
    cursor = pull_changes(farmer_client)["nextCursor"]

    assert pull_changes(farmer_client, cursor)["nextCursor"] == cursor


def test_pull_during_open_transactions_skips_neither(runtime, farmer, farmer_client, fetch_rows):
    body = ProductWrite(name="Buğday", kind="plant", updated_at=build_timestamp(8))
    with ThreadPoolExecutor(1) as executor, open_transaction(runtime.engine) as database:
        save_product(database, user_id=farmer.id, product_id=uuid4(), body=body)
        database.flush()
        second_write = executor.submit(put_product, farmer_client, "Arpa")
        wait_until(lambda: second_write.done() or fetch_rows(LOCK_WAIT_QUERY))
        first_page = pull_changes(farmer_client)
    second_write.result()

    second_page = pull_changes(farmer_client, first_page["nextCursor"])

    assert list_names(first_page) + list_names(second_page) == ["Buğday", "Arpa"]


def test_feed_holds_no_record_of_another_farmer(farmer_client, other_farmer_client):
    put_product(farmer_client, "Buğday")

    assert pull_changes(other_farmer_client)["items"] == []


def test_feed_requires_a_session(client):
    assert client.get("/sync/changes").status_code == 401


@pytest.mark.parametrize("cursor", ["-1", "abc", "9" * 19, "1\x00"])
def test_malformed_cursor_is_refused(farmer_client, cursor):
    assert farmer_client.get("/sync/changes", params={"cursor": cursor}).status_code == 422
