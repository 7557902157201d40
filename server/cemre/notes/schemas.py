from uuid import UUID

from pydantic import Field

from cemre.core.schemas import Coordinate
from cemre.notes.models import NoteTag
from cemre.sync.record_schemas import RecordRead, RecordWrite


class NoteWrite(RecordWrite, Coordinate):
    field_id: UUID
    text: str = Field(max_length=1000)
    photos: list[UUID] = Field(default=[], max_length=4)
    tag: NoteTag


class NoteRead(RecordRead, Coordinate):
    field_id: UUID
    text: str
    photos: list[UUID]
    tag: NoteTag
