from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, composite, mapped_column

from cemre.core.language import LocalizedText
from cemre.core.models import Base, OwnerId, PrimaryKey, Timestamp


class AlertKind(StrEnum):
    STORM = auto()
    FROST = auto()
    DISEASE = auto()
    SPRAY_WINDOW = auto()
    LOAN_STATUS = auto()


class Alert(Base):
    __tablename__ = "alerts"

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]
    kind: Mapped[AlertKind]
    title: Mapped[LocalizedText] = composite(mapped_column("title_tr"), mapped_column("title_en"))
    body: Mapped[LocalizedText] = composite(mapped_column("body_tr"), mapped_column("body_en"))
    # The field that a tap on the notification opens.
    field_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), index=True
    )
    notify_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[Timestamp]


class FieldAlertState(Base):
    """The last storm, frost or disease alert that covered a field."""

    __tablename__ = "field_alert_states"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[AlertKind] = mapped_column(primary_key=True)
    alerted_at: Mapped[datetime]
    hazard_starts_at: Mapped[datetime]
    # The severity that was announced, or 0 once the hazard has left the forecast.
    severity: Mapped[int]
