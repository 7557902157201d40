from contextlib import contextmanager
from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import func, select

from cemre.core.database import create_session, open_transaction
from cemre.core.events import EVENT_CHANNEL, EventTopic, publish_event


def list_subprotocols(client):
    return ["cemre", *client.headers.get("Authorization", "").split()[1:]]


@contextmanager
def open_socket(client):
    with client.websocket_connect("/live", list_subprotocols(client)) as socket:
        assert socket.receive_json() == {"topic": "subscribed"}
        yield socket


def commit_event(runtime, topic, user_id=None):
    with open_transaction(runtime.engine) as database:
        publish_event(database, topic, user_id=user_id)


def get_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_farmer_receives_their_own_event(runtime, farmer, farmer_client):
    with open_socket(farmer_client) as socket:
        commit_event(runtime, EventTopic.BANKING, farmer.id)

        assert socket.receive_json() == {"topic": "banking"}


@pytest.mark.parametrize("client_fixture", ["client", "other_farmer_client"])
def test_others_receive_only_public_events(runtime, farmer, request, client_fixture):
    with open_socket(request.getfixturevalue(client_fixture)) as socket:
        commit_event(runtime, EventTopic.BANKING, farmer.id)
        commit_event(runtime, EventTopic.NEWS)

        assert socket.receive_json() == {"topic": "news"}


def test_event_of_a_rolled_back_transaction_is_not_sent(runtime, client):
    with open_socket(client) as socket:
        with create_session(runtime.engine) as database:
            publish_event(database, EventTopic.MARKETS)
            database.rollback()
        commit_event(runtime, EventTopic.NEWS)

        assert socket.receive_json() == {"topic": "news"}


@pytest.mark.parametrize("payload", ["not JSON", '{"topic": "unknown", "userId": null}'])
def test_invalid_notification_does_not_stop_later_events(runtime, client, fetch_rows, payload):
    with open_socket(client) as socket:
        fetch_rows(select(func.pg_notify(EVENT_CHANNEL, payload)))
        commit_event(runtime, EventTopic.NEWS)

        assert socket.receive_json() == {"topic": "news"}


def test_sign_out_closes_the_socket_before_later_events(runtime, farmer, farmer_client):
    with open_socket(farmer_client) as socket:
        farmer_client.post("/auth/logout")
        commit_event(runtime, EventTopic.BANKING, farmer.id)

        assert get_close_code(socket) == 4401


def test_idle_timeout_closes_the_socket(clock, farmer_client):
    clock.shift(timedelta(minutes=15, milliseconds=-50))
    with open_socket(farmer_client) as socket:
        clock.shift(timedelta(seconds=1))

        assert get_close_code(socket) == 4401


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/live", ["cemre", "not-a-token"]) as socket:
        assert get_close_code(socket) == 4401


@pytest.mark.parametrize("origin", ["https://other.invalid", "https://[malformed"])
def test_foreign_origin_is_refused(client, origin):
    headers = {"Origin": origin}

    with pytest.raises(WebSocketDisconnect) as disconnect:
        client.websocket_connect("/live", ["cemre"], headers=headers).__enter__()

    assert disconnect.value.code == 1008
