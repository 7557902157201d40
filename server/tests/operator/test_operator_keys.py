import re
from uuid import uuid4

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from cemre.api import define_api
from cemre.audit.models import AuditEvent
from cemre.cli import cli
from cemre.operator.models import OperatorKey, OperatorScope
from dev.databases import replace_database_name
from dev.operator_key import DEV_OPERATOR_KEY, install_dev_operator_key

AUDIT_PATH = "/operator/audit-events"


@pytest.fixture(scope="module")
def operator_routes():
    return [
        (method, re.sub(r"{\w+}", "1", path))
        for path, operations in define_api().openapi()["paths"].items()
        for method in operations
        if path.startswith("/operator")
    ]


@pytest.fixture
def collect_statuses(operator_routes):
    return lambda client: {client.request(*route).status_code for route in operator_routes}


@pytest.fixture
def run_command(runtime):
    environment = {"DATABASE_URL": runtime.settings.database_url}
    return lambda *arguments: CliRunner().invoke(cli, arguments, env=environment)


@pytest.fixture
def api_key(run_command):
    return run_command("create-operator-key", "Internal audit", "--scope", "audit").stdout.strip()


def test_every_route_refuses_a_request_without_a_key(collect_statuses, client):
    assert collect_statuses(client) == {401}


def test_every_route_refuses_a_farmer_token(collect_statuses, farmer_client):
    token = farmer_client.headers["Authorization"].removeprefix("Bearer ")
    farmer_client.headers["X-Api-Key"] = token

    assert collect_statuses(farmer_client) == {401}


def test_every_route_refuses_a_key_without_scopes(collect_statuses, create_operator_client):
    assert collect_statuses(create_operator_client()) == {403}


@pytest.mark.parametrize(
    ("method", "path", "scope"),
    [
        ("POST", "/operator/customers", OperatorScope.CUSTOMERS),
        ("PUT", "/operator/snapshots", OperatorScope.BANK_DATA),
        ("PUT", "/operator/merchants", OperatorScope.BANK_DATA),
        ("PUT", "/operator/policies", OperatorScope.BANK_DATA),
        ("GET", AUDIT_PATH, OperatorScope.AUDIT),
    ],
)
def test_other_scopes_do_not_open_a_route(create_operator_client, method, path, scope):
    operator_client = create_operator_client(*set(OperatorScope) - {scope})

    assert operator_client.request(method, path).json()["code"] == "missing_scope"


def test_key_does_not_open_farmer_routes(operator_client):
    assert operator_client.get("/card-loan").status_code == 401


def test_created_key_opens_its_scope(api_key, client):
    assert client.get(AUDIT_PATH, headers={"X-Api-Key": api_key}).status_code == 200


def test_key_is_not_stored_in_plain_text(api_key, fetch_rows):
    [operator_key] = fetch_rows(select(OperatorKey))

    assert api_key not in repr(vars(operator_key))


def test_list_describes_the_key(api_key, run_command):
    _, status, _, scopes, name = run_command("list-operator-keys").stdout.strip().split("\t")

    assert (status, scopes, name) == ("active", "audit", "Internal audit")


def test_revoked_key_is_refused(api_key, run_command, client):
    key_id = run_command("list-operator-keys").stdout.split()[0]

    run_command("revoke-operator-key", key_id)

    assert client.get(AUDIT_PATH, headers={"X-Api-Key": api_key}).status_code == 401


def test_creation_and_revocation_are_audited(api_key, run_command, fetch_rows):
    run_command("revoke-operator-key", str(fetch_rows(select(OperatorKey.id))[0]))

    actions = fetch_rows(select(AuditEvent.action).order_by(AuditEvent.created_at))
    assert actions == ["operator_key.created", "operator_key.revoked"]


@pytest.mark.parametrize(
    "arguments",
    [
        ("create-operator-key", "Console"),
        ("create-operator-key", "Console", "--scope", "everything"),
        ("create-operator-key", " ", "--scope", "audit"),
    ],
)
def test_invalid_arguments_create_no_key(run_command, fetch_rows, arguments):
    assert run_command(*arguments).exit_code == 2
    assert fetch_rows(select(OperatorKey)) == []


def test_revoking_an_unknown_key_is_a_usage_error(run_command):
    assert run_command("revoke-operator-key", str(uuid4())).exit_code == 2


def test_missing_database_url_is_reported_in_one_line():
    result = CliRunner().invoke(cli, ["list-operator-keys"], env={"DATABASE_URL": None})

    assert (result.exit_code, result.output) == (1, "DATABASE_URL: Field required\n")


def test_missing_database_is_reported_in_one_line(runtime):
    database_url = replace_database_name(runtime.settings.database_url, "cemre_test_missing")

    result = CliRunner().invoke(cli, ["list-operator-keys"], env={"DATABASE_URL": database_url})

    [line] = result.output.splitlines()
    assert line.startswith("The database at DATABASE_URL is unavailable")


def test_development_key_is_refused_unless_installed(client):
    assert client.get(AUDIT_PATH, headers={"X-Api-Key": DEV_OPERATOR_KEY}).status_code == 401


def test_development_key_can_be_installed_on_every_start(runtime, client):
    install_dev_operator_key(runtime)
    install_dev_operator_key(runtime)

    assert client.get(AUDIT_PATH, headers={"X-Api-Key": DEV_OPERATOR_KEY}).status_code == 200
