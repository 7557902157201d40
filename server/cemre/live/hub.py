"""Fan-out of PostgreSQL notifications to the WebSockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from itertools import chain
from uuid import UUID

import psycopg
from fastapi import FastAPI
from pydantic import ValidationError

from cemre.core.events import EVENT_CHANNEL, ChangeEvent, EventTopic
from cemre.core.logging import log_exception

RECONNECT_DELAY_SECONDS = 1


class Subscription:
    """The undelivered topics of one socket. Repeats coalesce, so a slow client costs no memory."""

    def __init__(self) -> None:
        self._topics: set[EventTopic] = set()
        self._has_topics = asyncio.Event()

    def add_topic(self, topic: EventTopic) -> None:
        self._topics.add(topic)
        self._has_topics.set()

    async def wait_for_topics(self) -> set[EventTopic]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics


class EventHub:
    def __init__(self) -> None:
        # Guests are under the key None.
        self._subscriptions: defaultdict[UUID | None, set[Subscription]] = defaultdict(set)
        self._has_connected = asyncio.Event()

    @asynccontextmanager
    async def open_subscription(self, user_id: UUID | None) -> AsyncIterator[Subscription]:
        await self._has_connected.wait()
        subscription = Subscription()
        self._subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    async def listen_to_database(self, database_url: str) -> None:
        while True:
            try:
                await self._relay_notifications(database_url)
            except psycopg.OperationalError as error:
                log_exception("event_listener_disconnected", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self, database_url: str) -> None:
        connection = await psycopg.AsyncConnection.connect(
            database_url, autocommit=True, keepalives_idle=30
        )
        async with connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            # Events were lost while the connection was down, so open apps refetch everything.
            for topic in EventTopic:
                self._dispatch_event(ChangeEvent(topic=topic, user_id=None))
            self._has_connected.set()
            async for notification in connection.notifies():
                try:
                    self._dispatch_event(ChangeEvent.model_validate_json(notification.payload))
                except ValidationError as error:
                    # During a rolling upgrade, a newer process can publish an unknown topic.
                    log_exception("event_payload_invalid", error)

    def _dispatch_event(self, event: ChangeEvent) -> None:
        recipients: Iterable[Subscription] = (
            chain.from_iterable(self._subscriptions.values())
            if event.user_id is None
            else self._subscriptions.get(event.user_id, ())
        )
        for subscription in recipients:
            subscription.add_topic(event.topic)


@asynccontextmanager
async def run_event_hub(api: FastAPI) -> AsyncIterator[None]:
    api.state.event_hub = hub = EventHub()
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(
            hub.listen_to_database(api.state.runtime.settings.database_url)
        )
        yield
        listener.cancel()
