"""The files of a note's photos. A file is accepted only for an id that its note already lists."""

from collections.abc import Sequence
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session

from cemre.core.errors import NotFoundError
from cemre.core.images import reencode_image
from cemre.notes.errors import PhotoNotFoundError, PhotoQuotaError
from cemre.notes.models import Note, NotePhoto
from cemre.notes.tasks import delete_detached_photos
from cemre.runtime import Runtime
from cemre.users.locking import lock_user

MAX_PHOTO_SIDE_PIXELS = 1600
MAX_PHOTO_BYTES_PER_USER = 1024**3


def get_listed_photo_ids(database: Session, *, user_id: UUID, note_id: UUID) -> list[UUID]:
    photo_ids = database.scalar(select(Note.photos).filter_by(id=note_id, user_id=user_id))
    if photo_ids is None:
        raise NotFoundError(f"note_id={note_id} not found")
    return photo_ids


def list_uploaded_photo_ids(database: Session, *, note_id: UUID) -> Sequence[UUID]:
    return database.scalars(select(NotePhoto.photo_id).filter_by(note_id=note_id)).all()


def list_missing_photo_ids(database: Session, *, user_id: UUID, note_id: UUID) -> list[UUID]:
    listed_ids = get_listed_photo_ids(database, user_id=user_id, note_id=note_id)
    uploaded_ids = list_uploaded_photo_ids(database, note_id=note_id)
    return [photo_id for photo_id in listed_ids if photo_id not in uploaded_ids]


def enforce_photo_quota(database: Session, *, user_id: UUID, added_byte_count: int) -> None:
    stored_byte_count = database.scalar(
        select(func.sum(NotePhoto.byte_count)).filter_by(user_id=user_id)
    )
    if (stored_byte_count or 0) + added_byte_count > MAX_PHOTO_BYTES_PER_USER:
        raise PhotoQuotaError(f"user_id={user_id} has stored_byte_count={stored_byte_count}")


def save_photo(
    database: Session,
    runtime: Runtime,
    *,
    user_id: UUID,
    note_id: UUID,
    photo_id: UUID,
    source: BinaryIO,
) -> None:
    # The lock serializes the quota check and concurrent writes to the note.
    lock_user(database, user_id=user_id)
    if photo_id not in get_listed_photo_ids(database, user_id=user_id, note_id=note_id):
        raise PhotoNotFoundError(f"note_id={note_id} does not list photo_id={photo_id}")
    if photo_id in list_uploaded_photo_ids(database, note_id=note_id):
        return
    content = reencode_image(source, max_side_pixels=MAX_PHOTO_SIDE_PIXELS)
    enforce_photo_quota(database, user_id=user_id, added_byte_count=len(content))
    photo = NotePhoto(user_id=user_id, note_id=note_id, photo_id=photo_id, byte_count=len(content))
    database.add(photo)
    database.flush()
    runtime.storage.write_file(photo.storage_path, content)


def read_photo(
    database: Session, runtime: Runtime, *, user_id: UUID, note_id: UUID, photo_id: UUID
) -> bytes:
    photo = database.scalar(
        select(NotePhoto).filter_by(user_id=user_id, note_id=note_id, photo_id=photo_id)
    )
    if photo is None:
        raise PhotoNotFoundError(f"note_id={note_id} has no file for photo_id={photo_id}")
    try:
        return runtime.storage.read_file(photo.storage_path)
    except FileNotFoundError as error:
        raise PhotoNotFoundError(f"photo_id={photo_id} was deleted during the request") from error


def detach_photos(database: Session, runtime: Runtime, *conditions: ColumnElement[bool]) -> None:
    """Stop serving the photos that match `conditions`, and delete their files after commit."""
    detached_ids = database.scalars(
        update(NotePhoto).where(*conditions).values(note_id=None).returning(NotePhoto.id)
    ).all()
    if detached_ids:
        runtime.task_queue.enqueue_task(database, delete_detached_photos)
