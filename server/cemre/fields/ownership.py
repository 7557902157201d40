from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from cemre.core.rows import select_owned
from cemre.fields.errors import FieldNotFoundError
from cemre.fields.models import Field

FIELD_QUERY = select_owned(Field).filter_by(id=bindparam("field_id"))


def get_owned_field(database: Session, *, user_id: UUID, field_id: UUID) -> Field:
    field = database.scalar(FIELD_QUERY, {"user_id": user_id, "field_id": field_id})
    if field is None:
        raise FieldNotFoundError(f"field_id={field_id} not found")
    return field
