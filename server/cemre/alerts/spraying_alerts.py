"""Keeps one scheduled alert for a farmer's next spraying window, and shows at most one a day."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.advisory.outlook import FieldOutlook
from cemre.agronomy.forecast import DAY, get_local_date
from cemre.agronomy.spraying import SprayingWindow
from cemre.alerts import weather_texts
from cemre.alerts.models import Alert, AlertKind
from cemre.alerts.service import create_alert, withdraw_alert
from cemre.users.models import User

# Time to fill the tank and drive out.
LEAD_TIME = timedelta(minutes=30)


def find_next_window(
    outlooks: Sequence[FieldOutlook], now: datetime, announced_dates: set[date]
) -> SprayingWindow | None:
    """Skip windows that start after their forecast expires: the next refresh might fail."""
    windows = [
        window
        for outlook in outlooks
        for window in outlook.spraying_windows
        if now < window.starts_at < outlook.forecast.expires_at
        and get_local_date(window.starts_at) not in announced_dates
    ]
    return min(windows, key=lambda window: window.starts_at, default=None)


def get_announced_window(alert: Alert) -> SprayingWindow:
    return SprayingWindow(alert.notify_at + LEAD_TIME, alert.expires_at)


def is_still_forecast(alert: Alert, outlooks: Sequence[FieldOutlook], now: datetime) -> bool:
    announced = get_announced_window(alert)
    return any(
        window.starts_at <= max(now, announced.starts_at) and announced.ends_at <= window.ends_at
        for outlook in outlooks
        if outlook.field.id == alert.field_id
        for window in outlook.spraying_windows
    )


def schedule_spraying_alert(
    database: Session, user: User, outlooks: Sequence[FieldOutlook], now: datetime
) -> None:
    recent_alerts = database.scalars(
        select(Alert)
        .filter_by(user_id=user.id, kind=AlertKind.SPRAY_WINDOW)
        .where(Alert.notify_at > now - DAY)
    ).all()
    shown_alerts = [alert for alert in recent_alerts if alert.notify_at <= now]
    scheduled_alert = next((alert for alert in recent_alerts if alert.notify_at > now), None)

    for alert in shown_alerts:
        if not is_still_forecast(alert, outlooks, now):
            # A phone that polls late must not show it. The row stays for the daily limit.
            alert.expires_at = min(alert.expires_at, now)

    announced_dates = {
        get_local_date(get_announced_window(alert).starts_at) for alert in shown_alerts
    }
    window = find_next_window(outlooks, now, announced_dates)
    if scheduled_alert is not None:
        is_same_window = get_announced_window(scheduled_alert) == window
        if is_same_window and is_still_forecast(scheduled_alert, outlooks, now):
            return
        withdraw_alert(database, scheduled_alert)
    if window is None:
        return
    fields = [outlook.field for outlook in outlooks if window in outlook.spraying_windows]
    create_alert(
        database,
        user=user,
        kind=AlertKind.SPRAY_WINDOW,
        title=weather_texts.TITLES[AlertKind.SPRAY_WINDOW],
        body=weather_texts.build_body(fields, weather_texts.describe_spraying_window(window)),
        field_id=fields[0].id,
        notify_at=window.starts_at - LEAD_TIME,
        expires_at=window.ends_at,
    )
