"""Stop with one clear line when PostgreSQL or Redis does not answer."""

import sys

import psycopg
import redis

from dev.database import CONNECT_TIMEOUT_SECONDS, connect_to_server
from dev.environment import DevEnvironment


def check_prerequisites(environment: DevEnvironment) -> None:
    try:
        connect_to_server(environment.database_url).close()
    except psycopg.OperationalError as error:
        sys.exit(describe_connection_error("PostgreSQL", "DATABASE_URL", error))
    try:
        with redis.Redis.from_url(
            environment.redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS
        ) as client:
            client.ping()
    except redis.RedisError as error:
        sys.exit(describe_connection_error("Redis", "REDIS_URL", error))


def describe_connection_error(service_name: str, variable_name: str, error: Exception) -> str:
    cause = str(error).splitlines()[0]
    return f"Cannot connect to {service_name}. Start it, or set {variable_name} in .env ({cause})"
