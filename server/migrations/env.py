from alembic import context
from sqlalchemy import NullPool, create_engine

from cesta_clara.common.tables import Base
from cesta_clara.database import parse_database_url
from cesta_clara.domains import import_domain_modules
from cesta_clara.settings import DatabaseSettings

import_domain_modules("models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
