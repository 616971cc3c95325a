"""Add subscriptions, Pro grants and reference prices"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "reference_prices",
        sa.Column("barcode", sa.Text(), nullable=False),
        sa.Column("store_key", sa.Text(), nullable=False),
        sa.Column("store_name", sa.Text(), nullable=False),
        sa.Column("store_city", sa.Text(), nullable=True),
        sa.Column("median_price", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("sample_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "sample_count >= 3", name=op.f("ck_reference_prices_sample_count_minimum")
        ),
        sa.PrimaryKeyConstraint("barcode", "store_key", name=op.f("pk_reference_prices")),
    )
    op.create_table(
        "pro_grants",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pro_grants_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_pro_grants")),
    )
    op.create_table(
        "subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("id", name=op.f("uq_subscriptions_id")),
    )
    op.create_index(
        "ix_stores_store_key",
        "stores",
        [sa.literal_column("coalesce(cnpj, name_key)")],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index("ix_stores_store_key", table_name="stores")
    op.drop_table("subscriptions")
    op.drop_table("pro_grants")
    op.drop_table("reference_prices")
