"""Fixtures: a migrated PostgreSQL database with real commits, fake providers and API clients."""

from dataclasses import replace
from datetime import UTC, datetime

import pytest
import time_machine
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from cemre.api import bind_runtime, create_api
from cemre.auth.credentials import password_context
from cemre.auth.sessions import create_session_token
from cemre.core.database import open_transaction
from cemre.core.models import Base
from cemre.core.storage import FileStorage
from cemre.migrations.runner import upgrade_database
from cemre.operator.keys import create_operator_key
from cemre.operator.models import OperatorScope
from cemre.runtime import create_runtime
from dev.databases import create_temporary_database
from dev.runtime import create_fake_providers
from dev.seed.farmers import MIN_BCRYPT_ROUNDS, build_user
from dev.seed.logins import generate_login
from dev.settings import DevSettings, build_settings
from tests.support.banking import Borrower, build_account, build_offer
from tests.support.task_queue import RecordingTaskQueue

START_TIME = datetime(2027, 5, 13, 6, tzinfo=UTC)

password_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)
hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def session_runtime(tmp_path_factory):
    with create_temporary_database(DevSettings().database_url) as database_url:
        upgrade_database(database_url)
        settings = build_settings(DevSettings(database_url=database_url))
        runtime = create_runtime(settings, create_fake_providers(tmp_path_factory.mktemp("data")))
        yield runtime
        runtime.engine.dispose()


def delete_all_rows(engine):
    # DELETE is several times faster than TRUNCATE on nearly empty tables.
    statements = [
        "ALTER TABLE audit_events DISABLE TRIGGER USER",
        *(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)),
        "ALTER TABLE audit_events ENABLE TRIGGER USER",
    ]
    with engine.begin() as connection:
        connection.execute(text(";".join(statements)))


@pytest.fixture
def runtime(session_runtime, tmp_path):
    """A runtime with empty tables, new fake providers and a task queue that only records."""
    delete_all_rows(session_runtime.engine)
    return replace(
        session_runtime,
        settings=session_runtime.settings.model_copy(),
        providers=create_fake_providers(tmp_path),
        storage=FileStorage(str(tmp_path / "files")),
        task_queue=RecordingTaskQueue(),
    )


@pytest.fixture(scope="session")
def session_api(session_runtime):
    return create_api(session_runtime)


@pytest.fixture
def client(session_api, runtime):
    """A guest's client."""
    bind_runtime(session_api, runtime)
    with TestClient(session_api) as guest_client:
        yield guest_client


@pytest.fixture
def create_client(client):
    def create(headers):
        new_client = TestClient(client.app, headers=headers)
        # All clients share one event loop, as the requests of one server process do.
        new_client.portal = client.portal
        return new_client

    return create


@pytest.fixture
def insert_row(runtime):
    """Commit one ORM object and return it."""

    def insert(row):
        with open_transaction(runtime.engine) as database:
            database.add(row)
        return row

    return insert


@pytest.fixture
def fetch_rows(runtime):
    """Return the committed results of a SELECT of one entity or column."""

    def fetch(statement):
        with open_transaction(runtime.engine) as database:
            return database.scalars(statement).all()

    return fetch


@pytest.fixture
def create_user(runtime, insert_row):
    def create(login=None, **attributes):
        user = build_user(runtime.settings, login or generate_login())
        for name, value in attributes.items():
            setattr(user, name, value)
        return insert_row(user)

    return create


@pytest.fixture
def create_user_client(runtime, create_client):
    def create(user):
        with open_transaction(runtime.engine) as database:
            token = create_session_token(database, runtime.settings, user_id=user.id)
        return create_client({"Authorization": f"Bearer {token}"})

    return create


@pytest.fixture
def login():
    return generate_login()


@pytest.fixture
def farmer(create_user, login):
    return create_user(login)


@pytest.fixture
def farmer_client(create_user_client, farmer):
    return create_user_client(farmer)


@pytest.fixture
def other_farmer_client(create_user_client, create_user):
    return create_user_client(create_user())


@pytest.fixture
def borrower(runtime, insert_row, farmer, farmer_client):
    return Borrower(
        client=farmer_client,
        sms=runtime.providers.sms,
        user=farmer,
        offer=insert_row(build_offer(farmer)),
        account=insert_row(build_account(farmer)),
    )


@pytest.fixture
def create_operator_client(runtime, create_client):
    def create(*scopes):
        with open_transaction(runtime.engine) as database:
            api_key = create_operator_key(database, name="test", scopes=scopes)
        return create_client({"X-Api-Key": api_key})

    return create


@pytest.fixture
def operator_client(create_operator_client):
    return create_operator_client(*OperatorScope)


@pytest.fixture(autouse=True)
def running_clock():
    """Start every test at `START_TIME`, so that none depends on the real date or hour."""
    with time_machine.travel(START_TIME, tick=True):
        yield


@pytest.fixture
def clock(running_clock):
    """A frozen clock with `shift(timedelta)` and `move_to(datetime)`."""
    with time_machine.travel(datetime.now(UTC), tick=False) as traveller:
        yield traveller
