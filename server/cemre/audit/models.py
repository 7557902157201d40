from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from cemre.core.models import Base, PrimaryKey, Timestamp


class AuditEvent(Base):
    """Append-only: a database trigger refuses UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "operator_key_id", "created_at", "id"),
        Index(None, "action", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    action: Mapped[str]
    user_id: Mapped[UUID | None]
    operator_key_id: Mapped[UUID | None]
    # The id or path of the affected record.
    subject: Mapped[str | None]
    created_at: Mapped[Timestamp]
