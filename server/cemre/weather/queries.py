"""Reads of stored forecasts, each in one query. Fields of one cell share one `Forecast` object."""

from collections.abc import Collection, Sequence
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import Text, cast, select
from sqlalchemy.orm import Session

from cemre.agronomy.forecast import Forecast
from cemre.fields.models import Field
from cemre.weather.grid import compute_cell_id
from cemre.weather.models import FORECAST_ADAPTER, WeatherCell


def get_field_cell_id(field: Field) -> int:
    return compute_cell_id(lat=field.centroid_lat, lng=field.centroid_lng)


# An alert task reads the same few forecasts for hundreds of farmers.
@lru_cache(maxsize=32)
def parse_forecast(document: str) -> Forecast:
    return FORECAST_ADAPTER.validate_json(document)


def load_cell_forecasts(database: Session, cell_ids: Collection[int]) -> dict[int, Forecast]:
    """Return the stored forecasts by cell id, expired ones included."""
    rows = database.execute(
        select(WeatherCell.id, cast(WeatherCell.forecast, Text)).where(
            WeatherCell.id.in_(cell_ids), WeatherCell.forecast.is_not(None)
        )
    )
    return {cell_id: parse_forecast(document) for cell_id, document in rows}


def load_field_forecasts(
    database: Session, fields: Sequence[Field], now: datetime
) -> dict[UUID, Forecast]:
    """Return forecasts by field id. A field whose forecast is missing or expired is left out."""
    cell_ids = {field.id: get_field_cell_id(field) for field in fields}
    forecasts = load_cell_forecasts(database, set(cell_ids.values()))
    return {
        field_id: forecasts[cell_id]
        for field_id, cell_id in cell_ids.items()
        if cell_id in forecasts and not forecasts[cell_id].is_expired(now)
    }
