"""Decides the storm, frost and disease alerts of one farmer, whose row the caller has locked."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.advisory.outlook import FieldOutlook
from cemre.alerts import field_hazards, weather_texts
from cemre.alerts.announcements import Announcement, find_announcement_time
from cemre.alerts.field_hazards import FieldHazard
from cemre.alerts.models import AlertKind, FieldAlertState
from cemre.alerts.service import create_alert
from cemre.fields.models import Field
from cemre.users.models import User


@dataclass(frozen=True)
class HazardRule:
    kind: AlertKind
    detect_hazard: Callable[[FieldOutlook, datetime], FieldHazard | None]
    # Between two alerts that cover the same field.
    min_interval: timedelta
    # False: a continuing hazard is announced again only if its severity rises.
    is_repeating: bool = False


HAZARD_RULES = [
    HazardRule(AlertKind.STORM, field_hazards.detect_storm, timedelta(hours=6), is_repeating=True),
    HazardRule(AlertKind.FROST, field_hazards.detect_frost, timedelta(hours=6)),
    HazardRule(AlertKind.DISEASE, field_hazards.detect_high_disease_risk, timedelta(hours=72)),
]


def is_alert_due(
    rule: HazardRule, hazard: FieldHazard, state: FieldAlertState | None, now: datetime
) -> bool:
    if state is None:
        return True
    is_new = rule.is_repeating or hazard.severity > state.severity
    return is_new and now - state.alerted_at >= rule.min_interval


def record_alert(
    database: Session, kind: AlertKind, hazard: FieldHazard, *, alerted_at: datetime
) -> None:
    database.merge(
        FieldAlertState(
            field_id=hazard.field.id,
            kind=kind,
            alerted_at=alerted_at,
            hazard_starts_at=hazard.starts_at,
            severity=hazard.severity,
        )
    )


def announce_hazards(
    database: Session, user: User, kind: AlertKind, hazards: list[FieldHazard], now: datetime
) -> None:
    """Create one alert for all `hazards`. It describes the most severe, then the earliest."""
    hazards = sorted(hazards, key=lambda hazard: (-hazard.severity, hazard.starts_at))
    alert = create_alert(
        database,
        user=user,
        kind=kind,
        title=weather_texts.TITLES[kind],
        body=weather_texts.build_body([hazard.field for hazard in hazards], hazards[0].description),
        field_id=hazards[0].field.id,
        notify_at=min(hazard.notify_at for hazard in hazards),
        expires_at=max(hazard.ends_at for hazard in hazards),
    )
    if alert is not None:
        for hazard in hazards:
            record_alert(database, kind, hazard, alerted_at=now)


def apply_hazard_rule(
    database: Session,
    user: User,
    rule: HazardRule,
    outlooks: Sequence[FieldOutlook],
    field_states: Sequence[tuple[Field, FieldAlertState]],
    now: datetime,
) -> None:
    hazards = {outlook.field.id: rule.detect_hazard(outlook, now) for outlook in outlooks}
    states = {field.id: state for field, state in field_states}
    for field_id, hazard in hazards.items():
        if hazard is None and field_id in states:
            states[field_id].severity = 0
    # A copy: `record_alert` changes the states, and the order of the fields must not matter.
    announcements = [
        Announcement(field, state.alerted_at, state.hazard_starts_at, state.severity)
        for field, state in field_states
    ]

    new_hazards = []
    for field_id, hazard in hazards.items():
        if hazard is None or not is_alert_due(rule, hazard, states.get(field_id), now):
            continue
        if alerted_at := find_announcement_time(hazard, announcements, now):
            record_alert(database, rule.kind, hazard, alerted_at=alerted_at)
        else:
            new_hazards.append(hazard)
    if new_hazards:
        announce_hazards(database, user, rule.kind, new_hazards, now)


def apply_hazard_rules(
    database: Session, user: User, outlooks: Sequence[FieldOutlook], now: datetime
) -> None:
    rows = database.execute(
        select(Field, FieldAlertState).join(FieldAlertState).where(Field.user_id == user.id)
    ).all()
    for rule in HAZARD_RULES:
        field_states = [(field, state) for field, state in rows if state.kind == rule.kind]
        apply_hazard_rule(database, user, rule, outlooks, field_states, now)
