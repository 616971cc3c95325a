"""Mark hidden imports, and name store aliases"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column(
        "purchases",
        sa.Column("was_hidden_on_import", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column("store_aliases", sa.Column("name_key", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("store_aliases", "name_key")
    op.drop_column("purchases", "was_hidden_on_import")
