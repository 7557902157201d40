"""The database steps of a forecast refresh."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import InstrumentedAttribute, Session

from cemre.agronomy.forecast import Forecast, get_local_date
from cemre.agronomy.irrigation import IRRIGATION_DAY_COUNT
from cemre.fields.models import Field
from cemre.weather.models import FORECAST_ADAPTER, FieldWeatherCell, WeatherCell
from cemre.weather.queries import load_cell_forecasts

REFRESH_INTERVAL = timedelta(hours=1)
# A claimed cell is due again after this time, which retries a failed or lost task.
CLAIM_DURATION = timedelta(minutes=5)
COVERAGE_HOUR_COUNT = 24
MIN_COMPLETE_HOUR_COUNT = 18


def claim_due_cells(
    database: Session,
    due_at: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None],
    *,
    now: datetime,
    limit: int,
) -> Sequence[int]:
    """Move the column `due_at` of the longest overdue cells ahead, and return their ids."""
    cell_ids = database.scalars(
        select(WeatherCell.id)
        .where(due_at <= now)
        .order_by(due_at, WeatherCell.id)
        .limit(limit)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    database.execute(
        update(WeatherCell)
        .where(WeatherCell.id.in_(cell_ids))
        .values({due_at: now + CLAIM_DURATION})
    )
    return cell_ids


def complete_alert_claim(
    database: Session, cell_ids: Collection[int], *, claim_time: datetime
) -> None:
    """A cell that received a newer forecast since `claim_time` stays due."""
    database.execute(
        update(WeatherCell)
        .where(
            WeatherCell.id.in_(cell_ids), WeatherCell.alerts_due_at == claim_time + CLAIM_DURATION
        )
        .values(alerts_due_at=None)
    )


def postpone_refreshes(database: Session, *, until: datetime) -> None:
    earlier_cell_ids = (
        select(WeatherCell.id)
        .where(WeatherCell.refresh_due_at < until)
        .with_for_update(key_share=True, skip_locked=True)
    )
    database.execute(
        update(WeatherCell).where(WeatherCell.id.in_(earlier_cell_ids)).values(refresh_due_at=until)
    )


def has_coverage(forecast: Forecast, now: datetime) -> bool:
    """Return whether `forecast` has enough known values for the advice at `now`."""
    complete_hour_count = sum(
        None not in (hour.temp_c, hour.humidity, hour.wind_ms, hour.rain_mm)
        for hour in forecast.list_hours(now, COVERAGE_HOUR_COUNT)
    )
    days = forecast.list_days(get_local_date(now), IRRIGATION_DAY_COUNT)
    return (
        not forecast.is_expired(now)
        and complete_hour_count >= MIN_COMPLETE_HOUR_COUNT
        and all(None not in (day.rain_mm, day.et0_mm) for day in days)
    )


def select_covered_cells(forecasts: dict[int, Forecast], now: datetime) -> set[int]:
    return {cell_id for cell_id, forecast in forecasts.items() if has_coverage(forecast, now)}


def list_cell_user_ids(database: Session, cell_ids: Collection[int]) -> Sequence[UUID]:
    return database.scalars(
        select(Field.user_id)
        .join(FieldWeatherCell)
        .where(FieldWeatherCell.cell_id.in_(cell_ids))
        .distinct()
    ).all()


def store_forecasts(database: Session, forecasts: dict[int, Forecast], now: datetime) -> None:
    """Store `forecasts` by cell id. One without coverage does not replace one that has it."""
    incomplete_ids = forecasts.keys() - select_covered_cells(forecasts, now)
    kept_ids = select_covered_cells(load_cell_forecasts(database, incomplete_ids), now)
    if incomplete_ids:
        structlog.get_logger().warning("forecasts_incomplete", cell_count=len(incomplete_ids))

    replaced_ids = sorted(forecasts.keys() - kept_ids)
    for cell_id in replaced_ids:
        database.execute(
            update(WeatherCell)
            .filter_by(id=cell_id)
            .values(
                forecast=FORECAST_ADAPTER.dump_python(forecasts[cell_id], mode="json"),
                refresh_due_at=now + REFRESH_INTERVAL,
                alerts_due_at=now,
            )
        )


def delete_unused_cells(database: Session) -> None:
    unused_cell_ids = (
        select(WeatherCell.id)
        .where(~exists().where(FieldWeatherCell.cell_id == WeatherCell.id))
        .with_for_update(skip_locked=True)
    )
    database.execute(delete(WeatherCell).where(WeatherCell.id.in_(unused_cell_ids)))
