"""The WebSocket that tells an open app which topics have changed. It carries no other data.

The client offers the subprotocol `cemre` and, when signed in, its session token as a second one,
which keeps the token in a header and out of the URL.
"""

import asyncio
from urllib.parse import urlsplit
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from cemre.auth import sessions
from cemre.auth.errors import InvalidSessionError
from cemre.auth.sessions import SessionUser
from cemre.core.clock import get_current_time
from cemre.core.database import open_transaction
from cemre.core.dependencies import ApiRuntime
from cemre.core.events import EventTopic
from cemre.live.hub import Subscription
from cemre.runtime import Runtime

SUBPROTOCOL = "cemre"
SESSION_ENDED_CLOSE_CODE = 4401

router = APIRouter()


def is_origin_allowed(websocket: WebSocket, runtime: Runtime) -> bool:
    origin = websocket.headers.get("origin")
    if origin is None or origin in runtime.settings.allowed_origins:
        return True
    try:
        # React Native sends the API's own address as the origin.
        return urlsplit(origin).hostname == websocket.url.hostname
    except ValueError:
        return False


async def load_session_user(websocket: WebSocket, session_id: UUID) -> SessionUser:
    def read_session() -> SessionUser:
        with open_transaction(websocket.app.state.runtime.engine) as database:
            return sessions.get_session_user(database, session_id=session_id)

    async with websocket.app.state.transaction_semaphore:
        return await asyncio.to_thread(read_session)


async def forward_topics(
    websocket: WebSocket, subscription: Subscription, user: SessionUser | None
) -> None:
    """Send topics until the session of `user` ends, which raises `InvalidSessionError`."""
    while True:
        topics = {EventTopic.SESSION}
        timeout = (user.deadline - get_current_time()).total_seconds() if user else None
        with anyio.move_on_after(timeout):
            topics = await subscription.wait_for_topics()
        if user is not None and EventTopic.SESSION in topics:
            user = await load_session_user(websocket, user.session_id)
        for topic in sorted(topics - {EventTopic.SESSION}):
            await websocket.send_json({"topic": topic})


async def serve_subscription(websocket: WebSocket, runtime: Runtime) -> None:
    tokens = [value for value in websocket.scope["subprotocols"] if value != SUBPROTOCOL]
    user = None
    if tokens:
        session_id = sessions.decode_session_id(runtime.settings, tokens[0])
        user = await load_session_user(websocket, session_id)
    hub = websocket.app.state.event_hub
    async with (
        hub.open_subscription(user.id if user else None) as subscription,
        anyio.create_task_group() as tasks,
    ):
        # A sign-out may have committed between the check above and the subscription.
        subscription.add_topic(EventTopic.SESSION)
        await websocket.send_json({"topic": "subscribed"})
        tasks.start_soon(forward_topics, websocket, subscription, user)
        # Clients send nothing, so the first message is the disconnection.
        await websocket.receive()
        tasks.cancel_scope.cancel()


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, runtime: ApiRuntime) -> None:
    if not is_origin_allowed(websocket, runtime):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    await websocket.accept(SUBPROTOCOL)
    try:
        await serve_subscription(websocket, runtime)
    except* InvalidSessionError:
        await websocket.close(SESSION_ENDED_CLOSE_CODE)
    except* WebSocketDisconnect:
        pass  # The client left during a send.
