"""Every route of the route table, called with each kind of credential that must not open it."""

import pytest
from fastapi.routing import iter_route_contexts

from cemre.operator.models import OperatorScope
from tests.support.routes import (
    FARMER_ROUTES,
    OPERATOR_ROUTES,
    PUBLIC_ROUTE_NAMES,
    ROUTES,
)

# The longest matching prefix applies.
SCOPES_BY_PATH_PREFIX = {
    "/operator/audit-events": OperatorScope.AUDIT,
    "/operator/customers": OperatorScope.CUSTOMERS,
    "/operator/customers/{customer_no}/policies": OperatorScope.BANK_DATA,
    "/operator/drawdowns": OperatorScope.LOANS,
    "/operator/faq": OperatorScope.CONTENT,
    "/operator/links": OperatorScope.CONTENT,
    "/operator/loan-applications": OperatorScope.LOANS,
    "/operator/loan-rates": OperatorScope.LOANS,
    "/operator/merchants": OperatorScope.BANK_DATA,
    "/operator/news": OperatorScope.CONTENT,
    "/operator/offers": OperatorScope.LOANS,
    "/operator/policies": OperatorScope.BANK_DATA,
    "/operator/price-items": OperatorScope.CONTENT,
    "/operator/snapshots": OperatorScope.BANK_DATA,
    "/operator/tickets": OperatorScope.TICKETS,
}


def get_required_scope(route):
    return SCOPES_BY_PATH_PREFIX[max(filter(route.path.startswith, SCOPES_BY_PATH_PREFIX), key=len)]


def find_admitting_routes(client, routes, *, refusal_status=401):
    """Return the names of the `routes` that do not refuse `client` with `refusal_status`."""
    return {
        route.name for route in routes if route.send_request(client).status_code != refusal_status
    }


def test_only_the_websocket_is_missing_from_the_openapi_document(session_api):
    served_names = {route.name for route in iter_route_contexts(session_api.routes)}

    assert served_names - {route.name for route in ROUTES} == {"stream_changes"}


def test_guest_reaches_only_the_public_routes(client):
    assert find_admitting_routes(client, ROUTES) == PUBLIC_ROUTE_NAMES


def test_revoked_session_reaches_no_farmer_route(farmer_client):
    farmer_client.post("/auth/logout")

    assert find_admitting_routes(farmer_client, FARMER_ROUTES) == set()


def test_blocked_farmer_reaches_no_farmer_route(create_user, create_user_client):
    client = create_user_client(create_user(is_blocked=True))

    assert find_admitting_routes(client, FARMER_ROUTES) == set()


def test_device_token_reaches_only_the_alerts(farmer_client, create_client):
    token = farmer_client.post("/device-tokens").json()["token"]
    client = create_client({"Authorization": f"Bearer {token}", "X-Api-Key": token})

    assert find_admitting_routes(client, FARMER_ROUTES + OPERATOR_ROUTES) == {"list_alerts"}


def test_temporary_password_reaches_only_the_routes_that_replace_it(
    create_user, create_user_client
):
    client = create_user_client(create_user(must_change_password=True))
    routes = sorted(FARMER_ROUTES, key=lambda route: route.name == "revoke_session")

    assert find_admitting_routes(client, routes, refusal_status=403) == {
        "change_password",
        "report_activity",
        "revoke_session",
    }


def test_session_token_reaches_no_operator_route(farmer_client):
    farmer_client.headers["X-Api-Key"] = farmer_client.headers["Authorization"].split()[1]

    assert find_admitting_routes(farmer_client, OPERATOR_ROUTES) == set()


def test_operator_key_reaches_no_farmer_route(operator_client):
    operator_client.headers["Authorization"] = f"Bearer {operator_client.headers['X-Api-Key']}"

    assert find_admitting_routes(operator_client, FARMER_ROUTES) == set()


@pytest.mark.parametrize("scope", OperatorScope)
def test_operator_key_reaches_only_the_routes_of_its_scope(create_operator_client, scope):
    client = create_operator_client(scope)
    expected_names = {route.name for route in OPERATOR_ROUTES if get_required_scope(route) is scope}

    assert find_admitting_routes(client, OPERATOR_ROUTES, refusal_status=403) == expected_names
