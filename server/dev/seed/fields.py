"""The populated farm's fields, east of Konya. Sowing dates keep them in season on any day."""

import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from cemre.agronomy.crops import Crop
from cemre.core.clock import get_current_date, get_current_time
from cemre.core.schemas import Coordinate
from cemre.fields.models import Field, Irrigation
from cemre.fields.schemas import FieldWrite
from cemre.fields.service import list_fields, save_field
from cemre.runtime import Runtime
from cemre.users.models import User

FARM_ORIGIN = Coordinate(lat=37.8, lng=32.7)
METERS_PER_DEGREE = 111_320


@dataclass(frozen=True)
class SampleField:
    name: str
    crop: Crop
    days_since_sowing: int
    irrigation: Irrigation
    # Metres east and north of FARM_ORIGIN. They trace fields of the preview's satellite texture.
    outline: list[tuple[int, int]]


SAMPLE_FIELDS = [
    SampleField(
        "Kuyubaşı",
        Crop.WHEAT,
        185,
        Irrigation.SPRINKLER,
        [(0, 283), (338, 336), (428, 268), (476, 56), (184, 2), (59, 0)],
    ),
    SampleField(
        "Höyük Altı",
        Crop.SUGAR_BEET,
        80,
        Irrigation.SPRINKLER,
        [(-417, -128), (-60, -65), (-40, -215), (-141, -233), (-121, -350), (-367, -396)],
    ),
    SampleField(
        "Yol Üstü",
        Crop.BARLEY,
        75,
        Irrigation.NONE,
        [(510, 33), (830, 96), (820, -108), (550, -156)],
    ),
    SampleField(
        "Söğütlü",
        Crop.MAIZE,
        42,
        Irrigation.DRIP,
        [(286, 964), (498, 988), (532, 851), (484, 769), (338, 746)],
    ),
]


def offset_coordinate(east_meters: int, north_meters: int) -> Coordinate:
    meters_per_longitude = METERS_PER_DEGREE * math.cos(math.radians(FARM_ORIGIN.lat))
    return Coordinate(
        lat=round(FARM_ORIGIN.lat + north_meters / METERS_PER_DEGREE, 7),
        lng=round(FARM_ORIGIN.lng + east_meters / meters_per_longitude, 7),
    )


def seed_fields(database: Session, runtime: Runtime, user: User) -> list[Field]:
    for index, sample in enumerate(SAMPLE_FIELDS):
        body = FieldWrite(
            name=sample.name,
            crop=sample.crop,
            sowing_date=get_current_date() - timedelta(days=sample.days_since_sowing),
            irrigation=sample.irrigation,
            polygon=[offset_coordinate(*point) for point in sample.outline],
            updated_at=get_current_time() - timedelta(days=30 - index),
        )
        save_field(database, runtime, user_id=user.id, field_id=uuid4(), body=body)
    return list(list_fields(database, user_id=user.id))
