"""Reaches the socket process through Redis, after the commit.

The Redis manager logs a failure instead of raising it, so a write succeeds while Redis is down.
"""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from flask import Flask, current_app
from socketio import RedisManager, Server

from cesta_clara.database import run_after_commit
from cesta_clara.settings import Settings

CHANGED_EVENT = "changed"
PUBLISH_TIMEOUT_SECONDS = 0.25


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:sockets"


def get_room_name(user_id: UUID) -> str:
    return f"user:{user_id}"


def init_publisher(app: Flask, settings: Settings) -> None:
    manager = RedisManager(
        settings.redis_url,
        channel=get_channel_name(settings),
        write_only=True,
        redis_options={
            "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
            "socket_timeout": PUBLISH_TIMEOUT_SECONDS,
        },
    )
    app.extensions["publisher"] = Server(client_manager=manager, async_mode="threading")


def announce_change(user_id: UUID, revision: int) -> None:
    emit = _get_publisher().emit
    run_after_commit(partial(emit, CHANGED_EVENT, {"revision": revision}, get_room_name(user_id)))


def close_sockets(socket_ids: Iterable[str | None]) -> None:
    for socket_id in filter(None, socket_ids):
        run_after_commit(partial(_get_publisher().disconnect, socket_id))


def _get_publisher() -> Server:
    publisher: Server = current_app.extensions["publisher"]
    return publisher
