from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from cemre.core.models import Base, OwnerId, PrimaryKey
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


class NotePhoto(Base):
    """An uploaded file. `photo_id` is the phone's id for it in `Note.photos`."""

    __tablename__ = "note_photos"
    __table_args__ = (UniqueConstraint("note_id", "photo_id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    # Null once the photo has left its note. A task then deletes the file and this row.
    note_id: Mapped[UUID | None] = mapped_column(ForeignKey("notes.id"))
    photo_id: Mapped[UUID]
    byte_count: Mapped[int]

    @property
    def storage_path(self) -> str:
        return f"note-photos/{self.user_id}/{self.id}.jpg"
