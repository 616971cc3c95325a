import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, text

from cesta_clara.database import parse_database_url


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database on the server that DATABASE_URL names."""
    server_url = parse_database_url(os.environ.get("DATABASE_URL", "postgresql://localhost:5432"))
    name = f"cesta_clara_test_{uuid4().hex}"
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
