"""Races on real connections, and random request sequences."""

import secrets
from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from cemre.auth.challenges import compute_code_digest
from cemre.auth.models import Challenge, ChallengePurpose
from cemre.loans.drawdowns import build_binding
from cemre.loans.schemas import DrawdownDetails
from tests.support.banking import build_offer
from tests.support.concurrency import run_concurrently

REQUEST_COUNT = 4


@pytest.fixture
def insert_authorization(runtime, insert_row):
    """Return a drawdown body whose code stays valid beside others.

    The API keeps one code per farmer, which would hide a missing lock on the offer.
    """

    def insert(borrower, amount, *, offer=None):
        body = {
            "clientRequestId": str(uuid4()),
            "amount": str(amount),
            "accountId": str(borrower.account.id),
            "challengeId": secrets.token_hex(16),
            "code": "123456",
        }
        binding = build_binding((offer or borrower.offer).id, DrawdownDetails.model_validate(body))
        digest = compute_code_digest(
            runtime, challenge_id=body["challengeId"], binding=binding, code=body["code"]
        )
        insert_row(
            Challenge(
                id=body["challengeId"],
                user_id=borrower.user.id,
                purpose=ChallengePurpose.DRAWDOWN,
                code_digest=digest,
            )
        )
        return body

    return insert


def submit_concurrently(borrower, bodies):
    return run_concurrently([partial(borrower.submit_drawdown, body) for body in bodies])


def test_one_of_two_concurrent_drawdowns_of_15000_succeeds(borrower, insert_authorization):
    bodies = [insert_authorization(borrower, 15_000) for _ in range(2)]

    responses = submit_concurrently(borrower, bodies)

    assert sorted(response.status_code for response in responses) == [201, 422]
    assert set(borrower.fetch_ledger_totals().values()) == {15_000}


def test_50_concurrent_drawdowns_with_retries_never_overdraw(borrower, insert_authorization):
    bodies = [insert_authorization(borrower, 1_500) for _ in range(50)]

    responses = submit_concurrently(borrower, bodies * 2)

    references = [response.json().get("reference") for response in responses]
    assert references[:50] == references[50:]
    assert sorted(response.status_code for response in responses) == [201] * 26 + [422] * 74
    assert set(borrower.fetch_ledger_totals().values()) == {13 * 1_500}


def test_concurrent_drawdowns_of_different_offers_all_credit_the_account(
    borrower, insert_authorization, insert_row
):
    offers = [insert_row(build_offer(borrower.user)) for _ in range(8)]
    requests = [
        partial(
            borrower.client.post,
            f"/offers/{offer.id}/drawdowns",
            json=insert_authorization(borrower, 500, offer=offer),
        )
        for offer in offers
    ]

    run_concurrently(requests)

    assert borrower.fetch_ledger_totals()["account"] == 8 * 500


def test_resolution_agrees_with_a_concurrent_request(borrower, insert_authorization):
    for _ in range(10):
        body = insert_authorization(borrower, 1_000)

        response, resolution = run_concurrently(
            [partial(borrower.submit_drawdown, body), partial(borrower.resolve_drawdown, body)]
        )

        assert (response.status_code, resolution["status"]) in [(201, "completed"), (422, "failed")]


# Each example creates its own farmer, so examples can share the database.
@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    amounts=strategies.lists(
        strategies.decimals("0.01", "15000", places=2),
        min_size=REQUEST_COUNT,
        max_size=REQUEST_COUNT,
    ),
    operations=strategies.permutations(
        [
            (operation, request_index)
            for operation in ("submit", "submit", "submit_wrong_code", "resolve")
            for request_index in range(REQUEST_COUNT)
        ]
    ),
)
def test_ledger_equals_the_confirmed_drawdowns_after_any_sequence(
    create_borrower, insert_authorization, amounts, operations
):
    borrower = create_borrower()
    bodies = [insert_authorization(borrower, amount) for amount in amounts]
    confirmed_amounts = {}

    for operation, request_index in operations:
        body = bodies[request_index]
        if operation == "resolve":
            borrower.resolve_drawdown(body)
        elif operation == "submit_wrong_code":
            borrower.submit_wrong_code(body)
        elif borrower.submit_drawdown(body).is_success:
            confirmed_amounts[request_index] = Decimal(body["amount"])

    assert set(borrower.fetch_ledger_totals().values()) == {sum(confirmed_amounts.values())}
