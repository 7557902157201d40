from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.fields.models import Field
from cemre.fields.ownership import get_owned_field
from cemre.notes.models import Note
from cemre.notes.schemas import NoteWrite
from cemre.runtime import Runtime
from cemre.sync.models import RecordVersion
from cemre.sync.writes import RecordWriter


def save_note(
    database: Session, runtime: Runtime, *, user_id: UUID, note_id: UUID, body: NoteWrite
) -> Note | RecordVersion:
    writer = RecordWriter(database, Note, user_id=user_id, record_id=note_id)
    if winner := writer.find_winner(body.updated_at):
        return winner
    get_owned_field(database, user_id=user_id, field_id=body.field_id)
    return writer.save_record(body)


def delete_note(
    database: Session, runtime: Runtime, *, user_id: UUID, note_id: UUID, updated_at: datetime
) -> Note | RecordVersion:
    writer = RecordWriter(database, Note, user_id=user_id, record_id=note_id)
    return writer.find_winner(updated_at) or writer.delete_record(updated_at)


def delete_field_notes(
    database: Session, runtime: Runtime, *, field: Field, updated_at: datetime
) -> None:
    for note in database.scalars(select(Note).filter_by(field_id=field.id)).all():
        writer = RecordWriter(database, Note, user_id=note.user_id, record_id=note.id)
        writer.delete_record(max(updated_at, note.updated_at + timedelta(milliseconds=1)))
