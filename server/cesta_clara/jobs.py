"""The Celery application. Tasks are declared with `shared_task` in each domain's `tasks`."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from cesta_clara.domains import import_domain_modules
from cesta_clara.redis_options import REDIS_TIMEOUT_SECONDS
from cesta_clara.settings import Settings


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task[..., object]):
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(_build_configuration(settings))
    celery.set_default()
    import_domain_modules("tasks")
    app.extensions["celery"] = celery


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
    }
