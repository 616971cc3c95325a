"""Writes go to one application and sockets to another, as in production."""

import socket
from queue import Empty, Queue
from threading import Thread

import pytest
import socketio
from redis import Redis
from werkzeug.serving import make_server

from cesta_clara.app import create_app
from cesta_clara.live.publisher import get_channel_name, init_publisher
from cesta_clara.live.sockets import init_sockets
from dev.fake_verifier import FakeVerifier
from tests.support.polling import wait_until

TIMEOUT_SECONDS = 10


@pytest.fixture(scope="module")
def socket_url(settings):
    socket_app = create_app(settings, FakeVerifier())
    init_sockets(socket_app, async_mode="threading")
    server = make_server("127.0.0.1", 0, socket_app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()
    socket_app.extensions["engines"].dispose()


@pytest.fixture
def open_socket(socket_url, settings):
    """Connect with `auth`, and return the queue of the events that arrive."""
    client, events = socketio.Client(reconnection=False), Queue()
    client.on("changed", events.put)
    client.on("disconnect", lambda _reason: events.put("disconnect"))
    client.on("connect_error", events.put)

    def connect(auth):
        client.connect(socket_url, auth=auth, transports=["websocket"], wait=False)
        wait_until(lambda: client.namespaces or not events.empty())
        with Redis.from_url(settings.redis_url) as redis:
            wait_until(lambda: redis.pubsub_numsub(get_channel_name(settings))[0][1])
        return events

    yield connect
    client.disconnect()


def test_edit_is_announced_to_the_second_phone(phone, second_phone, open_socket):
    events = open_socket({"token": second_phone.token})

    phone.add_item()

    assert events.get(timeout=TIMEOUT_SECONDS) == {"revision": 1}


def test_edit_is_not_announced_to_another_user(phone, other_user_phone, open_socket):
    events = open_socket({"token": other_user_phone.token})

    phone.add_item()

    with pytest.raises(Empty):
        events.get(timeout=0.5)


@pytest.mark.parametrize("auth", [None, {"token": 7}, {"token": "a.b.c"}])
def test_socket_without_a_session_is_refused(app, open_socket, auth):
    assert open_socket(auth).get(timeout=TIMEOUT_SECONDS) == {"message": "session_expired"}


def test_sign_out_closes_the_socket(phone, open_socket):
    events = open_socket({"token": phone.token})

    phone.delete("/auth/sessions/current")

    assert events.get(timeout=TIMEOUT_SECONDS) == "disconnect"


def test_account_deletion_tells_the_second_phone_and_closes_its_socket(
    phone, second_phone, open_socket
):
    events = open_socket({"token": second_phone.token})

    phone.delete("/account")

    received = [events.get(timeout=TIMEOUT_SECONDS) for _ in range(2)]
    assert {"revision": 1} in received
    assert "disconnect" in received


def test_write_succeeds_when_redis_never_answers(app, settings, phone, monkeypatch):
    monkeypatch.delitem(app.extensions, "publisher")
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        redis_url = f"redis://127.0.0.1:{silent_server.getsockname()[1]}"
        init_publisher(app, settings.model_copy(update={"redis_url": redis_url}))

        item = phone.add_item()

    assert [stored["id"] for stored in phone.read_list_items()] == [item["id"]]
