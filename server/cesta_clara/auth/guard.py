"""Every route requires a session unless it is marked `@public`."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager
from jwt import Key

from cesta_clara.auth.sessions import CurrentUser, authenticate_token
from cesta_clara.settings import Settings

# A token must be accepted by a host whose clock is behind that of the host that issued it.
MAX_CLOCK_SKEW_SECONDS = 60

View = TypeVar("View", bound=Callable[..., Any])


def public(view: View) -> View:
    vars(view)["is_public"] = True
    return view


def is_public(view: Callable[..., Any]) -> bool:
    return "is_public" in vars(view)


def get_current_user() -> CurrentUser:
    user: CurrentUser = g.current_user
    return user


def init_authentication(app: Flask, settings: Settings) -> None:
    app.config["JWT_SECRET_KEY"] = Key.load(settings.jwt_secret.get_secret_value(), "HS256")
    app.config["JWT_DECODE_LEEWAY"] = MAX_CLOCK_SKEW_SECONDS
    JWTManager(app)
    app.before_request(_authenticate_request)


def _authenticate_request() -> None:
    # Flask itself answers OPTIONS and unknown paths, without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if not is_public(current_app.view_functions[request.endpoint]):
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        g.current_user = authenticate_token(token)
