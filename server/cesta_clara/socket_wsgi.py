"""The release entry point of the WebSocket process, for gunicorn's gevent worker."""

from cesta_clara.app import create_app
from cesta_clara.live.sockets import init_sockets
from cesta_clara.settings import load_settings

app = create_app(load_settings())
init_sockets(app, async_mode="gevent")
