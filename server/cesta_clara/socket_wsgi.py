"""The release entry point of the WebSocket process, for gunicorn's gevent worker."""

from cesta_clara.app import create_app
from cesta_clara.live.sockets import init_sockets
from cesta_clara.monitoring.logs import configure_logging
from cesta_clara.settings import load_settings
from cesta_clara.subscriptions.verifier import RejectingVerifier

configure_logging()
app = create_app(load_settings(), RejectingVerifier())
init_sockets(app, async_mode="gevent")
