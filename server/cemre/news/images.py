"""The stored files and public URLs of a news item's image."""

from enum import StrEnum, auto
from io import BytesIO
from typing import BinaryIO
from uuid import uuid4

from sqlalchemy.orm import Session

from cemre.core.database import run_after_commit
from cemre.core.errors import NotFoundError
from cemre.core.events import EventTopic, publish_event
from cemre.core.images import reencode_image
from cemre.core.storage import FileStorage
from cemre.news.models import NewsItem

FULL_SIDE_PIXELS = 1280
THUMBNAIL_SIDE_PIXELS = 320


class NewsImageSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


def get_image_directory(item: NewsItem) -> str:
    return f"news/{item.image_id}"


def get_image_path(item: NewsItem, size: NewsImageSize) -> str:
    return f"{get_image_directory(item)}/{size}.jpg"


def get_image_url(item: NewsItem, size: NewsImageSize) -> str | None:
    return f"/news/{item.id}/images/{item.image_id}/{size}" if item.image_id else None


def read_image(storage: FileStorage, item: NewsItem, size: NewsImageSize) -> bytes:
    try:
        return storage.read_file(get_image_path(item, size))
    except FileNotFoundError as error:
        raise NotFoundError(f"image_id={item.image_id} was deleted during the request") from error


def replace_image(
    database: Session, storage: FileStorage, item: NewsItem, *, source: BinaryIO
) -> None:
    full_image = reencode_image(source, max_side_pixels=FULL_SIDE_PIXELS)
    thumbnail = reencode_image(BytesIO(full_image), max_side_pixels=THUMBNAIL_SIDE_PIXELS)
    delete_image(database, storage, item)
    item.image_id = uuid4()
    storage.write_file(get_image_path(item, NewsImageSize.FULL), full_image)
    storage.write_file(get_image_path(item, NewsImageSize.THUMBNAIL), thumbnail)
    publish_event(database, EventTopic.NEWS)


def delete_image(database: Session, storage: FileStorage, item: NewsItem) -> None:
    if item.image_id is None:
        return
    directory = get_image_directory(item)
    run_after_commit(database, lambda: storage.delete_path(directory))
    item.image_id = None
    publish_event(database, EventTopic.NEWS)
