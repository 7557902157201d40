from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.core.errors import NotFoundError
from cemre.core.storage import FileStorage
from cemre.fields.models import Field
from cemre.imagery import assessment
from cemre.imagery.geometry import build_polygon
from cemre.imagery.models import AnalysisStatus, FieldAnalysis, FieldObservation, OverlayLayer
from cemre.imagery.overlay_files import build_overlay_path
from cemre.imagery.queries import list_latest_observations
from cemre.imagery.schemas import (
    FieldAnalysisRead,
    FieldHealthRead,
    FieldObservationRead,
    HealthReading,
    OverlayBounds,
    OverlayReference,
    ProblemZoneRead,
)


def compute_overlay_bounds(field: Field) -> OverlayBounds:
    west, south, east, north = build_polygon(field.polygon).bounds
    return OverlayBounds(west=west, south=south, east=east, north=north)


def build_health_reading(
    field: Field, observation: FieldObservation, bounds: OverlayBounds
) -> HealthReading:
    stage = assessment.compute_observed_stage(field, observation)
    return HealthReading(
        date=observation.date,
        health_index=observation.health_index,
        health_level=assessment.classify_health(observation.health_index, stage),
        crop_stage=stage,
        is_low_confidence=observation.is_low_confidence,
        overlay=OverlayReference(id=observation.overlay_id, field_id=field.id, bounds=bounds),
    )


def build_observation_read(
    field: Field,
    observation: FieldObservation,
    earlier_observations: list[FieldObservation],
    bounds: OverlayBounds,
) -> FieldObservationRead:
    reading = build_health_reading(field, observation, bounds)
    stage = reading.crop_stage
    stress_limitation = assessment.find_water_stress_limitation(observation, field.crop, stage)
    stress_index = None if stress_limitation else observation.water_stress_index
    zone_limitation = assessment.find_zone_limitation(observation, field.crop, stage)
    zones = [] if zone_limitation else observation.problem_zones
    return FieldObservationRead(
        **dict(reading),
        field_id=field.id,
        image_url=f"/fields/{field.id}/overlays/{observation.overlay_id}/{OverlayLayer.HEALTH}",
        clear_share=observation.clear_share,
        water_stress_index=stress_index,
        water_stress_level=assessment.classify_water_stress(stress_index, field.crop, stage),
        water_stress_limitation=stress_limitation,
        problem_zones=[
            ProblemZoneRead(**zone, is_new=assessment.is_new_zone(zone, earlier_observations))
            for zone in zones
        ],
        zone_limitation=zone_limitation,
    )


def build_analysis_read(field: Field, analysis: FieldAnalysis | None) -> FieldAnalysisRead:
    return FieldAnalysisRead(
        field_id=field.id,
        area_ha=field.area_ha,
        status=analysis.status if analysis else AnalysisStatus.ANALYSING,
        checked_at=analysis.checked_at if analysis else None,
    )


def list_observations(database: Session, field: Field) -> list[FieldObservationRead]:
    statement = select(FieldObservation).filter_by(field_id=field.id)
    observations = list(database.scalars(statement.order_by(FieldObservation.date)))
    bounds = compute_overlay_bounds(field)
    return [
        build_observation_read(field, observation, observations[:index], bounds)
        for index, observation in enumerate(observations)
    ]


def get_analysis(database: Session, field: Field) -> FieldAnalysisRead:
    return build_analysis_read(field, database.get(FieldAnalysis, field.id))


def list_field_health(database: Session, *, user_id: UUID) -> list[FieldHealthRead]:
    rows = database.execute(
        select(Field, FieldAnalysis)
        .outerjoin(FieldAnalysis)
        .where(Field.user_id == user_id)
        .order_by(Field.created_at, Field.id)
    ).all()
    observations = list_latest_observations(database, [field.id for field, _ in rows])
    readings = {
        field.id: build_health_reading(field, observations[field.id], compute_overlay_bounds(field))
        for field, _ in rows
        if field.id in observations
    }
    return [
        FieldHealthRead(**dict(build_analysis_read(field, analysis)), latest=readings.get(field.id))
        for field, analysis in rows
    ]


def read_overlay(
    database: Session, storage: FileStorage, field: Field, *, overlay_id: UUID, layer: OverlayLayer
) -> bytes:
    analysis = database.get(FieldAnalysis, field.id)
    if analysis is None:
        raise NotFoundError(f"field_id={field.id} has no analysis")
    try:
        return storage.read_file(build_overlay_path(analysis.boundary_id, overlay_id, layer))
    except FileNotFoundError as error:
        raise NotFoundError(f"overlay_id={overlay_id}, layer={layer} not found") from error
