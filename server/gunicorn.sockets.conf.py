"""gunicorn settings of the WebSocket process, which is separate so that it cannot starve HTTP."""

from cesta_clara.monitoring.logs import format_gunicorn_log

wsgi_app = "cesta_clara.socket_wsgi:app"
on_starting = format_gunicorn_log
workers = 1
worker_class = "gevent"
worker_connections = 10_000
# A socket never finishes by itself, and its phone reconnects.
graceful_timeout = 2
