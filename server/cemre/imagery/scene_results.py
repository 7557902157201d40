"""Storage of one scene's measurements. Files come first, so a row never lacks its overlay."""

from collections.abc import Mapping
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.core.database import open_transaction
from cemre.imagery.batches import Batch, FieldJob, lock_leased_analyses
from cemre.imagery.measurement import Measurement
from cemre.imagery.models import FieldAnalysis, FieldObservation
from cemre.imagery.overlay_files import (
    build_boundary_directory,
    build_overlay_path,
    delete_paths_after_commit,
    list_overlay_paths,
)
from cemre.providers.scenes import Scene
from cemre.runtime import Runtime


def build_observation(job: FieldJob, scene: Scene, measurement: Measurement) -> FieldObservation:
    return FieldObservation(
        field_id=job.field_id,
        date=scene.date,
        overlay_id=uuid5(job.boundary_id, scene.id),
        health_index=measurement.health_index,
        water_stress_index=measurement.water_stress_index,
        problem_zones=measurement.zone_detection.zones,
        zone_limitation=measurement.zone_detection.limitation,
        is_low_confidence=measurement.is_low_confidence,
        clear_share=measurement.clear_share,
        scene_processed_at=scene.processed_at,
    )


def add_best_observations(
    database: Session, scene: Scene, observations: list[FieldObservation]
) -> list[FieldObservation]:
    """Keep one observation a date: the clearest, then the latest processed. Return the others."""
    candidates = {observation.field_id: observation for observation in observations}
    stored_observations = database.scalars(
        select(FieldObservation).where(
            FieldObservation.field_id.in_(list(candidates)), FieldObservation.date == scene.date
        )
    )
    discarded = []
    for stored in stored_observations.all():
        candidate = candidates[stored.field_id]
        stored_rank = (stored.clear_share, stored.scene_processed_at)
        if candidate.overlay_id == stored.overlay_id:
            del candidates[stored.field_id]
        elif (candidate.clear_share, candidate.scene_processed_at) > stored_rank:
            database.delete(stored)
            discarded.append(stored)
        else:
            discarded.append(candidates.pop(stored.field_id))
    database.flush()
    database.add_all(candidates.values())
    return discarded


def list_orphaned_directories(database: Session, jobs: list[FieldJob]) -> list[str]:
    """Return the overlay directories of the `jobs` whose field was redrawn or deleted."""
    if not jobs:
        return []
    is_of_jobs = FieldAnalysis.field_id.in_([job.field_id for job in jobs])
    boundary_ids = set(database.scalars(select(FieldAnalysis.boundary_id).where(is_of_jobs)))
    orphaned_ids = {job.boundary_id for job in jobs} - boundary_ids
    return [build_boundary_directory(boundary_id) for boundary_id in orphaned_ids]


def save_scene_results(
    runtime: Runtime, batch: Batch, scene: Scene, measurements: Mapping[UUID, Measurement | None]
) -> None:
    observations = []
    for field_id, measurement in measurements.items():
        if measurement is None:
            continue
        job = batch.jobs[field_id]
        observation = build_observation(job, scene, measurement)
        for layer, png in measurement.overlays.items():
            path = build_overlay_path(job.boundary_id, observation.overlay_id, layer)
            runtime.storage.write_file(path, png)
        observations.append(observation)

    with open_transaction(runtime.engine) as database:
        lost_field_ids = set(measurements)
        for analysis in lock_leased_analyses(database, batch.lease_id, list(measurements)):
            analysis.analysed_scene_ids = [*analysis.analysed_scene_ids, scene.id]
            lost_field_ids.remove(analysis.field_id)
        leased_observations = [row for row in observations if row.field_id not in lost_field_ids]
        lost_jobs = [batch.jobs[field_id] for field_id in lost_field_ids]
        unused_paths = list_orphaned_directories(database, lost_jobs)
        for row in add_best_observations(database, scene, leased_observations):
            unused_paths += list_overlay_paths(batch.jobs[row.field_id].boundary_id, row.overlay_id)
        delete_paths_after_commit(database, runtime.storage, unused_paths)
