from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint, MetaData, NullPool, create_engine, inspect

from cesta_clara.common.tables import Base
from cesta_clara.database import parse_database_url
from cesta_clara.migration import build_alembic_config
from dev.database import create_temporary_database
from dev.environment import DevEnvironment
from tests.support.accounts import fill_account

RELEASED_REVISION = "0001"
# Its name key has 3,960 bytes, and an uncompressed index entry holds 2,704.
LONGEST_NAME = "\ufdfa" * 120


def read_rows(engine, tables):
    with engine.connect() as connection:
        return {
            table: connection.execute(table.select().order_by(*table.primary_key)).mappings().all()
            for table in tables
        }


def reflect_tables(engine):
    metadata = MetaData()
    metadata.reflect(engine, only=lambda name, _: name != "alembic_version")
    return metadata.sorted_tables


def insert_rows(engine, rows_by_table):
    with engine.begin() as connection:
        for table, rows in rows_by_table.items():
            for row in rows:
                connection.execute(table.insert(), row)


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


def test_upgrade_keeps_the_rows_of_a_released_database(engine, phone):
    fill_account(phone)
    phone.buy_items({"name": LONGEST_NAME})
    with create_temporary_database(DevEnvironment().database_url) as database_url:
        config = build_alembic_config(database_url)
        command.upgrade(config, RELEASED_REVISION)
        released_engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        released_tables = reflect_tables(released_engine)
        expected = read_rows(engine, released_tables)
        insert_rows(released_engine, expected)

        command.upgrade(config, "head")

        assert read_rows(released_engine, released_tables) == expected


def test_migrations_create_the_check_constraints_of_the_models(engine):
    """Alembic's own comparison leaves check constraints out."""
    inspector = inspect(engine)
    for table in Base.metadata.sorted_tables:
        checks = [each for each in table.constraints if isinstance(each, CheckConstraint)]
        stored_checks = inspector.get_check_constraints(table.name)

        assert {check["name"] for check in stored_checks} == {check.name for check in checks}
