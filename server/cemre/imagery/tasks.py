from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from cemre.core.clock import get_current_time
from cemre.core.database import open_transaction
from cemre.core.errors import ProviderError
from cemre.core.logging import log_exception
from cemre.core.tasks import TaskDefinition
from cemre.imagery.batch_completion import complete_batch, postpone_batch
from cemre.imagery.batches import MAX_BATCH_SIZE, Batch, FieldJob, claim_batch
from cemre.imagery.measurement import Measurement, measure_fields
from cemre.imagery.models import FieldAnalysis
from cemre.imagery.scene_results import save_scene_results
from cemre.providers.scenes import Scene
from cemre.runtime import Runtime

MAX_DISPATCHED_FIELD_COUNT = 50 * MAX_BATCH_SIZE


def analyse_scene(
    runtime: Runtime, batch: Batch, scene: Scene, jobs: list[FieldJob]
) -> dict[UUID, Measurement | None]:
    """Return the saved measurements by field id. A field that failed is omitted."""
    try:
        measurements = measure_fields(scene, {job.field_id: job.polygon for job in jobs})
        save_scene_results(runtime, batch, scene, measurements)
    except Exception as error:
        log_exception("imagery_scene_failed", error, scene_id=scene.id)
        return {}
    return measurements


def analyse_scenes(runtime: Runtime, batch: Batch, scenes: list[Scene]) -> None:
    for scene in sorted(scenes, key=lambda scene: (scene.date, scene.processed_at), reverse=True):
        jobs = [job for job in batch.jobs.values() if job.needs_scene(scene)]
        should_start = jobs and get_current_time() < batch.deadline
        measurements = analyse_scene(runtime, batch, scene, jobs) if should_start else {}
        for job in jobs:
            if job.field_id in measurements:
                job.analysed_scene_ids.add(scene.id)
                job.has_new_observation |= measurements[job.field_id] is not None
            else:
                job.missed_dates.append(scene.date)


def refresh_cell_imagery(runtime: Runtime, *, cell_id: str) -> None:
    """Analyse the unseen scenes of the due fields in `cell_id`, newest scene first."""
    with open_transaction(runtime.engine) as database:
        batch = claim_batch(database, cell_id)
        if len(batch.jobs) == MAX_BATCH_SIZE:
            runtime.task_queue.enqueue_task(database, refresh_cell_imagery, cell_id=cell_id)
    jobs = batch.jobs.values()
    if not jobs:
        return
    try:
        scenes = runtime.providers.imagery.search_scenes(
            [job.polygon for job in jobs], start_date=min(job.start_date for job in jobs)
        )
    except ProviderError as error:
        structlog.get_logger().error("imagery_search_failed", reason=str(error))
        with open_transaction(runtime.engine) as database:
            postpone_batch(database, batch)
        return
    analyse_scenes(runtime, batch, scenes)
    with open_transaction(runtime.engine) as database:
        complete_batch(database, runtime.storage, batch, scenes)


def dispatch_due_imagery(runtime: Runtime) -> None:
    """Enqueue the cells of the fields that have been due longest, expired leases included."""
    due_fields = (
        select(FieldAnalysis.cell_id)
        .where(FieldAnalysis.due_at <= get_current_time())
        .order_by(FieldAnalysis.due_at)
        .limit(MAX_DISPATCHED_FIELD_COUNT)
        .subquery()
    )
    with open_transaction(runtime.engine) as database:
        for cell_id in database.scalars(select(due_fields.c.cell_id).distinct()):
            runtime.task_queue.enqueue_task(database, refresh_cell_imagery, cell_id=cell_id)


TASKS = [
    TaskDefinition(refresh_cell_imagery),
    TaskDefinition(dispatch_due_imagery, interval=timedelta(minutes=1)),
]
