from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_INI_PATH = Path(__file__).parent.parent / "alembic.ini"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_INI_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    """Apply every pending migration, as `alembic upgrade head` does."""
    command.upgrade(build_alembic_config(database_url), "head")
