from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from sqlalchemy.orm import Session

from cemre.core.clock import get_current_time
from cemre.fields.models import Field
from cemre.notes.models import NoteTag
from cemre.notes.photos import save_photo
from cemre.notes.schemas import NoteWrite
from cemre.notes.service import save_note
from cemre.runtime import Runtime
from cemre.users.models import User
from dev.seed.note_photos import Color, draw_leaf_photo


@dataclass(frozen=True)
class SampleNote:
    field_index: int
    # The pin lies halfway between the field's centroid and this corner.
    corner_index: int
    age: timedelta
    tag: NoteTag
    text: str
    photo_count: int = 0
    leaf_color: Color = (92, 148, 58)
    spot_color: Color | None = None


SAMPLE_NOTES = [
    SampleNote(
        field_index=0,
        corner_index=3,
        age=timedelta(hours=20),
        tag=NoteTag.DISEASE,
        text="Alt yapraklarda sarı pas çizgileri başladı. Üç gün sonra yeniden bakılacak.",
        photo_count=3,
        spot_color=(226, 164, 44),
    ),
    SampleNote(
        field_index=0,
        corner_index=0,
        age=timedelta(days=4, minutes=95),
        tag=NoteTag.PEST,
        text="Yol kenarında süne saydım: metrekarede 3 nimf.",
    ),
    SampleNote(
        field_index=0,
        corner_index=5,
        age=timedelta(days=12, minutes=210),
        tag=NoteTag.WEED,
        text="Kuyunun çevresinde yabani yulaf öbekleri var. Tohum bağlamadan temizlenmeli.",
    ),
    SampleNote(
        field_index=3,
        corner_index=1,
        age=timedelta(days=2, minutes=40),
        tag=NoteTag.NUTRIENT,
        text="Yaşlı yapraklar uçtan sararıyor. Sonraki sulamada üre verilecek.",
        photo_count=1,
        leaf_color=(168, 176, 66),
    ),
]


def seed_note(
    database: Session, runtime: Runtime, user: User, field: Field, sample: SampleNote
) -> None:
    corner = field.polygon[sample.corner_index]
    note_id = uuid4()
    body = NoteWrite(
        field_id=field.id,
        text=sample.text,
        tag=sample.tag,
        photos=[uuid4() for _ in range(sample.photo_count)],
        lat=(field.centroid_lat + corner["lat"]) / 2,
        lng=(field.centroid_lng + corner["lng"]) / 2,
        updated_at=get_current_time() - sample.age,
    )
    save_note(database, runtime, user_id=user.id, note_id=note_id, body=body)
    for index, photo_id in enumerate(body.photos):
        source = BytesIO(draw_leaf_photo(index, sample.leaf_color, sample.spot_color))
        save_photo(
            database, runtime, user_id=user.id, note_id=note_id, photo_id=photo_id, source=source
        )


def seed_notes(database: Session, runtime: Runtime, user: User, fields: list[Field]) -> None:
    for sample in SAMPLE_NOTES:
        seed_note(database, runtime, user, fields[sample.field_index], sample)
