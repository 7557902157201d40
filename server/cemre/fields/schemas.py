from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from cemre.agronomy.crops import Crop
from cemre.core.clock import get_current_time
from cemre.core.schemas import Coordinate, TrimmedText
from cemre.fields.boundary import MAX_POINT_COUNT, MIN_POINT_COUNT
from cemre.fields.models import Irrigation
from cemre.sync.record_schemas import RecordRead, RecordTimestamp, RecordWrite

MAX_NAME_LENGTH = 60

SowingDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 1, 1))]


class FieldWrite(RecordWrite):
    name: Annotated[TrimmedText, Field(max_length=MAX_NAME_LENGTH)]
    crop: Crop
    sowing_date: SowingDate | None = None
    irrigation: Irrigation
    polygon: list[Coordinate] = Field(min_length=MIN_POINT_COUNT, max_length=MAX_POINT_COUNT)


class FieldCreate(FieldWrite):
    id: UUID = Field(default_factory=uuid4)
    updated_at: RecordTimestamp = Field(default_factory=get_current_time)


class FieldRead(RecordRead):
    name: str
    crop: Crop
    sowing_date: date | None
    irrigation: Irrigation
    polygon: list[Coordinate]
    area_ha: float
