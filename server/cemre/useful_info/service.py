from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.core.errors import NotFoundError
from cemre.core.events import EventTopic, publish_event
from cemre.core.schemas import RequestModel
from cemre.useful_info.models import OrderedContent

ItemT = TypeVar("ItemT", bound=OrderedContent)


def list_items(database: Session, model: type[ItemT]) -> Sequence[ItemT]:
    return database.scalars(select(model).order_by(model.order, model.id)).all()


def lock_item(database: Session, model: type[ItemT], *, item_id: UUID) -> ItemT:
    item = database.get(model, item_id, with_for_update=True)
    if item is None:
        raise NotFoundError(f"{model.__name__} item_id={item_id} not found")
    return item


def save_item(database: Session, item: ItemT, *, body: RequestModel) -> ItemT:
    for name, value in body.model_dump(mode="json").items():
        setattr(item, name, value)
    database.add(item)
    database.flush()
    publish_event(database, EventTopic.USEFUL_INFO)
    return item


def delete_item(database: Session, model: type[OrderedContent], *, item_id: UUID) -> None:
    database.delete(lock_item(database, model, item_id=item_id))
    publish_event(database, EventTopic.USEFUL_INFO)
