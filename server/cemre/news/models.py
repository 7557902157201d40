from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, false
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base, PrimaryKey, Timestamp


class NewsKind(StrEnum):
    NEWS = auto()
    ANNOUNCEMENT = auto()


class NewsItem(Base):
    __tablename__ = "news_items"
    __table_args__ = (Index(None, "published_at", "id"), Index(None, "kind", "published_at", "id"))

    id: Mapped[PrimaryKey]
    kind: Mapped[NewsKind]
    title: Mapped[str]
    body: Mapped[str]
    title_en: Mapped[str | None]
    body_en: Mapped[str | None]
    # New for each upload, so a replaced image has a new URL.
    image_id: Mapped[UUID | None]
    published_at: Mapped[Timestamp]
    # True from a save with a future `published_at` until open apps are told that it has passed.
    is_scheduled: Mapped[bool] = mapped_column(server_default=false())
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
