import pytest
from psycopg.pq import TransactionStatus

from cemre.core.errors import NotFoundError
from dev.databases import connect_to_server
from tests.support.concurrency import run_concurrently


@pytest.fixture
def record_transaction_status(monkeypatch):
    """Replace a service function with one that records the status of its connection."""

    def record(function_path):
        statuses = []

        def append_status(database, *_arguments, **_options):
            connection = database.connection()
            connection.exec_driver_sql("SELECT 1")
            statuses.append(connection.connection.driver_connection.info.transaction_status)
            raise NotFoundError("status recorded")

        monkeypatch.setattr(function_path, append_status)
        return statuses

    return record


def test_read_opens_no_transaction(farmer_client, record_transaction_status):
    statuses = record_transaction_status("cemre.fields.service.list_field_values")

    farmer_client.get("/fields")

    assert statuses == [TransactionStatus.IDLE]


def test_write_opens_a_transaction_on_a_connection_that_served_a_read(
    runtime, farmer_client, record_transaction_status
):
    statuses = record_transaction_status("cemre.users.service.update_profile")
    runtime.engine.dispose()
    farmer_client.get("/profile")

    farmer_client.patch("/profile", json={"language": "en"})

    assert statuses == [TransactionStatus.INTRANS]


def test_first_request_after_the_server_closes_its_connections_succeeds(runtime, farmer_client):
    runtime.engine.dispose()
    with runtime.engine.connect() as connection:
        backend_pid = connection.exec_driver_sql("SELECT pg_backend_pid()").scalar_one()
    with connect_to_server(runtime.settings.database_url) as server:
        server.execute("SELECT pg_terminate_backend(%s, 60000)", [backend_pid])

    assert farmer_client.get("/fields").status_code == 200


def test_writes_that_wait_for_one_lock_leave_its_holder_a_thread(runtime, farmer_client):
    request_count = 4 * runtime.settings.database_pool_size

    responses = run_concurrently([lambda: farmer_client.patch("/profile", json={})] * request_count)

    assert {response.status_code for response in responses} == {200}
