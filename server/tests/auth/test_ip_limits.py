import pytest

from cesta_clara.app import create_app
from dev.fake_verifier import FakeVerifier
from tests.support.factories import create_id
from tests.support.ports import find_free_port


@pytest.fixture
def create_limited_client(app, settings):
    """Builds an application that allows two sign-in requests an hour from each address."""
    limited_apps = []

    def create_client(**overrides):
        key_prefix = f"{settings.redis_key_prefix}:{create_id()}"
        update = {"sign_in_ip_limit": "2/hour", "redis_key_prefix": key_prefix, **overrides}
        limited_apps.append(create_app(settings.model_copy(update=update), FakeVerifier()))
        return limited_apps[-1].test_client()

    yield create_client
    for limited_app in limited_apps:
        limited_app.extensions["engines"].dispose()
    # The limiter and Celery's default are per process, so point them at the shared settings again.
    create_app(settings, FakeVerifier())


def find_limited_requests(client, forwarded_addresses):
    """Send one guess per X-Forwarded-For value, each for another e-mail address."""
    responses = [
        client.post(
            "/api/v1/auth/sessions",
            json={"email": f"{create_id()}@example.com", "code": "123456"},
            headers={"X-Forwarded-For": address},
        )
        for address in forwarded_addresses
    ]
    return [response.json["code"] == "rate_limited" for response in responses]


def test_forwarded_address_is_ignored_without_a_proxy(create_limited_client):
    addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.3"]

    assert find_limited_requests(create_limited_client(), addresses) == [False, False, True]


def test_behind_a_proxy_only_the_address_that_it_appended_counts(create_limited_client):
    client = create_limited_client(proxy_count=1)
    addresses = [f"192.0.2.{index}, 198.51.100.1" for index in range(3)] + ["198.51.100.2"]

    assert find_limited_requests(client, addresses) == [False, False, True, False]


def test_limit_holds_while_redis_is_down(create_limited_client):
    client = create_limited_client(redis_url=f"redis://127.0.0.1:{find_free_port()}")

    assert find_limited_requests(client, ["192.0.2.1"] * 3) == [False, False, True]
