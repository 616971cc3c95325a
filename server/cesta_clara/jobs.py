"""The Celery application. Tasks are declared with `shared_task` in each domain's `tasks`."""

from datetime import timedelta
from functools import cache
from typing import TYPE_CHECKING, Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask, current_app
from kombu.connection import ConnectionPool
from kombu.exceptions import OperationalError

from cesta_clara.domains import import_domain_modules
from cesta_clara.redis_options import REDIS_TIMEOUT_SECONDS
from cesta_clara.settings import Settings

# Task is generic only in its type stubs.
if TYPE_CHECKING:
    BaseTask = Task[..., object]
else:
    BaseTask = Task

MAX_BROKER_CONNECTIONS = 10

BEAT_SCHEDULE = {
    "refresh-reference-prices": {
        "task": "cesta_clara.reference_prices.tasks.refresh_all_prices",
        "schedule": crontab(hour=3, minute=0),
    },
    "delete-expired-rows": {
        "task": "cesta_clara.cleanup.tasks.delete_expired_rows",
        "schedule": crontab(minute="*/15"),
    },
    "delete-old-tombstones": {
        "task": "cesta_clara.cleanup.tasks.delete_old_tombstones",
        "schedule": crontab(hour=4, minute=0),
    },
}


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(BaseTask):
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(_build_configuration(settings))
    celery.set_default()
    import_domain_modules("tasks")
    app.extensions["celery"] = celery


def publish_task(
    name: str,
    arguments: tuple[str, ...],
    expires_after: timedelta | None = None,
    soft_time_limit_seconds: int | None = None,
) -> bool:
    """Queue a task with one attempt, after the commit. Return False if Redis is unavailable."""
    celery: Celery[BaseTask] = current_app.extensions["celery"]
    try:
        with _get_connection_pool(celery).acquire(block=True) as connection:
            celery.send_task(
                name,
                arguments,
                connection=connection,
                retry=False,
                expires=expires_after.total_seconds() if expires_after else None,
                soft_time_limit=soft_time_limit_seconds,
                ignore_result=True,
                # Workers log this text instead of the arguments, which are the users' data.
                argsrepr="(redacted)",
            )
    except OperationalError:
        current_app.logger.error("Task %s not queued: Redis is unavailable", name)
        return False
    return True


@cache
def _get_connection_pool(celery: "Celery[BaseTask]") -> ConnectionPool:
    """Celery's own pool reconnects repeatedly while Redis is down, which would hold a request."""
    connection = celery.connection_for_write(transport_options={"max_retries": 0})
    return connection.Pool(limit=MAX_BROKER_CONNECTIONS)


def _build_configuration(settings: Settings) -> dict[str, Any]:
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
        "timezone": "America/Cuiaba",
        "beat_schedule": BEAT_SCHEDULE,
    }
