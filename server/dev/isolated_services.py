"""A database, a Redis key space and stubs for one run of the tests or the benchmark."""

import logging
import secrets
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import redis
from flask import Flask
from werkzeug.serving import make_server

from cesta_clara.migration import upgrade_database
from dev.database import create_temporary_database
from dev.environment import DevEnvironment
from dev.prerequisites import check_prerequisites
from dev.server_variables import create_server_variables
from dev.stubs.app import create_stub_app
from dev.stubs.mailbox import Mailbox, start_smtp_sink


@dataclass(frozen=True)
class IsolatedServices:
    environment: DevEnvironment
    server_variables: dict[str, str]
    mailbox: Mailbox


@contextmanager
def start_isolated_services() -> Iterator[IsolatedServices]:
    defaults = DevEnvironment()
    check_prerequisites(defaults)
    mailbox = Mailbox()
    with (
        create_temporary_database(defaults.database_url) as database_url,
        create_temporary_key_prefix(defaults.redis_url) as key_prefix,
        serve_in_thread(create_stub_app(mailbox)) as stub_port,
    ):
        upgrade_database(database_url)
        environment = DevEnvironment(
            database_url=database_url,
            stub_port=stub_port,
            smtp_port=start_smtp_sink(mailbox, 0),
            portal_url=None,
        )
        variables = create_server_variables(environment, key_prefix)
        yield IsolatedServices(environment, variables, mailbox)


@contextmanager
def create_temporary_key_prefix(redis_url: str) -> Iterator[str]:
    key_prefix = f"cesta_clara_temporary_{secrets.token_hex(6)}"
    try:
        yield key_prefix
    finally:
        with redis.Redis.from_url(redis_url) as client:
            # Flask-Limiter puts a prefix of its own before ours.
            for key in client.scan_iter(f"*{key_prefix}*"):
                client.delete(key)


@contextmanager
def serve_in_thread(app: Flask) -> Iterator[int]:
    """Serve `app` on a free loopback port, without an access log, and yield the port."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server("127.0.0.1", 0, app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield server.port
    finally:
        server.shutdown()
