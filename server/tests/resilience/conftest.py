"""The production processes, on a PostgreSQL and a Redis of their own."""

import pytest

from benchmark.servers import SOCKET_CONFIG_OPTION, run_gunicorn, start_deployment
from dev.worker_process import run_worker
from tests.resilience.private_servers import run_postgresql, run_redis


@pytest.fixture(scope="package")
def postgresql():
    with run_postgresql() as server:
        yield server


@pytest.fixture(scope="package")
def redis():
    with run_redis() as server:
        yield server


@pytest.fixture(scope="package")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "server.log"


@pytest.fixture(scope="package")
def log_file(log_path):
    with log_path.open("ab") as file:
        yield file


@pytest.fixture(scope="package")
def deployment(postgresql, redis, log_file):
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("DATABASE_URL", postgresql.url)
        patch.setenv("REDIS_URL", redis.url)
        patch.setenv("WEB_CONCURRENCY", "2")
        patch.setenv("PORTAL_TIMEOUT_SECONDS", "2")
        with (
            start_deployment(log_file) as started_deployment,
            run_worker(started_deployment.services.server_variables, log_file),
        ):
            yield started_deployment


@pytest.fixture(scope="package")
def socket_url(deployment, log_file):
    variables = deployment.services.server_variables
    with run_gunicorn(SOCKET_CONFIG_OPTION, variables, log_file) as server:
        yield f"http://127.0.0.1:{server.port}"
