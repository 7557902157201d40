import time
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.02


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> object:
    """Return the first true result of `condition`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
