from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cemre.alerts.models import AlertKind
from cemre.core.models import Base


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
