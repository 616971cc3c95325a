"""Fixtures for tests on real PostgreSQL, Redis and SMTP. Each run has its own database."""

from uuid import uuid4

import pytest
import time_machine
from hypothesis import settings as hypothesis_settings

from cesta_clara.app import create_app
from cesta_clara.common.clock import get_current_time
from cesta_clara.common.tables import Base
from cesta_clara.migration import upgrade_database
from cesta_clara.settings import Settings
from dev.database import create_temporary_database
from dev.environment import DevEnvironment
from dev.fake_verifier import FakeVerifier
from dev.isolated_services import create_temporary_key_prefix
from tests.support.mailbox import start_mailbox
from tests.support.phone import sign_in_phone
from tests.support.ports import find_free_port
from tests.support.query_log import record_queries

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevEnvironment().database_url) as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def smtp_server():
    with start_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.reset()
    return smtp_server


@pytest.fixture(scope="session")
def redis_key_prefix():
    with create_temporary_key_prefix(DevEnvironment().redis_url) as key_prefix:
        yield key_prefix


@pytest.fixture(scope="session")
def settings(database_url, redis_key_prefix, smtp_server):
    return Settings(
        database_url=database_url,
        redis_url=DevEnvironment().redis_url,
        redis_key_prefix=redis_key_prefix,
        jwt_secret=uuid4().hex,
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.port,
        smtp_security="none",
        smtp_sender="Cesta Clara <login@example.com>",
        portal_url=f"http://127.0.0.1:{find_free_port()}/nfce/consultanfce",
        sign_in_ip_limit="100000/minute",
    )


@pytest.fixture(scope="session")
def shared_app(settings):
    return create_app(settings, FakeVerifier())


@pytest.fixture(scope="session")
def engine(shared_app):
    engines = shared_app.extensions["engines"]
    yield engines.transactional
    engines.dispose()


@pytest.fixture
def app(shared_app, engine):
    """The application. Requests really commit, so the tables are emptied after each test."""
    yield shared_app
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def client(app):
    """A visitor's HTTP client."""
    return app.test_client()


@pytest.fixture
def phone(app):
    return sign_in_phone(app, "shopper@example.com")


@pytest.fixture
def second_phone(app, phone):
    """Another phone of the user of `phone`."""
    return sign_in_phone(app, phone.email)


@pytest.fixture
def other_user_phone(app):
    return sign_in_phone(app, "other@example.com")


@pytest.fixture
def clock():
    """A stopped clock; advance it with `clock.shift(timedelta)`."""
    with time_machine.travel(get_current_time(), tick=False) as traveller:
        yield traveller


@pytest.fixture
def query_log(app):
    """The SQL statements executed since the last `query_log.clear()`."""
    with record_queries() as statements:
        yield statements
