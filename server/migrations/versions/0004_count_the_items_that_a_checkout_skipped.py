"""Count the items that a checkout skipped"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "purchases",
        sa.Column("skipped_item_count", sa.Integer(), server_default="0", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("purchases", "skipped_item_count")
