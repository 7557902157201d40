"""Last write wins, for every kind of synced record."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from cemre.core.clock import MAX_CLOCK_SKEW, get_current_time
from cemre.core.errors import NotFoundError
from cemre.core.events import EventTopic, publish_event
from cemre.core.rows import update_row
from cemre.sync.errors import FutureTimestampError
from cemre.sync.models import RecordVersion, SyncedRecord
from cemre.sync.record_schemas import RecordWrite
from cemre.users.locking import lock_user

RecordT = TypeVar("RecordT", bound=SyncedRecord)


def get_next_revision(database: Session, *, user_id: UUID) -> int:
    """Return a revision above the user's last one, and at least the clock in microseconds.

    The clock keeps new revisions ahead of every phone's cursor after an older backup is restored.
    """
    last_revision = database.scalar(
        select(func.max(RecordVersion.revision)).filter_by(user_id=user_id)
    )
    return max((last_revision or 0) + 1, int(get_current_time().timestamp() * 1_000_000))


def republish_records(
    database: Session, record_ids: Select[UUID], *, user_id: UUID
) -> Sequence[RecordVersion]:
    """Move stored records to the end of their owner's change feed, and return their versions.

    The caller holds the user's lock until commit, so revisions become visible in order.
    """
    versions = database.scalars(select(RecordVersion).where(RecordVersion.id.in_(record_ids))).all()
    for revision, version in enumerate(versions, get_next_revision(database, user_id=user_id)):
        version.revision = revision
    return versions


def append_tombstones(
    database: Session, record_ids: Select[UUID], *, user_id: UUID, updated_at: datetime
) -> None:
    """Record the deletion of a deleted parent's children, even those edited after `updated_at`."""
    for version in republish_records(database, record_ids, user_id=user_id):
        version.updated_at = max(updated_at, version.updated_at + timedelta(milliseconds=1))
        version.is_deleted = True


class RecordWriter(Generic[RecordT]):
    """One write to one record, under its owner's lock. `record` is None if it does not exist."""

    def __init__(
        self, database: Session, model: type[RecordT], *, user_id: UUID, record_id: UUID
    ) -> None:
        lock_user(database, user_id=user_id)
        version = database.get(RecordVersion, record_id)
        if version and (version.user_id, version.kind) != (user_id, model.record_kind):
            raise NotFoundError(f"record_id={record_id} has another owner or kind")
        self._database = database
        self._model = model
        self._version = version
        self._user_id = user_id
        self._record_id = record_id
        self.record = database.get(model, record_id)

    def find_winner(self, updated_at: datetime) -> RecordT | RecordVersion | None:
        """Return the stored record or tombstone if it defeats a write at `updated_at`."""
        if updated_at > get_current_time() + MAX_CLOCK_SKEW:
            raise FutureTimestampError(f"updated_at={updated_at} exceeds MAX_CLOCK_SKEW")
        if self._version is None or self._version.updated_at < updated_at:
            return None
        return self.record or self._version

    def save_record(self, body: RecordWrite, **derived_values: object) -> RecordT:
        record = self.record or self._model(
            id=self._record_id,
            user_id=self._user_id,
            created_at=min(body.created_at or body.updated_at, body.updated_at),
        )
        update_row(record, body.model_dump(exclude={"created_at"}) | derived_values)
        self._database.add(record)
        self._append_change(body.updated_at, is_deleted=False)
        return record

    def delete_record(self, updated_at: datetime) -> RecordVersion:
        if self.record is not None:
            self._database.delete(self.record)
        return self._append_change(updated_at, is_deleted=True)

    def _append_change(self, updated_at: datetime, *, is_deleted: bool) -> RecordVersion:
        publish_event(self._database, EventTopic.SYNC, user_id=self._user_id)
        revision = get_next_revision(self._database, user_id=self._user_id)
        version = self._version or RecordVersion(
            id=self._record_id, user_id=self._user_id, kind=self._model.record_kind
        )
        version.revision = revision
        version.updated_at = updated_at
        version.is_deleted = is_deleted
        self._database.add(version)
        return version
