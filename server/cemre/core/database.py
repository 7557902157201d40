"""Engines and transactions, shared by the API, the worker and the command line."""

import select
from collections.abc import Callable, Iterator
from contextlib import contextmanager

import psycopg
from pydantic_core import from_json
from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.orm import Session

from cemre.settings import DatabaseSettings

CommitCallback = Callable[[], object]


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def reject_closed_connection(connection: psycopg.Connection, *_: object) -> None:
    """Make the pool replace a `connection` that the server closed, as it does on a restart.

    An idle connection is readable only after that, so `pool_pre_ping`'s round trip is not needed.
    """
    poller = select.poll()
    poller.register(connection, select.POLLIN)
    if poller.poll(0):
        raise InvalidatePoolError("the server closed the connection")


def create_database_engine(settings: DatabaseSettings) -> Engine:
    engine = create_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        hide_parameters=True,
        json_deserializer=from_json,
        # Keepalive probes close an idle connection whose server host has disappeared.
        connect_args={"connect_timeout": 5, "keepalives_idle": 10, "keepalives_interval": 2},
    )
    event.listen(engine, "checkout", reject_closed_connection)
    return engine


def create_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def get_commit_callbacks(database: Session) -> list[CommitCallback]:
    callbacks: list[CommitCallback] = database.info.setdefault("commit_callbacks", [])
    return callbacks


def run_after_commit(database: Session, callback: CommitCallback) -> None:
    """Run `callback` once `database` has committed and released its connection."""
    get_commit_callbacks(database).append(callback)


@contextmanager
def open_transaction(engine: Engine) -> Iterator[Session]:
    """Open a transaction outside a request. It commits on exit and rolls back on an exception."""
    with create_session(engine) as database:
        yield database
        database.commit()
    for callback in get_commit_callbacks(database):
        callback()
