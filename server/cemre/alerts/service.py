from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.alerts.models import Alert, AlertKind
from cemre.alerts.schemas import AlertRead
from cemre.core.clock import get_current_time
from cemre.core.events import EventTopic, publish_event
from cemre.core.language import Language, LocalizedText
from cemre.users.models import User

MAX_LISTED_ALERTS = 50


def list_enabled_kinds(user: User) -> list[AlertKind]:
    toggles = {
        AlertKind.STORM: user.notify_storm,
        AlertKind.FROST: user.notify_storm,
        AlertKind.DISEASE: user.notify_disease,
        AlertKind.SPRAY_WINDOW: user.notify_spray,
        AlertKind.LOAN_STATUS: user.notify_loan,
    }
    return [kind for kind, is_enabled in toggles.items() if is_enabled]


def create_alert(
    database: Session,
    *,
    user: User,
    kind: AlertKind,
    title: LocalizedText,
    body: LocalizedText,
    expires_at: datetime,
    field_id: UUID | None = None,
    notify_at: datetime | None = None,
) -> Alert | None:
    """Store an alert, or return None when the user has turned `kind` off.

    Each phone shows an alert id once: at `notify_at`, or on arrival if that is later but before
    `expires_at`. The text appears on the lock screen, so it must hold no amounts.
    """
    if kind not in list_enabled_kinds(user):
        return None
    alert = Alert(
        id=uuid4(),
        user_id=user.id,
        kind=kind,
        title=title,
        body=body,
        field_id=field_id,
        notify_at=notify_at or get_current_time(),
        expires_at=expires_at,
    )
    database.add(alert)
    publish_event(database, EventTopic.ALERTS, user_id=user.id)
    return alert


def withdraw_alert(database: Session, alert: Alert) -> None:
    """Delete `alert`. Phones cancel its notification if they have not shown it yet."""
    database.delete(alert)
    publish_event(database, EventTopic.ALERTS, user_id=alert.user_id)


def list_active_alerts(database: Session, *, user_id: UUID, language: Language) -> list[AlertRead]:
    now = get_current_time()
    enabled_kinds = list_enabled_kinds(database.get_one(User, user_id))
    alerts = database.scalars(
        select(Alert)
        .where(Alert.user_id == user_id, Alert.kind.in_(enabled_kinds), Alert.expires_at > now)
        .order_by(Alert.notify_at.desc())
        .limit(MAX_LISTED_ALERTS)
    )
    return [
        AlertRead(
            id=alert.id,
            kind=alert.kind,
            title=alert.title.get_text(language),
            body=alert.body.get_text(language),
            field_id=alert.field_id,
            notify_at=alert.notify_at,
            expires_at=alert.expires_at,
            delay_seconds=max(0, round((alert.notify_at - now).total_seconds())),
        )
        for alert in alerts
    ]
