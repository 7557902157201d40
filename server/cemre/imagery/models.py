import datetime as dt
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base


class AnalysisStatus(StrEnum):
    # The backfill of a new or redrawn boundary has not finished.
    ANALYSING = auto()
    UP_TO_DATE = auto()
    # The search failed, or a scene newer than the latest observation could not be read.
    DELAYED = auto()
    # The boundary is too elongated for one raster window.
    UNSUPPORTED = auto()


class Limitation(StrEnum):
    """Why water stress or problem zones are not assessable."""

    SPARSE_CANOPY = auto()
    EMERGING = auto()
    RIPENING = auto()
    SMALL_FIELD = auto()
    CLOUDS = auto()


class OverlayLayer(StrEnum):
    HEALTH = auto()
    WATER_STRESS = auto()


class ProblemZone(TypedDict):
    # An open ring of {"lat": ..., "lng": ...} points.
    polygon: list[dict[str, float]]
    # A point inside the zone, also when the zone is concave.
    center: dict[str, float]
    area_ha: float


class FieldAnalysis(Base):
    """The work queue entry of a field's current boundary."""

    __tablename__ = "field_analyses"
    __table_args__ = (Index(None, "cell_id", "due_at"),)

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    # Generated for each redraw. It names the directory of the overlays.
    boundary_id: Mapped[UUID]
    # Fields of one grid cell are analysed together.
    cell_id: Mapped[str]
    status: Mapped[AnalysisStatus]
    # While lease_id is set, the time at which the lease expires. None for an unsupported field.
    due_at: Mapped[dt.datetime | None] = mapped_column(index=True)
    lease_id: Mapped[UUID | None]
    search_start_date: Mapped[dt.date]
    # The finished scenes since search_start_date, cloudy ones included.
    analysed_scene_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    failure_count: Mapped[int] = mapped_column(default=0)
    # When the observations were last known to be up to date.
    checked_at: Mapped[dt.datetime | None]


class FieldObservation(Base):
    """What one scene measured. Crop stage rules are applied on reading, in `assessment.py`."""

    __tablename__ = "field_observations"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    # Derived from the boundary and the scene, so the content of an overlay URL never changes.
    overlay_id: Mapped[UUID]
    health_index: Mapped[float]
    water_stress_index: Mapped[float | None]
    problem_zones: Mapped[list[ProblemZone]] = mapped_column(JSONB)
    zone_limitation: Mapped[Limitation | None]
    is_low_confidence: Mapped[bool]
    clear_share: Mapped[float]
    scene_processed_at: Mapped[dt.datetime]
