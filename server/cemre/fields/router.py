from uuid import UUID

from fastapi import APIRouter

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.routing import ApiRoute
from cemre.core.rows import RowValues
from cemre.fields import service
from cemre.fields.models import Field
from cemre.fields.schemas import FieldCreate, FieldRead, FieldWrite
from cemre.sync.models import RecordVersion
from cemre.sync.record_schemas import DeletionTimestamp, Tombstone

router = APIRouter(prefix="/fields", tags=["fields"], route_class=ApiRoute)


@router.get("", response_model=list[FieldRead])
def list_fields(user: SignedInUser, database: Database) -> list[RowValues]:
    return service.list_field_values(database, user_id=user.id)


@router.post("", status_code=201, response_model=FieldRead | Tombstone)
def create_field(
    body: FieldCreate, user: SignedInUser, database: Database, runtime: ApiRuntime
) -> Field | RecordVersion:
    """Like PUT, with `id` and `updatedAt` generated when they are omitted."""
    return service.save_field(database, runtime, user_id=user.id, field_id=body.id, body=body)


@router.put("/{field_id}", response_model=FieldRead | Tombstone)
def save_field(
    field_id: UUID, body: FieldWrite, user: SignedInUser, database: Database, runtime: ApiRuntime
) -> Field | RecordVersion:
    """Create or replace the field, and return the version that wins on `updatedAt`."""
    return service.save_field(database, runtime, user_id=user.id, field_id=field_id, body=body)


@router.delete("/{field_id}", response_model=FieldRead | Tombstone)
def delete_field(
    field_id: UUID,
    updated_at: DeletionTimestamp,
    user: SignedInUser,
    database: Database,
    runtime: ApiRuntime,
) -> Field | RecordVersion:
    """Delete the field with its notes and observations, unless a later write exists."""
    return service.delete_field(
        database, runtime, user_id=user.id, field_id=field_id, updated_at=updated_at
    )
