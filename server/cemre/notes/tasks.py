from datetime import timedelta

from sqlalchemy import delete, select

from cemre.core.database import open_transaction
from cemre.core.tasks import TaskDefinition
from cemre.notes.models import NotePhoto
from cemre.runtime import Runtime

DELETION_BATCH_SIZE = 200


def fetch_detached_photos(runtime: Runtime) -> list[NotePhoto]:
    statement = select(NotePhoto).filter_by(note_id=None).limit(DELETION_BATCH_SIZE)
    with open_transaction(runtime.engine) as database:
        return list(database.scalars(statement))


def delete_detached_photos(runtime: Runtime) -> None:
    """Delete each file before its row, so that the next run repeats a failed deletion."""
    while photos := fetch_detached_photos(runtime):
        for photo in photos:
            runtime.storage.delete_path(photo.storage_path)
        with open_transaction(runtime.engine) as database:
            row_ids = [photo.id for photo in photos]
            database.execute(delete(NotePhoto).where(NotePhoto.id.in_(row_ids)))


TASKS = [TaskDefinition(delete_detached_photos, interval=timedelta(minutes=15))]
