from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from cemre.budget.service import detach_field_entries
from cemre.core.events import EventTopic, publish_event
from cemre.core.rows import RowValues, fetch_row_values, select_owned
from cemre.fields.boundary import compute_area_ha, validate_boundary
from cemre.fields.errors import FieldLimitError
from cemre.fields.models import Field
from cemre.fields.schemas import FieldWrite
from cemre.imagery.field_hooks import delete_field_imagery, schedule_field_imagery
from cemre.notes.service import delete_field_notes
from cemre.runtime import Runtime
from cemre.sync.models import RecordVersion
from cemre.sync.writes import RecordWriter
from cemre.weather.field_hooks import schedule_field_weather

MAX_FIELDS_PER_USER = 50
FIELDS_QUERY = select_owned(Field).order_by(Field.created_at, Field.id)


def list_fields(database: Session, *, user_id: UUID) -> Sequence[Field]:
    return database.scalars(FIELDS_QUERY, {"user_id": user_id}).all()


def list_field_values(database: Session, *, user_id: UUID) -> list[RowValues]:
    return fetch_row_values(database, FIELDS_QUERY, user_id=user_id)


def count_fields(database: Session, *, user_id: UUID) -> int:
    return database.scalars(select(func.count()).where(Field.user_id == user_id)).one()


def save_field(
    database: Session, runtime: Runtime, *, user_id: UUID, field_id: UUID, body: FieldWrite
) -> Field | RecordVersion:
    writer = RecordWriter(database, Field, user_id=user_id, record_id=field_id)
    if winner := writer.find_winner(body.updated_at):
        return winner
    polygon = validate_boundary(body.polygon)
    if writer.record is None and count_fields(database, user_id=user_id) >= MAX_FIELDS_PER_USER:
        raise FieldLimitError(f"user_id={user_id} has {MAX_FIELDS_PER_USER} fields")
    previous_polygon = writer.record.polygon if writer.record else None
    field = writer.save_record(
        body,
        area_ha=compute_area_ha(polygon),
        centroid_lat=polygon.centroid.y,
        centroid_lng=polygon.centroid.x,
    )
    if field.polygon != previous_polygon:
        database.flush()
        schedule_field_weather(database, runtime, field)
        schedule_field_imagery(database, runtime, field)
    return field


def delete_field(
    database: Session, runtime: Runtime, *, user_id: UUID, field_id: UUID, updated_at: datetime
) -> Field | RecordVersion:
    writer = RecordWriter(database, Field, user_id=user_id, record_id=field_id)
    if winner := writer.find_winner(updated_at):
        return winner
    if writer.record is not None:
        delete_field_notes(database, runtime, field=writer.record, updated_at=updated_at)
        detach_field_entries(database, field=writer.record)
        delete_field_imagery(database, runtime, writer.record)
        # The foreign key clears users.default_field_id.
        publish_event(database, EventTopic.PROFILE, user_id=user_id)
    return writer.delete_record(updated_at)
