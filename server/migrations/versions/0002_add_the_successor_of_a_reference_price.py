"""Add the successor of a reference price"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("reference_prices", sa.Column("successor_cnpj", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("reference_prices", "successor_cnpj")
