"""Called by the field service, in its transaction."""

from uuid import uuid4

from sqlalchemy import delete
from sqlalchemy.orm import Session

from cemre.core.clock import get_current_time
from cemre.core.events import EventTopic, publish_event
from cemre.fields.models import Field
from cemre.imagery.geometry import build_polygon
from cemre.imagery.models import AnalysisStatus, FieldAnalysis, FieldObservation
from cemre.imagery.overlay_files import build_boundary_directory, delete_paths_after_commit
from cemre.imagery.schedule import compute_cell_id, get_history_start_date
from cemre.imagery.tasks import refresh_cell_imagery
from cemre.runtime import Runtime

# A sliver within the area limit can span a continent. This bounds the window and the search.
MAX_EXTENT_DEGREES = 0.15


def schedule_field_imagery(database: Session, runtime: Runtime, field: Field) -> None:
    """Handle a new or redrawn `field`, which is already flushed."""
    delete_field_imagery(database, runtime, field)
    west, south, east, north = build_polygon(field.polygon).bounds
    is_supported = max(east - west, north - south) <= MAX_EXTENT_DEGREES
    cell_id = compute_cell_id(lat=field.centroid_lat, lng=field.centroid_lng)
    database.add(
        FieldAnalysis(
            field_id=field.id,
            boundary_id=uuid4(),
            cell_id=cell_id,
            status=AnalysisStatus.ANALYSING if is_supported else AnalysisStatus.UNSUPPORTED,
            due_at=get_current_time() if is_supported else None,
            search_start_date=get_history_start_date(),
        )
    )
    publish_event(database, EventTopic.IMAGERY, user_id=field.user_id)
    runtime.task_queue.enqueue_task(database, refresh_cell_imagery, cell_id=cell_id)


def delete_field_imagery(database: Session, runtime: Runtime, field: Field) -> None:
    """Delete the analysis and observations of `field`, and its overlay files after commit."""
    # Workers lock the analysis before they write observations, so it is deleted first.
    boundary_ids = database.scalars(
        delete(FieldAnalysis).filter_by(field_id=field.id).returning(FieldAnalysis.boundary_id)
    )
    directories = [build_boundary_directory(boundary_id) for boundary_id in boundary_ids]
    database.execute(delete(FieldObservation).filter_by(field_id=field.id))
    delete_paths_after_commit(database, runtime.storage, directories)
