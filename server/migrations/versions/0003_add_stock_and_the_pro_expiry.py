"""Add stock and the Pro expiry"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "stock_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=9, scale=4), nullable=False),
        sa.Column(
            "unit",
            sa.Enum("un", "kg", "g", "l", "ml", name="unit", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("merged_revision", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "unit IN ('un', 'kg', 'g', 'l', 'ml')", name=op.f("ck_stock_items_unit_value")
        ),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 120", name=op.f("ck_stock_items_name_length")
        ),
        sa.CheckConstraint("quantity >= 0", name=op.f("ck_stock_items_quantity_not_negative")),
        sa.ForeignKeyConstraint(
            ["user_id", "merged_into_id"],
            ["stock_items.user_id", "stock_items.id"],
            name=op.f("fk_stock_items_stock_items"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stock_items_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_stock_items")),
    )
    op.create_index(
        op.f("ix_stock_items_user_id_merged_into_id"),
        "stock_items",
        ["user_id", "merged_into_id"],
        unique=False,
        postgresql_where=sa.text("merged_into_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_stock_items_user_id_name_key"),
        "stock_items",
        ["user_id", "name_key"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.add_column("purchase_items", sa.Column("stock_item_id", sa.Uuid(), nullable=True))
    op.add_column(
        "purchase_items",
        sa.Column("stock_added_quantity", sa.Numeric(precision=9, scale=4), nullable=True),
    )
    op.add_column(
        "purchase_items",
        sa.Column(
            "stock_unit",
            sa.Enum("un", "kg", "g", "l", "ml", name="unit", native_enum=False, length=20),
            nullable=True,
        ),
    )
    op.add_column("stores", sa.Column("renamed_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("users", sa.Column("pro_expires_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "users", sa.Column("stock_revision", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column(
        "users",
        sa.Column("purchases_revision", sa.BigInteger(), server_default="0", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("users", "purchases_revision")
    op.drop_column("users", "stock_revision")
    op.drop_column("users", "pro_expires_at")
    op.drop_column("stores", "renamed_at")
    op.drop_column("purchase_items", "stock_unit")
    op.drop_column("purchase_items", "stock_added_quantity")
    op.drop_column("purchase_items", "stock_item_id")
    op.drop_index(
        op.f("ix_stock_items_user_id_name_key"),
        table_name="stock_items",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_stock_items_user_id_merged_into_id"),
        table_name="stock_items",
        postgresql_where=sa.text("merged_into_id IS NOT NULL"),
    )
    op.drop_table("stock_items")
