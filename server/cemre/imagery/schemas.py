import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from cemre.agronomy.crop_stage import CropStage
from cemre.core.schemas import Coordinate, ResponseModel
from cemre.imagery.models import AnalysisStatus, Limitation


class HealthLevel(StrEnum):
    WEAK = auto()
    MODERATE = auto()
    GOOD = auto()


class WaterStressLevel(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class OverlayBounds(ResponseModel):
    west: float
    south: float
    east: float
    north: float


class OverlayReference(ResponseModel):
    id: UUID
    field_id: UUID
    bounds: OverlayBounds


class ProblemZoneRead(ResponseModel):
    polygon: list[Coordinate]
    center: Coordinate
    area_ha: float
    is_new: bool


class HealthReading(ResponseModel):
    """`cropStage` is the stage on `date`. `healthLevel` is null outside mid-season."""

    date: dt.date
    health_index: float
    health_level: HealthLevel | None
    crop_stage: CropStage
    is_low_confidence: bool
    overlay: OverlayReference


class FieldObservationRead(HealthReading):
    """A limitation says why `waterStressIndex` is null or `problemZones` was not assessed."""

    field_id: UUID
    image_url: str
    clear_share: float
    water_stress_index: float | None
    water_stress_level: WaterStressLevel | None
    water_stress_limitation: Limitation | None
    problem_zones: list[ProblemZoneRead]
    zone_limitation: Limitation | None


class FieldAnalysisRead(ResponseModel):
    """`areaHa` tells a client whether the analysis belongs to its version of the boundary."""

    field_id: UUID
    area_ha: float
    status: AnalysisStatus
    checked_at: dt.datetime | None


class FieldHealthRead(FieldAnalysisRead):
    latest: HealthReading | None
