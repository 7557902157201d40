from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.core.events import EventTopic, publish_event
from cemre.core.rows import lock_row, update_row
from cemre.core.schemas import RequestModel
from cemre.useful_info.models import OrderedContent

ItemT = TypeVar("ItemT", bound=OrderedContent)


def list_items(database: Session, model: type[ItemT]) -> Sequence[ItemT]:
    return database.scalars(select(model).order_by(model.order, model.id)).all()


def save_item(database: Session, item: ItemT, *, body: RequestModel) -> ItemT:
    update_row(item, body.model_dump(mode="json"))
    database.add(item)
    database.flush()
    publish_event(database, EventTopic.USEFUL_INFO)
    return item


def delete_item(database: Session, model: type[OrderedContent], *, item_id: UUID) -> None:
    database.delete(lock_row(database, model, item_id))
    publish_event(database, EventTopic.USEFUL_INFO)
