"""The end of a lease: each field's status, next due time and expired observations."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from cemre.core.clock import get_current_date, get_current_time
from cemre.core.events import EventTopic, publish_event
from cemre.core.storage import FileStorage
from cemre.imagery.batches import Batch, lock_leased_analyses
from cemre.imagery.models import AnalysisStatus, FieldAnalysis, FieldObservation
from cemre.imagery.overlay_files import delete_paths_after_commit, list_overlay_paths
from cemre.imagery.queries import list_latest_observations
from cemre.imagery.schedule import PUBLICATION_DELAY, compute_due_time, get_history_start_date
from cemre.providers.scenes import Scene


def release_lease(analysis: FieldAnalysis, status: AnalysisStatus, *, has_failed: bool) -> None:
    analysis.status = status
    analysis.lease_id = None
    analysis.failure_count = analysis.failure_count + 1 if has_failed else 0
    analysis.due_at = compute_due_time(
        analysis.cell_id, failure_count=analysis.failure_count, now=get_current_time()
    )


def notify_owners(database: Session, batch: Batch, field_ids: list[UUID]) -> None:
    for user_id in {batch.jobs[field_id].user_id for field_id in field_ids}:
        publish_event(database, EventTopic.IMAGERY, user_id=user_id)


def delete_expired_observations(
    database: Session, storage: FileStorage, batch: Batch, field_ids: list[UUID]
) -> None:
    rows = database.execute(
        delete(FieldObservation)
        .where(FieldObservation.field_id.in_(field_ids))
        .where(FieldObservation.date < get_history_start_date())
        .returning(FieldObservation.field_id, FieldObservation.overlay_id)
    )
    for field_id, overlay_id in rows:
        paths = list_overlay_paths(batch.jobs[field_id].boundary_id, overlay_id)
        delete_paths_after_commit(database, storage, paths)


def postpone_batch(database: Session, batch: Batch) -> None:
    """Release `batch` after a failed search. Its observations and `checked_at` stay."""
    analyses = lock_leased_analyses(database, batch.lease_id, list(batch.jobs))
    changed_ids = [row.field_id for row in analyses if row.status != AnalysisStatus.DELAYED]
    notify_owners(database, batch, changed_ids)
    for analysis in analyses:
        release_lease(analysis, AnalysisStatus.DELAYED, has_failed=True)


def complete_batch(
    database: Session, storage: FileStorage, batch: Batch, scenes: list[Scene]
) -> None:
    analyses = lock_leased_analyses(database, batch.lease_id, list(batch.jobs))
    field_ids = [analysis.field_id for analysis in analyses]
    delete_expired_observations(database, storage, batch, field_ids)
    latest_observations = list_latest_observations(database, field_ids)
    changed_ids = []
    for analysis in analyses:
        job = batch.jobs[analysis.field_id]
        latest = latest_observations.get(job.field_id)
        # An unreadable old scene is retried, but it does not make the current advice stale.
        is_delayed = max(job.missed_dates, default=date.min) > (latest.date if latest else date.min)
        status = AnalysisStatus.DELAYED if is_delayed else AnalysisStatus.UP_TO_DATE
        if job.has_new_observation or status != analysis.status:
            changed_ids.append(job.field_id)
        if not is_delayed:
            analysis.checked_at = get_current_time()

        start_date = min([get_current_date() - PUBLICATION_DELAY, *job.missed_dates])
        analysis.search_start_date = start_date
        analysis.analysed_scene_ids = [
            scene.id
            for scene in scenes
            if scene.date >= start_date and scene.id in job.analysed_scene_ids
        ]
        release_lease(analysis, status, has_failed=bool(job.missed_dates))
    notify_owners(database, batch, changed_ids)
