"""The HTTP layer alone: routes, JSON and errors. It needs no settings and no database."""

from typing import Any

from apiflask import APIFlask

from cesta_clara.api.error_handlers import register_error_handlers
from cesta_clara.api.json_provider import ApiJsonProvider
from cesta_clara.domains import import_domain_modules

API_PREFIX = "/api/v1"
MAX_REQUEST_BYTES = 1024 * 1024

# APIFlask's annotation leaves out None, which is how Flask omits the /static route.
_FLASK_OPTIONS: dict[str, Any] = {"static_folder": None}


def create_api() -> APIFlask:
    app = APIFlask(
        "cesta_clara", title="Cesta Clara API", version="1", enable_openapi=False, **_FLASK_OPTIONS
    )
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.json = ApiJsonProvider(app)
    register_error_handlers(app)
    for routes in import_domain_modules("routes"):
        app.register_blueprint(routes.blueprint, url_prefix=API_PREFIX)
    return app
