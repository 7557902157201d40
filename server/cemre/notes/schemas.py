from uuid import UUID

from pydantic import Field, field_validator

from cemre.core.schemas import Coordinate
from cemre.notes.models import NoteTag
from cemre.sync.record_schemas import RecordRead, RecordWrite


class NoteWrite(RecordWrite, Coordinate):
    field_id: UUID
    text: str = Field(max_length=1000)
    photos: list[UUID] = Field(default=[], max_length=4)
    tag: NoteTag

    @field_validator("photos")
    @classmethod
    def reject_duplicate_photos(cls, photos: list[UUID]) -> list[UUID]:
        if len(set(photos)) < len(photos):
            raise ValueError("photos contains a duplicate id")
        return photos


class NoteRead(RecordRead, Coordinate):
    field_id: UUID
    text: str
    photos: list[UUID]
    tag: NoteTag
