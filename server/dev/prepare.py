"""Bring the development database up to date before the stack starts."""

from cesta_clara.migration import upgrade_database
from dev.app import create_dev_app
from dev.database import create_database_if_missing
from dev.environment import DevEnvironment
from dev.prerequisites import check_prerequisites
from dev.seeds.logins import seed_test_logins


def prepare_development_database() -> None:
    environment = DevEnvironment()
    check_prerequisites(environment)
    create_database_if_missing(environment.database_url)
    upgrade_database(environment.database_url)
    with create_dev_app().app_context():
        seed_test_logins()


if __name__ == "__main__":
    prepare_development_database()
