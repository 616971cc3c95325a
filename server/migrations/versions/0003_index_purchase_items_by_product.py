"""Index purchase items by product"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # A concurrent build lets checkouts continue, and cannot run in a transaction.
    with op.get_context().autocommit_block():
        # An interrupted build leaves an invalid index behind.
        _drop_indexes()
        op.create_index(
            "ix_purchase_items_user_id_name_key",
            "purchase_items",
            ["user_id", "name_key"],
            postgresql_concurrently=True,
        )
        op.create_index(
            "ix_purchase_items_user_id_barcode",
            "purchase_items",
            ["user_id", "barcode"],
            postgresql_where=sa.text("barcode IS NOT NULL"),
            postgresql_concurrently=True,
        )


def downgrade() -> None:
    _drop_indexes()


def _drop_indexes() -> None:
    op.drop_index("ix_purchase_items_user_id_barcode", if_exists=True)
    op.drop_index("ix_purchase_items_user_id_name_key", if_exists=True)
