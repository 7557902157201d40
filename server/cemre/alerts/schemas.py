from datetime import datetime
from uuid import UUID

from cemre.alerts.models import AlertKind
from cemre.core.schemas import ResponseModel


class AlertRead(ResponseModel):
    id: UUID
    kind: AlertKind
    title: str
    body: str
    field_id: UUID | None
    notify_at: datetime
    expires_at: datetime
    # Relative, so that a phone with a wrong clock still notifies on time.
    delay_seconds: int


class DeviceTokenRead(ResponseModel):
    token: str
