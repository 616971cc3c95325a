from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint, inspect

from cesta_clara.common.tables import Base
from cesta_clara.migration import build_alembic_config
from dev.database import create_temporary_database
from dev.environment import DevEnvironment


def test_migrations_build_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_migrations_apply_again_after_a_full_downgrade():
    with create_temporary_database(DevEnvironment().database_url) as database_url:
        config = build_alembic_config(database_url)
        command.upgrade(config, "head")
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        assert command.check(config) is None


def test_migrations_create_the_check_constraints_of_the_models(engine):
    """Alembic's own comparison leaves check constraints out."""
    inspector = inspect(engine)
    for table in Base.metadata.sorted_tables:
        checks = [each for each in table.constraints if isinstance(each, CheckConstraint)]
        stored_checks = inspector.get_check_constraints(table.name)

        assert {check["name"] for check in stored_checks} == {check.name for check in checks}
