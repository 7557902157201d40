from datetime import datetime
from unittest.mock import ANY

import pytest

from cemre.core.clock import ISTANBUL
from tests.support.concurrency import run_concurrently

POLICY = {
    "policyNo": "2027/48210",
    "type": "non_life",
    "product": "Traktör Kaskosu",
    "insurer": "Harman Sigorta",
    "startDate": "2020-03-01",
    "endDate": "2120-03-01",
    "status": "active",
    "premium": "12780.50",
    "insuredAmount": "1450000.00",
}


@pytest.fixture
def put_policies(operator_client, farmer):
    def put(*overrides):
        policies = [{**POLICY, "customerNo": farmer.customer_no, **entry} for entry in overrides]
        return operator_client.put("/operator/policies", json={"policies": policies})

    return put


def test_guest_is_refused(client):
    assert client.get("/policies").status_code == 401


def test_farmer_reads_the_policy_that_the_bank_sent(put_policies, farmer_client):
    put_policies(POLICY)

    assert farmer_client.get("/policies").json() == [{**POLICY, "id": ANY}]


def test_policy_of_another_farmer_is_not_listed(put_policies, other_farmer_client):
    put_policies(POLICY)

    assert other_farmer_client.get("/policies").json() == []


def test_update_keeps_the_policy_id(put_policies, farmer_client):
    put_policies(POLICY)
    [original] = farmer_client.get("/policies").json()

    put_policies({"status": "cancelled"})

    assert farmer_client.get("/policies").json() == [{**original, "status": "cancelled"}]


def test_result_accounts_for_every_record(put_policies):
    put_policies({"policyNo": "1"}, {"policyNo": "2"})

    response = put_policies(
        {"policyNo": "1"},
        {"policyNo": "2", "premium": "1.00"},
        {"policyNo": "3"},
        {"customerNo": "UNKNOWN"},
    )

    assert response.json() == {
        "createdCount": 1,
        "updatedCount": 1,
        "unchangedCount": 1,
        "unknownCustomerNumbers": ["UNKNOWN"],
    }


def test_concurrent_batches_create_a_policy_once(put_policies):
    responses = run_concurrently([lambda: put_policies(POLICY)] * 5)

    assert sorted(response.json()["createdCount"] for response in responses) == [0, 0, 0, 0, 1]


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        (datetime(2030, 3, 1, 23, 59, tzinfo=ISTANBUL), "active"),
        (datetime(2030, 3, 2, 0, 1, tzinfo=ISTANBUL), "expired"),
    ],
)
def test_active_policy_expires_at_midnight_in_istanbul(
    put_policies, create_user_client, farmer, clock, now, expected_status
):
    put_policies({"endDate": "2030-03-01"})

    clock.move_to(now.timestamp())

    assert create_user_client(farmer).get("/policies").json()[0]["status"] == expected_status


@pytest.mark.parametrize(
    "members",
    [{"endDate": "2020-02-29"}, {"premium": "-1"}, {"premium": "1.005"}, {"policyNo": "1\x00"}],
)
def test_invalid_policy_is_refused(put_policies, members):
    assert put_policies(members).status_code == 422


def test_policy_sent_in_error_can_be_deleted(put_policies, operator_client, farmer, farmer_client):
    put_policies(POLICY)

    operator_client.delete(f"/operator/customers/{farmer.customer_no}/policies/2027/48210")

    assert farmer_client.get("/policies").json() == []


def test_deletion_under_another_customer_is_not_found(put_policies, operator_client, create_user):
    put_policies(POLICY)
    path = f"/operator/customers/{create_user().customer_no}/policies/2027/48210"

    assert operator_client.delete(path).status_code == 404
