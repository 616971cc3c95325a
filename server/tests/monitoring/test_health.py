import pytest

from cesta_clara.app import create_app
from dev.fake_verifier import FakeVerifier
from tests.support.ports import find_free_port


@pytest.fixture
def client_without_database(settings):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/absent"
    return create_app(
        settings.model_copy(update={"database_url": database_url}), FakeVerifier()
    ).test_client()


def test_server_with_its_services_is_ready(client):
    assert client.get("/health/ready").json == {"status": "ok"}


def test_server_without_postgresql_is_live(client_without_database):
    assert client_without_database.get("/health/live").status_code == 200


def test_server_without_postgresql_is_not_ready(client_without_database):
    assert client_without_database.get("/health/ready").status_code == 503


def test_server_without_redis_is_ready_but_degraded(app, client, settings, monkeypatch):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    monkeypatch.setitem(
        app.extensions, "settings", settings.model_copy(update={"redis_url": redis_url})
    )

    response = client.get("/health/ready")

    assert (response.status_code, response.json) == (200, {"status": "degraded"})
