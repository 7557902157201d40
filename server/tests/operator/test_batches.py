import pytest

from cemre.core.events import EventTopic
from tests.support.change_events import record_topics
from tests.support.queries import count_queries
from tests.support.snapshots import build_account_record, build_liability_record, build_snapshot


def build_ledger_record(user, revision):
    return build_snapshot(
        user,
        accounts=[build_account_record(balance=str(revision))],
        liabilities=[build_liability_record(outstanding=str(revision))],
    )


def build_policy_record(user, revision):
    return {
        "customerNo": user.customer_no,
        "policyNo": "P1",
        "type": "life",
        "product": "Hayat sigortası",
        "startDate": "2026-01-01",
        "endDate": "2026-12-31",
        "status": "active",
        "premium": str(revision),
    }


def build_merchant_record(user, revision):
    position = {"lat": 37.9, "lng": 32.5, "province": "Konya"}
    return {
        "merchantNo": user.customer_no,
        "name": f"Ova {revision}",
        "category": "seed",
        **position,
    }


RECORD_BUILDERS = {
    "snapshots": build_ledger_record,
    "policies": build_policy_record,
    "merchants": build_merchant_record,
}


@pytest.fixture
def put_batch(operator_client):
    def put(collection, users, revision=1):
        records = [RECORD_BUILDERS[collection](user, revision) for user in users]
        return operator_client.put(f"/operator/{collection}", json={collection: records})

    return put


@pytest.fixture
def users(create_user):
    return [create_user() for _ in range(11)]


@pytest.mark.parametrize("collection", RECORD_BUILDERS)
def test_creation_has_the_same_query_count_for_1_and_10_records(
    runtime, put_batch, users, collection
):
    single_count = count_queries(runtime.engine, lambda: put_batch(collection, users[:1]))

    assert count_queries(runtime.engine, lambda: put_batch(collection, users[1:])) == single_count


@pytest.mark.parametrize("collection", RECORD_BUILDERS)
def test_update_has_the_same_query_count_for_1_and_10_records(
    runtime, put_batch, users, collection
):
    put_batch(collection, users)

    single_count = count_queries(runtime.engine, lambda: put_batch(collection, users[:1], 2))

    assert (
        count_queries(runtime.engine, lambda: put_batch(collection, users[1:], 2)) == single_count
    )


def test_batch_publishes_an_event_for_each_changed_customer(runtime, put_batch, users):
    put_batch("policies", users[:8])

    with record_topics(runtime) as topics:
        put_batch("policies", users)

    assert topics == [EventTopic.INSURANCE] * 3
