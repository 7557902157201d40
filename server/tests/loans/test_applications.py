from functools import partial

import pytest

from cemre.core.clock import get_current_time
from tests.support.banking import build_application_body, get_refusal
from tests.support.concurrency import run_concurrently
from tests.support.fields import build_field


def submit_application(client, **values):
    return client.post("/loan-applications", json=build_application_body(**values))


def list_applications(client):
    return client.get("/loan-applications").json()["items"]


@pytest.fixture
def field_id(farmer_client, farmer):
    body = {
        "name": "Kuyubaşı",
        "crop": "wheat",
        "irrigation": "drip",
        "polygon": build_field(farmer).polygon,
        "updatedAt": "2020-01-01T00:00:00Z",
    }
    return farmer_client.post("/fields", json=body).json()["id"]


def test_new_application_is_submitted_whatever_status_the_body_names(farmer_client):
    response = submit_application(farmer_client, status="approved")

    assert (response.status_code, response.json()["status"]) == (201, "submitted")


@pytest.mark.parametrize(
    "values", [{"amount": "5000"}, {"amount": "5000000"}, {"termMonths": 3}, {"termMonths": 60}]
)
def test_value_at_a_limit_is_accepted(farmer_client, values):
    assert submit_application(farmer_client, **values).status_code == 201


@pytest.mark.parametrize(
    "values",
    [
        {"amount": "4999.99"},
        {"amount": "5000000.01"},
        {"amount": "10000.005"},
        {"termMonths": 2},
        {"termMonths": 61},
        {"termMonths": 12.5},
        {"purpose": "holiday"},
    ],
)
def test_value_outside_the_limits_is_refused(farmer_client, values):
    assert get_refusal(submit_application(farmer_client, **values)) == (422, "invalid_request")


def test_purpose_with_an_application_under_review_is_refused(farmer_client, decide_application):
    decide_application("review")

    assert get_refusal(submit_application(farmer_client)) == (409, "open_application_exists")


def test_open_application_does_not_block_another_purpose(farmer_client, application_id):
    assert submit_application(farmer_client, purpose="land").status_code == 201


def test_cancelled_application_does_not_block_its_purpose(farmer_client, application_id):
    farmer_client.post(f"/loan-applications/{application_id}/cancel")

    assert submit_application(farmer_client).status_code == 201


def test_concurrent_submissions_for_one_purpose_create_one_application(farmer_client):
    responses = run_concurrently([partial(submit_application, farmer_client)] * 8)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_concurrent_retries_return_one_application(farmer_client):
    retry_submission = partial(submit_application, farmer_client, **build_application_body())

    responses = run_concurrently([retry_submission] * 8)

    (application,) = list_applications(farmer_client)
    assert [response.json()["id"] for response in responses] == [application["id"]] * 8


def test_request_id_with_a_different_amount_is_refused(farmer_client):
    body = build_application_body()
    submit_application(farmer_client, **body)

    response = submit_application(farmer_client, **{**body, "amount": "200000"})

    assert get_refusal(response) == (422, "request_id_reused")


def test_field_of_another_farmer_is_not_found(other_farmer_client, field_id):
    assert submit_application(other_farmer_client, fieldId=field_id).status_code == 404


def test_deleting_the_field_keeps_the_application(farmer_client, field_id):
    assert submit_application(farmer_client, fieldId=field_id).json()["fieldId"] == field_id

    query = {"updatedAt": get_current_time().isoformat()}
    farmer_client.delete(f"/fields/{field_id}", params=query)

    assert [application["fieldId"] for application in list_applications(farmer_client)] == [None]


def test_application_under_review_cannot_be_cancelled(
    farmer_client, application_id, decide_application
):
    decide_application("review")

    response = farmer_client.post(f"/loan-applications/{application_id}/cancel")

    assert get_refusal(response) == (409, "application_status_changed")


def test_another_farmer_cannot_cancel_the_application(other_farmer_client, application_id):
    response = other_farmer_client.post(f"/loan-applications/{application_id}/cancel")

    assert response.status_code == 404


def test_applications_of_another_farmer_are_not_listed(other_farmer_client, application_id):
    assert list_applications(other_farmer_client) == []


def test_concurrent_cancellations_and_approvals_have_one_outcome(
    farmer_client, application_id, decide_application
):
    cancel_application = partial(farmer_client.post, f"/loan-applications/{application_id}/cancel")

    responses = run_concurrently([cancel_application, partial(decide_application, "approve")] * 4)

    (application,) = list_applications(farmer_client)
    offer_count = len(farmer_client.get("/offers").json())
    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert (application["status"], offer_count) in [("cancelled", 0), ("approved", 1)]
