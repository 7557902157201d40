"""Engines and transactions, shared by the API, the worker and the command line."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.orm import Session

from cemre.settings import DatabaseSettings

CommitCallback = Callable[[], object]


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": 5},
    )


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
