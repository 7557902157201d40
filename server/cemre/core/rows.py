from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import Session

from cemre.core.errors import NotFoundError
from cemre.core.models import Base

RowT = TypeVar("RowT", bound=Base)
RowValues = dict[str, object]


def select_owned(model: type[RowT]) -> Select[RowT]:
    """Select the rows of the farmer in the bind parameter `user_id`.

    A frequent read keeps its statement in a constant: building one costs a tenth of a request.
    """
    return select(model).filter_by(user_id=bindparam("user_id"))


def fetch_row_values(
    database: Session, statement: Select[RowT], **parameters: object
) -> list[RowValues]:
    """Return the columns of each row by name, at about half the cost of its ORM object.

    For a list whose response reads no property or relationship. Pending changes are not flushed.
    """
    result = database.connection().execute(statement, parameters)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def lock_row(database: Session, model: type[RowT], row_id: UUID) -> RowT:
    """Lock a row until commit. It checks no owner, so only operator routes use it."""
    row = database.get(model, row_id, with_for_update=True)
    if row is None:
        raise NotFoundError(f"{model.__name__} row_id={row_id} not found")
    return row


def lock_table(database: Session, model: type[Base]) -> None:
    """Serialize until commit with other callers. Unlike LOCK TABLE, it does not block VACUUM."""
    database.execute(select(func.pg_advisory_xact_lock(func.hashtext(model.__tablename__))))


def update_row(row: Base, values: Mapping[str, object]) -> bool:
    """Assign `values` to the attributes of `row` and return whether any of them changed."""
    changes = {name: value for name, value in values.items() if getattr(row, name) != value}
    for name, value in changes.items():
        setattr(row, name, value)
    return bool(changes)
