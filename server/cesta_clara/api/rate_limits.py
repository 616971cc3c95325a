"""Per-IP sign-in limits, counted in Redis, or in each process's memory while Redis is down."""

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from cesta_clara.redis_options import REDIS_TIMEOUT_SECONDS
from cesta_clara.settings import Settings

limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)


@limiter.request_filter
def _is_outside_sign_in() -> bool:
    """Only sign-in has limits. Looking for one would cost every other request 5% of its time."""
    return request.blueprint != "auth"


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "key_prefix": f"{settings.redis_key_prefix}:limits",
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    limiter.init_app(app)
