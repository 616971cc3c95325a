import socket

import pytest

from dev.environment import DevEnvironment
from dev.prerequisites import check_prerequisites


@pytest.fixture
def refusing_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


def test_unreachable_postgresql_exits_with_one_line(refusing_port):
    environment = DevEnvironment(database_url=f"postgresql://127.0.0.1:{refusing_port}/absent")

    with pytest.raises(SystemExit, match=r"^Cannot connect to PostgreSQL.*DATABASE_URL.*$"):
        check_prerequisites(environment)


def test_unreachable_redis_exits_with_one_line(refusing_port):
    environment = DevEnvironment(redis_url=f"redis://127.0.0.1:{refusing_port}")

    with pytest.raises(SystemExit, match=r"^Cannot connect to Redis.*REDIS_URL.*$"):
        check_prerequisites(environment)
