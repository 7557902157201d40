from datetime import timedelta

import structlog

from cemre.alerts.weather_tasks import decide_due_alerts
from cemre.core.clock import get_current_time
from cemre.core.database import open_transaction
from cemre.core.errors import ProviderError
from cemre.core.tasks import TaskDefinition
from cemre.runtime import Runtime
from cemre.weather import service
from cemre.weather.grid import compute_cell_center
from cemre.weather.models import WeatherCell

CELLS_PER_REQUEST = 50


def refresh_due_forecasts(runtime: Runtime) -> None:
    """Refresh one batch of due cells with one provider request, then enqueue the next batch."""
    with open_transaction(runtime.engine) as database:
        cell_ids = service.claim_due_cells(
            database, WeatherCell.refresh_due_at, now=get_current_time(), limit=CELLS_PER_REQUEST
        )
    if not cell_ids:
        return
    try:
        locations = [compute_cell_center(cell_id) for cell_id in cell_ids]
        forecasts = runtime.providers.weather.fetch_forecasts(locations)
    except ProviderError as error:
        # The adapter's messages hold no coordinates.
        structlog.get_logger().error("weather_refresh_failed", reason=str(error))
        if error.retry_at is not None:
            with open_transaction(runtime.engine) as database:
                service.postpone_refreshes(database, until=error.retry_at)
        return
    with open_transaction(runtime.engine) as database:
        forecasts_by_cell = dict(zip(cell_ids, forecasts, strict=True))
        service.store_forecasts(database, forecasts_by_cell, get_current_time())
        runtime.task_queue.enqueue_task(database, decide_due_alerts)
        if len(cell_ids) == CELLS_PER_REQUEST:
            runtime.task_queue.enqueue_task(database, refresh_due_forecasts)


def prune_unused_cells(runtime: Runtime) -> None:
    with open_transaction(runtime.engine) as database:
        service.delete_unused_cells(database)


TASKS = [
    TaskDefinition(refresh_due_forecasts, interval=timedelta(minutes=1)),
    TaskDefinition(decide_due_alerts, interval=timedelta(minutes=1)),
    TaskDefinition(prune_unused_cells, interval=timedelta(hours=1)),
]
