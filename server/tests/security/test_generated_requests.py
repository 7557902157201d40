"""Schemathesis sends valid and invalid requests, generated from the OpenAPI document.

For a longer run: FUZZ_EXAMPLE_COUNT=500 pytest tests/security/test_generated_requests.py
"""

import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
)
from sqlalchemy import select

from cemre.contact.models import ContactTicket
from cemre.core.database import open_transaction
from cemre.radar.models import RadarFrame
from cemre.radar.tasks import refresh_radar_frames
from cemre.useful_info.models import InfoLink
from dev.seed.loan_rates import seed_loan_rates
from dev.seed.tickets import seed_tickets
from dev.seed.useful_info import seed_useful_info
from tests.support.boundaries import build_points
from tests.support.routes import OPENAPI_DOCUMENT, PUBLIC_ROUTES, ROUTES
from tests.support.snapshots import build_account_record
from tests.support.synced_records import build_timestamp

EXAMPLE_COUNT = int(os.getenv("FUZZ_EXAMPLE_COUNT", "5"))
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
SCHEMA.config.generation.update(with_security_parameters=False)
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
READ_ROUTES = [route for route in ROUTES if route.method == "GET"]
WRITE_ROUTES = [route for route in ROUTES if route.method != "GET"]
# Random values almost never pass the validators of these members.
VALID_VALUES = {
    "iban": build_account_record()["iban"],
    "phone": "+905320000047",
    "polygon": build_points(),
    "province": "Konya",
    "quoted_on": "2024-05-13",
    "updated_at": build_timestamp(9),
}
PRICE_ITEM = {"category": "exchange", "name": "Buğday", "unit": "kg", "source": "Konya"}
ARTICLE = {"kind": "news", "title": "Hasat başladı", "body": "Verim yüksek."}


@pytest.fixture
def stored_values(runtime, path_values, borrower, fetch_rows, operator_client):
    """Parameter values that name stored rows, so that a generated request gets past the lookup."""
    with open_transaction(runtime.engine) as database:
        seed_loan_rates(database)
        seed_tickets(database, borrower.user)
        seed_useful_info(database)
    refresh_radar_frames(runtime)
    return path_values | {
        "account_id": str(borrower.account.id),
        "customer_no": borrower.user.customer_no,
        "frame_id": str(fetch_rows(select(RadarFrame.id))[0]),
        "item_id": operator_client.post("/operator/price-items", json=PRICE_ITEM).json()["id"],
        "link_id": str(fetch_rows(select(InfoLink.id))[0]),
        "news_id": operator_client.post("/operator/news", json=ARTICLE).json()["id"],
        "ticket_id": str(fetch_rows(select(ContactTicket.id))[0]),
    }


def replace_members(value, replacements):
    """Replace the members of a JSON `value`, at any depth, that `replacements` names."""
    if isinstance(value, list):
        return [replace_members(item, replacements) for item in value]
    if isinstance(value, dict):
        return {
            name: replacements.get(to_snake(name), replace_members(member, replacements))
            for name, member in value.items()
        }
    return value


def send_case(client, case):
    """Serialize `case` as Schemathesis does, and send it through the in-process `client`."""
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    return client.request(
        request.method, request.url, headers=dict(request.headers), content=request.body
    )


@pytest.fixture
def check_route(stored_values, create_client, farmer_client, operator_client):
    client = create_client({**farmer_client.headers, **operator_client.headers})

    def check(route):
        operation = SCHEMA[route.path][route.method]

        @given(
            case=strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode),
            replacements=strategies.sampled_from([stored_values | VALID_VALUES, {}]),
        )
        @settings(
            max_examples=EXAMPLE_COUNT,
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        )
        def check_case(case, replacements):
            case.path_parameters = replace_members(case.path_parameters, replacements)
            case.body = replace_members(case.body, replacements)

            response = send_case(client, case)

            case.validate_response(response, checks=CHECKS)
            assert route in PUBLIC_ROUTES or response.headers["Cache-Control"] == "no-store"

        check_case()

    return check


def test_generated_reads_get_conforming_responses(check_route, subtests):
    for route in READ_ROUTES:
        with subtests.test(route.name):
            check_route(route)


@pytest.mark.parametrize("route", WRITE_ROUTES, ids=lambda route: route.name)
def test_generated_writes_get_conforming_responses(check_route, route):
    check_route(route)
