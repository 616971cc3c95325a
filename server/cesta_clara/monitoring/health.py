"""Probes for a process manager and a load balancer. They are not part of the app's API."""

from flask import Blueprint
from redis import Redis, RedisError
from sqlalchemy import select

from cesta_clara.auth.guard import public
from cesta_clara.database import execute
from cesta_clara.redis_options import REDIS_TIMEOUT_SECONDS
from cesta_clara.settings import get_settings

health_blueprint = Blueprint("health", __name__, url_prefix="/health")


@health_blueprint.get("/live")
@public
def get_liveness() -> dict[str, str]:
    """Depends on nothing, because restarting this process would not repair a database."""
    return {"status": "ok"}


@health_blueprint.get("/ready")
@public
def get_readiness() -> dict[str, str]:
    """Answer 503 without PostgreSQL. Stay ready without Redis, since writes succeed."""
    execute(select(1))
    return {"status": "ok" if _is_redis_reachable() else "degraded"}


def _is_redis_reachable() -> bool:
    try:
        with Redis.from_url(
            get_settings().redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            return bool(client.ping())
    except RedisError:
        return False
