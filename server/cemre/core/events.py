"""Change events, carried between processes by PostgreSQL NOTIFY."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.orm import Session

from cemre.core.schemas import ResponseModel

EVENT_CHANNEL = "cemre_events"


class EventTopic(StrEnum):
    """What changed. The app refetches the cached reads that it keeps under the same topic."""

    SESSION = "session"
    PROFILE = "profile"
    SYNC = "sync"
    ALERTS = "alerts"
    CARD_LOAN = "card_loan"
    MERCHANTS = "merchants"
    BANKING = "banking"
    INSURANCE = "insurance"
    IMAGERY = "imagery"
    WEATHER = "weather"
    MARKETS = "markets"
    NEWS = "news"
    USEFUL_INFO = "useful_info"
    CONTACT = "contact"


class ChangeEvent(ResponseModel):
    topic: EventTopic
    user_id: UUID | None


def publish_event(database: Session, topic: EventTopic, *, user_id: UUID | None = None) -> None:
    """Notify one user's open apps, or all when `user_id` is None. Delivered only on commit."""
    payload = ChangeEvent(topic=topic, user_id=user_id).model_dump_json()
    database.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))


def publish_user_events(database: Session, topic: EventTopic, *, user_ids: Iterable[UUID]) -> None:
    """Like `publish_event` for each of `user_ids`, in one statement."""
    payloads = [ChangeEvent(topic=topic, user_id=user_id).model_dump_json() for user_id in user_ids]
    payload = func.unnest(literal(payloads, ARRAY(Text))).column_valued()
    database.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))
