from datetime import date
from enum import StrEnum

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cemre.agronomy.crops import Crop
from cemre.sync.models import RecordKind, SyncedRecord


class Irrigation(StrEnum):
    NONE = "none"
    DRIP = "drip"
    SPRINKLER = "sprinkler"
    FLOOD = "flood"


class Field(SyncedRecord):
    record_kind = RecordKind.FIELD
    __tablename__ = "fields"

    name: Mapped[str]
    crop: Mapped[Crop]
    sowing_date: Mapped[date | None]
    irrigation: Mapped[Irrigation]
    # An open ring of {"lat": ..., "lng": ...} points.
    polygon: Mapped[list[dict[str, float]]] = mapped_column(JSONB)
    area_ha: Mapped[float]
    centroid_lat: Mapped[float]
    centroid_lng: Mapped[float]
