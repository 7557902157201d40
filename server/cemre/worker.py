"""Assembly of the Celery worker and its schedule."""

from celery import Celery, signals

from cemre.alerts.tasks import TASKS as ALERT_TASKS
from cemre.auth.tasks import TASKS as AUTH_TASKS
from cemre.contact.tasks import TASKS as CONTACT_TASKS
from cemre.core.logging import configure_logging, log_exception
from cemre.core.tasks import TaskDefinition, get_task_name
from cemre.imagery.tasks import TASKS as IMAGERY_TASKS
from cemre.news.tasks import TASKS as NEWS_TASKS
from cemre.notes.tasks import TASKS as NOTE_TASKS
from cemre.radar.tasks import TASKS as RADAR_TASKS
from cemre.runtime import Runtime
from cemre.weather.tasks import TASKS as WEATHER_TASKS

TASKS = [
    *ALERT_TASKS,
    *AUTH_TASKS,
    *CONTACT_TASKS,
    *IMAGERY_TASKS,
    *NEWS_TASKS,
    *NOTE_TASKS,
    *RADAR_TASKS,
    *WEATHER_TASKS,
]


@signals.setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    """Replace Celery's own set-up, which wraps each JSON line in a text prefix."""
    configure_logging()


def register_task(runtime: Runtime, definition: TaskDefinition) -> None:
    celery = runtime.task_queue.celery
    name = get_task_name(definition.function)

    @celery.task(name=name, shared=False)
    def run_task(**arguments: object) -> None:
        try:
            definition.function(runtime, **arguments)
        except Exception as error:
            # Celery would log the exception message, which can quote personal data.
            log_exception("task_failed", error, task=name)

    if definition.interval is not None:
        celery.conf.beat_schedule[name] = {"task": name, "schedule": definition.interval}


def create_worker(runtime: Runtime) -> Celery:
    celery = runtime.task_queue.celery
    celery.conf.update(
        beat_schedule={},
        task_ignore_result=True,
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        broker_connection_retry_on_startup=True,
    )
    for definition in TASKS:
        register_task(runtime, definition)
    return celery
