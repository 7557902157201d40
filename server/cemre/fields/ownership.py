from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.fields.errors import FieldNotFoundError
from cemre.fields.models import Field


def get_owned_field(database: Session, *, user_id: UUID, field_id: UUID) -> Field:
    field = database.scalar(select(Field).filter_by(id=field_id, user_id=user_id))
    if field is None:
        raise FieldNotFoundError(f"field_id={field_id} not found")
    return field
