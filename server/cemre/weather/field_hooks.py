"""Called by the field service, in its transaction."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from cemre.core.clock import get_current_time
from cemre.fields.models import Field
from cemre.runtime import Runtime
from cemre.weather.models import FieldWeatherCell, WeatherCell
from cemre.weather.queries import get_field_cell_id
from cemre.weather.tasks import refresh_due_forecasts


def schedule_field_weather(database: Session, runtime: Runtime, field: Field) -> None:
    """Handle a new or redrawn `field`, which is already flushed."""
    cell_id = get_field_cell_id(field)
    # FOR KEY SHARE keeps the cell from being pruned, without blocking its refresh.
    existing_cell_id = database.scalar(
        select(WeatherCell.id).filter_by(id=cell_id).with_for_update(read=True, key_share=True)
    )
    if existing_cell_id is None:
        database.execute(
            insert(WeatherCell)
            .values(id=cell_id, refresh_due_at=get_current_time())
            .on_conflict_do_nothing()
        )
        runtime.task_queue.enqueue_task(database, refresh_due_forecasts)
    database.merge(FieldWeatherCell(field_id=field.id, cell_id=cell_id))
