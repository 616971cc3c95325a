import pytest
from sqlalchemy import NullPool, create_engine, select, text

from cesta_clara.database import commit_transaction, execute, parse_database_url, run_after_commit


@pytest.fixture
def close_pooled_connections(app, database_url):
    """Close the test database's connections from the server's side, as a restart does."""

    def close_connections():
        engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        with engine.connect() as connection:
            connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                    " WHERE datname = current_database() AND pid <> pg_backend_pid()"
                )
            )

    yield close_connections
    app.extensions["engines"].dispose()


def test_read_succeeds_after_its_pooled_connection_was_closed(phone, close_pooled_connections):
    phone.read_snapshot()

    close_pooled_connections()

    assert phone.read_snapshot()["revision"] == 0


def test_write_succeeds_after_its_pooled_connection_was_closed(phone, close_pooled_connections):
    close_pooled_connections()

    assert phone.sync({"type": "renameList", "name": "Feira"})["revision"] == 1


def test_side_effect_waits_for_the_commit(app):
    events = []
    with app.app_context():
        execute(select(1))
        run_after_commit(lambda: events.append("side effect"))
        events.append("before the commit")
        commit_transaction()

    assert events == ["before the commit", "side effect"]


def test_side_effect_is_dropped_without_a_commit(app):
    events = []
    with app.app_context():
        run_after_commit(lambda: events.append("side effect"))
    with app.app_context():
        commit_transaction()

    assert events == []
