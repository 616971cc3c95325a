"""The WebSocket endpoint. It only announces changes; phones read the data over HTTP."""

from typing import Any, Literal

from flask import Flask, request
from flask_socketio import SocketIO, join_room
from socketio import exceptions

from cesta_clara.api.errors import ApiError
from cesta_clara.auth.sessions import attach_socket, authenticate_token
from cesta_clara.database import commit_transaction
from cesta_clara.live.publisher import get_channel_name, get_room_name
from cesta_clara.settings import Settings

_ENGINE_OPTIONS: dict[str, Any] = {
    "transports": ["websocket"],
    # A client sends nothing but its token.
    "max_http_buffer_size": 4096,
}


def init_sockets(app: Flask, async_mode: Literal["threading", "gevent"]) -> None:
    settings: Settings = app.extensions["settings"]
    socket_server = SocketIO(
        app,
        async_mode=async_mode,
        message_queue=settings.redis_url,
        channel=get_channel_name(settings),
        # No cookie authenticates a socket, so another origin gains nothing by opening one.
        cors_allowed_origins="*",
        **_ENGINE_OPTIONS,
    )
    socket_server.on_event("connect", _accept_connection)


def _accept_connection(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        user = authenticate_token(token if isinstance(token, str) else "")
        # Flask-SocketIO adds `sid` to the request.
        attach_socket(user, vars(request)["sid"])
    except ApiError as error:
        raise exceptions.ConnectionRefusedError(error.code.value) from error
    join_room(get_room_name(user.id))
    commit_transaction()
