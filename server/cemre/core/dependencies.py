"""FastAPI dependencies for the runtime and the request's transaction."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from cemre.core.database import create_session, get_commit_callbacks
from cemre.core.errors import ApiError
from cemre.runtime import Runtime

READ_METHODS = ("GET", "HEAD")


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


def is_read_request(connection: HTTPConnection) -> bool:
    return connection.scope.get("method") in READ_METHODS


def end_transaction(database: Session, *, should_commit: bool) -> None:
    with database:
        if should_commit:
            database.commit()


async def open_request_transaction(connection: HTTPConnection) -> AsyncIterator[Session]:
    state = connection.app.state
    # Under READ COMMITTED each statement has its own snapshot, so a read needs no transaction.
    is_read = is_read_request(connection)
    # Without the semaphore, threads block on the pool while the requests that hold
    # connections wait for a thread, and the process deadlocks.
    async with state.transaction_semaphore:
        database = create_session(state.autocommit_engine if is_read else state.runtime.engine)
        should_commit = False
        try:
            yield database
            should_commit = True
        except ApiError as error:
            should_commit = error.commits_transaction
            raise
        finally:
            if is_read:
                # In autocommit mode this sends nothing to the server, so it needs no thread.
                end_transaction(database, should_commit=should_commit)
            else:
                await asyncio.to_thread(end_transaction, database, should_commit=should_commit)
    for callback in get_commit_callbacks(database):
        # A slow SMS gateway must not occupy the executor that transactions run on.
        await run_in_threadpool(callback)


ApiRuntime = Annotated[Runtime, Depends(get_runtime)]
# scope="function" commits before the response is sent.
Database = Annotated[Session, Depends(open_request_transaction, scope="function")]
