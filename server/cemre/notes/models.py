from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from cemre.sync.models import RecordKind, SyncedRecord


class NoteTag(StrEnum):
    PEST = auto()
    DISEASE = auto()
    WEED = auto()
    NUTRIENT = auto()
    OTHER = auto()


class Note(SyncedRecord):
    record_kind = RecordKind.NOTE
    __tablename__ = "notes"

    field_id: Mapped[UUID] = mapped_column(ForeignKey("fields.id"), index=True)
    text: Mapped[str]
    photos: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    lat: Mapped[float]
    lng: Mapped[float]
    tag: Mapped[NoteTag]
