from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from cemre.fields.models import Field
from cemre.fields.ownership import get_owned_field
from cemre.notes.models import Note, NotePhoto
from cemre.notes.photos import detach_photos
from cemre.notes.schemas import NoteWrite
from cemre.runtime import Runtime
from cemre.sync.models import RecordVersion
from cemre.sync.writes import RecordWriter, append_tombstones


def save_note(
    database: Session, runtime: Runtime, *, user_id: UUID, note_id: UUID, body: NoteWrite
) -> Note | RecordVersion:
    writer = RecordWriter(database, Note, user_id=user_id, record_id=note_id)
    if winner := writer.find_winner(body.updated_at):
        return winner
    get_owned_field(database, user_id=user_id, field_id=body.field_id)
    is_unlisted = NotePhoto.photo_id.not_in(body.photos)
    detach_photos(database, runtime, NotePhoto.note_id == note_id, is_unlisted)
    return writer.save_record(body)


def delete_note(
    database: Session, runtime: Runtime, *, user_id: UUID, note_id: UUID, updated_at: datetime
) -> Note | RecordVersion:
    writer = RecordWriter(database, Note, user_id=user_id, record_id=note_id)
    if winner := writer.find_winner(updated_at):
        return winner
    detach_photos(database, runtime, NotePhoto.note_id == note_id)
    return writer.delete_record(updated_at)


def delete_field_notes(
    database: Session, runtime: Runtime, *, field: Field, updated_at: datetime
) -> None:
    """Delete the notes of `field`. The caller holds its owner's lock."""
    note_ids = select(Note.id).filter_by(field_id=field.id)
    detach_photos(database, runtime, NotePhoto.note_id.in_(note_ids))
    append_tombstones(database, note_ids, user_id=field.user_id, updated_at=updated_at)
    database.execute(delete(Note).filter_by(field_id=field.id))
