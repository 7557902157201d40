import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from cemre.core.database import open_transaction
from cemre.users.locking import lock_user

LOCK_WAIT_TIMEOUT_SECONDS = 60
LOCK_WAITER_COUNT = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


def wait_for_lock_waiters(engine, expected_count):
    deadline = time.monotonic() + LOCK_WAIT_TIMEOUT_SECONDS
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        while connection.scalar(LOCK_WAITER_COUNT) < expected_count:
            assert time.monotonic() < deadline, f"expected_count={expected_count} was not reached"
            time.sleep(0.01)


def run_in_lock_order(engine, user, functions):
    """Queue `functions` on the user's lock in order, release it, and return their results."""
    futures = []
    with ThreadPoolExecutor(len(functions)) as executor, open_transaction(engine) as database:
        lock_user(database, user_id=user.id)
        for function in functions:
            futures.append(executor.submit(function))
            wait_for_lock_waiters(engine, len(futures))
    return [future.result() for future in futures]
