from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from cemre.core.database import open_transaction
from cemre.users.locking import lock_user
from dev.polling import wait_until

LOCK_WAITER_COUNT = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


def wait_for_lock_waiters(engine, expected_count):
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        wait_until(lambda: connection.scalar(LOCK_WAITER_COUNT) >= expected_count)


def run_in_lock_order(engine, user, functions):
    """Queue `functions` on the user's lock in order, release it, and return their results."""
    futures = []
    with ThreadPoolExecutor(len(functions)) as executor, open_transaction(engine) as database:
        lock_user(database, user_id=user.id)
        for function in functions:
            futures.append(executor.submit(function))
            wait_for_lock_waiters(engine, len(futures))
    return [future.result() for future in futures]
