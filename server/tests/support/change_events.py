from contextlib import contextmanager

import psycopg

from cemre.core.events import EVENT_CHANNEL, ChangeEvent

SENTINEL_CHANNEL = "test_sentinel"


@contextmanager
def record_topics(runtime):
    """Yield a list that holds, after the block, the topics of the events committed inside it."""
    topics = []
    with psycopg.connect(runtime.settings.database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}; LISTEN {SENTINEL_CHANNEL}")
        yield topics
        # Notifications arrive in commit order, so all earlier ones precede the sentinel.
        connection.execute(f"NOTIFY {SENTINEL_CHANNEL}")
        for notification in connection.notifies():
            if notification.channel == SENTINEL_CHANNEL:
                break
            topics.append(ChangeEvent.model_validate_json(notification.payload).topic)
