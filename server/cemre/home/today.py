"""The items of the Today card."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.advisory.outlook import FieldOutlook
from cemre.banking.models import Liability
from cemre.core.clock import ISTANBUL, get_current_date
from cemre.fields.models import Field
from cemre.home.schemas import TodayItem, TodayItemKind
from cemre.imagery.queries import list_new_problem_zones

INSTALMENT_NOTICE = timedelta(days=5)
# The lifetime of an item that has no end of its own.
ITEM_LIFETIME = timedelta(days=1)


def build_field_item(
    kind: TodayItemKind, field: Field, starts_at: datetime, ends_at: datetime
) -> TodayItem:
    return TodayItem(
        kind=kind, subject=field.name, field_id=field.id, starts_at=starts_at, ends_at=ends_at
    )


def list_weather_items(outlooks: Iterable[FieldOutlook], now: datetime) -> Iterator[TodayItem]:
    for outlook in outlooks:
        field = outlook.field
        if storm := outlook.storm:
            yield build_field_item(TodayItemKind.STORM, field, storm.starts_at, storm.ends_at)
        if frost := outlook.frost:
            yield build_field_item(TodayItemKind.FROST, field, frost.starts_at, frost.ends_at)
        if outlook.high_risk_diseases:
            yield build_field_item(TodayItemKind.DISEASE, field, now, now + ITEM_LIFETIME)
        if window := next(iter(outlook.spraying_windows), None):
            yield build_field_item(
                TodayItemKind.SPRAY_WINDOW, field, window.starts_at, window.ends_at
            )


def list_zone_items(database: Session, fields: Sequence[Field], now: datetime) -> list[TodayItem]:
    zones_by_field_id = list_new_problem_zones(database, fields)
    return [
        build_field_item(TodayItemKind.PROBLEM_ZONE, field, now, now + ITEM_LIFETIME)
        for field in fields
        if field.id in zones_by_field_id
    ]


def list_instalment_items(database: Session, user_id: UUID, now: datetime) -> list[TodayItem]:
    liabilities = database.scalars(
        select(Liability).where(
            Liability.user_id == user_id,
            Liability.outstanding > 0,
            Liability.next_due_date <= get_current_date() + INSTALMENT_NOTICE,
        )
    )
    return [
        TodayItem(
            kind=TodayItemKind.INSTALMENT,
            subject=liability.product,
            starts_at=datetime.combine(liability.next_due_date, time.min, ISTANBUL),
            ends_at=now + INSTALMENT_NOTICE,
        )
        for liability in liabilities
    ]


def group_items(items: Sequence[TodayItem]) -> list[TodayItem]:
    """Keep the earliest item of each kind, in order of urgency."""
    grouped_items = []
    for kind in TodayItemKind:
        if items_of_kind := [item for item in items if item.kind is kind]:
            earliest_item = min(items_of_kind, key=lambda item: item.starts_at)
            grouped_items.append(
                earliest_item.model_copy(update={"subject_count": len(items_of_kind)})
            )
    return grouped_items
