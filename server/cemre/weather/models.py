from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cemre.agronomy.forecast import Forecast
from cemre.core.models import Base

FORECAST_ADAPTER = TypeAdapter(Forecast)


class WeatherCell(Base):
    """A grid cell that holds at least one field, with its last good forecast."""

    __tablename__ = "weather_cells"

    # From `compute_cell_id`.
    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # A `Forecast`, serialized by FORECAST_ADAPTER. None until the first refresh succeeds.
    forecast: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))
    refresh_due_at: Mapped[datetime] = mapped_column(index=True)
    # None once the alert rules have run for the stored forecast.
    alerts_due_at: Mapped[datetime | None] = mapped_column(index=True)


class FieldWeatherCell(Base):
    __tablename__ = "field_weather_cells"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    cell_id: Mapped[int] = mapped_column(ForeignKey("weather_cells.id"), index=True)
