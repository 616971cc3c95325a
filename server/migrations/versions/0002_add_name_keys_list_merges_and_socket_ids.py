"""Add name keys, list merges and socket ids"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("list_items", sa.Column("name_key", sa.Text()))
    op.execute("UPDATE list_items SET name_key = lower(name)")
    op.alter_column("list_items", "name_key", nullable=False)
    op.add_column("list_items", sa.Column("device_id", sa.Uuid()))
    op.execute("UPDATE list_items SET device_id = user_id")
    op.alter_column("list_items", "device_id", nullable=False)
    op.add_column("list_items", sa.Column("merged_into_id", sa.Uuid(), nullable=True))
    op.add_column("list_items", sa.Column("merged_revision", sa.BigInteger(), nullable=True))
    op.create_index(
        op.f("ix_list_items_user_id_merged_into_id"),
        "list_items",
        ["user_id", "merged_into_id"],
        unique=False,
        postgresql_where=sa.text("merged_into_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_list_items_list_items"),
        "list_items",
        "list_items",
        ["user_id", "merged_into_id"],
        ["user_id", "id"],
        ondelete="CASCADE",
    )
    op.add_column("purchase_items", sa.Column("name_key", sa.Text()))
    op.execute("UPDATE purchase_items SET name_key = lower(name)")
    op.alter_column("purchase_items", "name_key", nullable=False)
    op.add_column("sessions", sa.Column("socket_id", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("sessions", "socket_id")
    op.drop_column("purchase_items", "name_key")
    op.drop_constraint(op.f("fk_list_items_list_items"), "list_items", type_="foreignkey")
    op.drop_index(
        op.f("ix_list_items_user_id_merged_into_id"),
        table_name="list_items",
        postgresql_where=sa.text("merged_into_id IS NOT NULL"),
    )
    op.drop_column("list_items", "merged_revision")
    op.drop_column("list_items", "merged_into_id")
    op.drop_column("list_items", "device_id")
    op.drop_column("list_items", "name_key")
