"""Create and drop databases on the PostgreSQL server of a database URL."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

CONNECT_TIMEOUT_SECONDS = 3


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    """Connect to the maintenance database, since the one in `database_url` may not exist."""
    return psycopg.connect(
        replace_database_name(database_url, "postgres"),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    name = f"cesta_clara_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(server_url, name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            connection.execute(statement)
