"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from cemre.core.errors import InvalidRequestError
from cemre.core.schemas import ResponseModel

PAGE_SIZE = 20
CURSOR_ADAPTER: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])

ItemT = TypeVar("ItemT")


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage(Generic[ItemT]):
    """Rows that a route returns under `response_model=Page[...]`."""

    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError("cursor is malformed") from error


def fetch_page(
    database: Session,
    statement: Select[ItemT],
    *,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    cursor: str | None,
) -> RowPage[ItemT]:
    if cursor is not None:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(PAGE_SIZE + 1)
    rows = list(database.scalars(statement))
    if len(rows) <= PAGE_SIZE:
        return RowPage(rows, None)
    last_row = rows[PAGE_SIZE - 1]
    sort_key = (getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return RowPage(rows[:PAGE_SIZE], urlsafe_b64encode(CURSOR_ADAPTER.dump_json(sort_key)).decode())
