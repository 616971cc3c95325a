"""The environment variables that point the server at local services and stubs."""

from dev.environment import DevEnvironment
from dev.stubs.tax_portal import PORTAL_PATH


def create_server_variables(
    environment: DevEnvironment, redis_key_prefix: str = "cesta_clara_dev"
) -> dict[str, str]:
    stub_portal_url = f"http://127.0.0.1:{environment.stub_port}{PORTAL_PATH}"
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
        "PORTAL_URL": environment.portal_url or stub_portal_url,
        # Every test and every benchmark shopper signs in from the same IP address.
        "SIGN_IN_IP_LIMIT": "100000/minute",
    }
