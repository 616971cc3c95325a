"""gunicorn settings of the HTTP processes. Set WEB_CONCURRENCY to the number of cores."""

import os

from cesta_clara.monitoring.logs import format_gunicorn_log

wsgi_app = "cesta_clara.wsgi:app"
on_starting = format_gunicorn_log
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads cover waits on PostgreSQL and SMTP, and keep connections alive.
worker_class = "gthread"
threads = 4
# Longer than the usual 60 s idle timeout of a load balancer, which must close first.
keepalive = 75
