"""The environment variables that point the server at local services and stubs."""

from dev.environment import DevEnvironment


def create_server_variables(
    environment: DevEnvironment, redis_key_prefix: str = "cesta_clara_dev"
) -> dict[str, str]:
    return {
        "DATABASE_URL": environment.database_url,
        "REDIS_URL": environment.redis_url,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        # Constant, so that sessions survive a restart of the development stack.
        "JWT_SECRET": "development-only-secret-of-32-characters",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(environment.smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "cesta-clara@example.com",
        # Every test and every benchmark shopper signs in from the same IP address.
        "SIGN_IN_IP_LIMIT": "100000/minute",
    }
