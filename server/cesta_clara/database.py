"""The database connection of the current request, task or command.

A route or task calls `commit_transaction` once, at its end; services only call `execute`. Whatever
is not committed is rolled back. A GET request runs in autocommit mode instead, which saves two
round trips and keeps psycopg's prepared statements, since a rollback discards them.
"""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from flask import Flask, current_app, g, request
from pydantic_core import from_json, to_json
from sqlalchemy import URL, Connection, CursorResult, Engine, Executable, create_engine, make_url
from sqlalchemy.exc import DBAPIError

CONNECT_TIMEOUT_SECONDS = 5

Parameters = Mapping[str, Any] | Sequence[Mapping[str, Any]] | None


@dataclass(frozen=True)
class Engines:
    transactional: Engine
    autocommit: Engine

    def dispose(self) -> None:
        self.transactional.dispose()
        self.autocommit.dispose()


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, database_url: str) -> None:
    url = parse_database_url(database_url)
    options: dict[str, Any] = {
        # Parameters are the users' data, and an exception's text reaches the logs.
        "hide_parameters": True,
        "json_serializer": to_json,
        "json_deserializer": from_json,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    }
    app.extensions["engines"] = Engines(
        transactional=create_engine(url, **options),
        autocommit=create_engine(
            url, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True, **options
        ),
    )
    app.before_request(_choose_engine)
    app.teardown_appcontext(_release_connection)


def execute(statement: Executable, parameters: Parameters = None) -> CursorResult[*tuple[Any, ...]]:
    """Run `statement` on the current connection. It returns plain rows, not ORM objects."""
    connection: Connection | None = g.get("connection")
    if connection is not None:
        return connection.execute(statement, parameters)
    try:
        return _open_connection().execute(statement, parameters)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
    # The pooled connection predates a restart of PostgreSQL. Nothing ran on it, so a retry is safe.
    _release_connection()
    return _open_connection().execute(statement, parameters)


def commit_transaction() -> None:
    """Commit and return the connection to the pool, then run the deferred side effects."""
    if connection := g.get("connection"):
        connection.commit()
    _release_connection()
    for callback in g.pop("after_commit_callbacks", []):
        callback()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer an event or a task until the transaction has committed. It must not raise."""
    g.setdefault("after_commit_callbacks", []).append(callback)


def _choose_engine() -> None:
    g.is_autocommit = request.method == "GET"


def _open_connection() -> Connection:
    engines: Engines = current_app.extensions["engines"]
    engine = engines.autocommit if g.get("is_autocommit") else engines.transactional
    connection = g.connection = engine.connect()
    return connection


def _release_connection(_error: BaseException | None = None) -> None:
    if connection := g.pop("connection", None):
        connection.close()
