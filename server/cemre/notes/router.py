from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.images import IMAGE_MEDIA_TYPE
from cemre.core.routing import ApiRoute
from cemre.notes import photos, service
from cemre.notes.models import Note
from cemre.notes.schemas import NoteRead, NoteWrite
from cemre.sync.models import RecordVersion
from cemre.sync.record_schemas import DeletionTimestamp, Tombstone

router = APIRouter(prefix="/notes", tags=["notes"], route_class=ApiRoute)


@router.put("/{note_id}", response_model=NoteRead | Tombstone)
def save_note(
    note_id: UUID, body: NoteWrite, user: SignedInUser, database: Database, runtime: ApiRuntime
) -> Note | RecordVersion:
    return service.save_note(database, runtime, user_id=user.id, note_id=note_id, body=body)


@router.delete("/{note_id}", response_model=NoteRead | Tombstone)
def delete_note(
    note_id: UUID,
    updated_at: DeletionTimestamp,
    user: SignedInUser,
    database: Database,
    runtime: ApiRuntime,
) -> Note | RecordVersion:
    return service.delete_note(
        database, runtime, user_id=user.id, note_id=note_id, updated_at=updated_at
    )


@router.get("/{note_id}/missing-photos")
def list_missing_note_photos(note_id: UUID, user: SignedInUser, database: Database) -> list[UUID]:
    """Return the ids in the note's `photos` whose file has not been uploaded."""
    return photos.list_missing_photo_ids(database, user_id=user.id, note_id=note_id)


@router.put("/{note_id}/photos/{photo_id}", status_code=204)
def upload_note_photo(
    note_id: UUID,
    photo_id: UUID,
    file: UploadFile,
    user: SignedInUser,
    database: Database,
    runtime: ApiRuntime,
) -> None:
    """Store the file of an id in the note's `photos`. A repeated upload changes nothing."""
    photos.save_photo(
        database, runtime, user_id=user.id, note_id=note_id, photo_id=photo_id, source=file.file
    )


@router.get(
    "/{note_id}/photos/{photo_id}",
    response_class=Response,
    responses={200: {"content": {IMAGE_MEDIA_TYPE: {}}}},
)
def get_note_photo(
    note_id: UUID, photo_id: UUID, user: SignedInUser, database: Database, runtime: ApiRuntime
) -> Response:
    content = photos.read_photo(
        database, runtime, user_id=user.id, note_id=note_id, photo_id=photo_id
    )
    return Response(content, media_type=IMAGE_MEDIA_TYPE)
