from uuid import UUID

from fastapi import APIRouter

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import ApiRuntime, Database
from cemre.notes import service
from cemre.notes.models import Note
from cemre.notes.schemas import NoteRead, NoteWrite
from cemre.sync.models import RecordVersion
from cemre.sync.record_schemas import DeletionTimestamp, Tombstone

router = APIRouter(prefix="/notes", tags=["notes"])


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
