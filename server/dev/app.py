"""The server's development entry point."""

import os
from collections.abc import Mapping

from flask import Flask
from flask_cors import CORS

from cesta_clara.app import create_app
from cesta_clara.live.sockets import init_sockets
from cesta_clara.settings import load_settings
from dev.environment import DevEnvironment
from dev.fake_verifier import FakeVerifier
from dev.seeds import routes as seed_routes
from dev.server_variables import create_server_variables

PREFLIGHT_MAX_AGE_SECONDS = 3600


def create_dev_app(variables: Mapping[str, str] | None = None) -> Flask:
    os.environ.update(variables or create_server_variables(DevEnvironment()))
    app = create_app(load_settings(), FakeVerifier())
    app.register_blueprint(seed_routes.blueprint)
    # Only the browser preview needs CORS; phones send no Origin header.
    CORS(app, expose_headers=["Retry-After"], max_age=PREFLIGHT_MAX_AGE_SECONDS)
    init_sockets(app, async_mode="threading")
    return app
