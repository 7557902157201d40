from datetime import timedelta
from unittest.mock import ANY

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import DBAPIError

from cemre.audit.models import AuditEvent
from cemre.core.clock import get_current_time
from cemre.core.pagination import PAGE_SIZE
from cemre.operator.models import OperatorKey

AUDIT_PATH = "/operator/audit-events"


@pytest.fixture
def list_events(operator_client):
    return lambda **query: operator_client.get(AUDIT_PATH, params=query).json()["items"]


def test_write_records_the_key_and_the_customer(operator_client, list_events, farmer, fetch_rows):
    path = f"/operator/customers/{farmer.customer_no}/block"

    operator_client.post(path)

    assert list_events() == [
        {
            "id": ANY,
            "action": "operator.block_customer",
            "userId": str(farmer.id),
            "operatorKeyId": str(fetch_rows(select(OperatorKey.id))[0]),
            "subject": path,
            "createdAt": ANY,
        }
    ]


def test_batch_records_one_event(operator_client, list_events):
    operator_client.put("/operator/merchants", json={"merchants": []})

    assert [event["action"] for event in list_events()] == ["operator.upsert_merchants"]


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_read_records_nothing(operator_client, list_events, farmer, method):
    operator_client.request(method, f"/operator/customers/{farmer.customer_no}").raise_for_status()

    assert list_events() == []


@pytest.mark.parametrize("path", ["/operator/customers/UNKNOWN/block", "/operator/customers"])
def test_refused_write_records_nothing(operator_client, list_events, path):
    operator_client.post(path, json={})

    assert list_events() == []


def test_failed_sign_in_is_listed_under_its_user(client, list_events, farmer, login, insert_row):
    insert_row(AuditEvent(action="unrelated"))

    client.post("/auth/login", json={"nationalId": login.national_id, "password": "wrong"})

    assert [event["action"] for event in list_events(userId=str(farmer.id))] == ["sign_in.failed"]


def test_events_are_filtered_by_action(list_events, insert_row):
    insert_row(AuditEvent(action="sign_in.failed"))
    expected = insert_row(AuditEvent(action="password.changed"))

    assert [event["id"] for event in list_events(action="password.changed")] == [str(expected.id)]


def test_last_page_holds_the_oldest_event(operator_client, list_events, insert_row):
    for age_days in range(PAGE_SIZE + 1):
        created_at = get_current_time() - timedelta(days=age_days)
        oldest = insert_row(AuditEvent(action="sign_in.failed", created_at=created_at))

    cursor = operator_client.get(AUDIT_PATH).json()["nextCursor"]

    assert [event["id"] for event in list_events(cursor=cursor)] == [str(oldest.id)]


@pytest.mark.parametrize("query", ["action=%00", "cursor=ş", "userId=1", "customer=1"])
def test_malformed_query_is_refused(operator_client, query):
    assert operator_client.get(f"{AUDIT_PATH}?{query}").status_code == 422


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET action = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
def test_log_is_append_only(runtime, insert_row, statement):
    insert_row(AuditEvent(action="sign_in.failed"))

    with pytest.raises(DBAPIError, match="append-only"), runtime.engine.begin() as connection:
        connection.execute(text(statement))
