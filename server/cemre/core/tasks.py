"""Background tasks: plain functions that take the `Runtime` and JSON keyword arguments.

A task is idempotent and driven by database state, so a periodic task recovers a lost message.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from cemre.core.database import run_after_commit
from cemre.core.logging import log_exception

TaskFunction = Callable[..., object]


@dataclass(frozen=True)
class TaskDefinition:
    function: TaskFunction
    # The scheduler runs the task at this interval; None for a task that is only enqueued.
    interval: timedelta | None = None


def get_task_name(function: TaskFunction) -> str:
    return f"{function.__module__}.{function.__name__}"


class TaskQueue:
    def __init__(self, broker_url: str) -> None:
        self.celery = Celery("cemre", broker=broker_url)
        # By default a sender reconnects for several seconds, while its request waits.
        self.celery.conf.broker_transport_options = {"max_retries": 0}

    def enqueue_task(self, database: Session, function: TaskFunction, **arguments: object) -> None:
        """Send the task after `database` commits. A broker outage does not fail the caller."""

        def send_task() -> None:
            try:
                self.celery.send_task(get_task_name(function), kwargs=arguments, retry=False)
            except OperationalError as error:
                log_exception("task_enqueue_failed", error, task=get_task_name(function))

        run_after_commit(database, send_task)
