"""Add receipts and product links"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "product_links",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("cnpj", sa.Text(), nullable=False),
        sa.Column("store_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("pack_quantity", sa.Numeric(precision=9, scale=4), nullable=True),
        sa.Column(
            "pack_unit",
            sa.Enum("un", "kg", "g", "l", "ml", name="unit", native_enum=False, length=20),
            nullable=True,
        ),
        sa.CheckConstraint(
            "pack_unit IN ('un', 'kg', 'g', 'l', 'ml')",
            name=op.f("ck_product_links_pack_unit_value"),
        ),
        sa.CheckConstraint(
            "(pack_quantity IS NULL) = (pack_unit IS NULL)",
            name=op.f("ck_product_links_pack_together"),
        ),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 120", name=op.f("ck_product_links_name_length")
        ),
        sa.CheckConstraint(
            "pack_quantity > 0", name=op.f("ck_product_links_pack_quantity_positive")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_product_links_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "cnpj", "store_code", name=op.f("pk_product_links")),
    )
    op.create_table(
        "receipt_imports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "receipt", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "receipt IS NULL OR error_code IS NULL", name=op.f("ck_receipt_imports_one_result")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_receipt_imports_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_receipt_imports")),
    )
    op.add_column(
        "purchase_items",
        sa.Column(
            "category",
            sa.Enum(
                "produce",
                "meat",
                "dairy",
                "bakery",
                "pantry",
                "snacks",
                "frozen",
                "beverages",
                "cleaning",
                "personal_care",
                "pet",
                "other",
                name="category",
                native_enum=False,
                length=20,
            ),
            nullable=True,
        ),
    )
    op.execute("UPDATE purchase_items SET category = 'other'")
    op.alter_column("purchase_items", "category", nullable=False)
    op.add_column(
        "purchase_items",
        sa.Column("comparable_price", sa.Numeric(precision=24, scale=4), nullable=True),
    )
    op.add_column(
        "purchase_items",
        sa.Column(
            "comparable_unit",
            sa.Enum("un", "kg", "g", "l", "ml", name="unit", native_enum=False, length=20),
            nullable=True,
        ),
    )
    op.execute("UPDATE purchase_items SET comparable_unit = unit")
    op.alter_column("purchase_items", "comparable_unit", nullable=False)
    op.add_column("purchase_items", sa.Column("source_barcode", sa.Text(), nullable=True))
    op.add_column("purchase_items", sa.Column("description", sa.Text(), nullable=True))
    op.add_column("purchase_items", sa.Column("store_code", sa.Text(), nullable=True))
    op.add_column(
        "purchase_items", sa.Column("net_total", sa.Numeric(precision=16, scale=2), nullable=True)
    )
    op.execute("UPDATE purchase_items SET net_total = coalesce(line_total, 0)")
    op.alter_column("purchase_items", "net_total", nullable=False)
    op.add_column(
        "purchases",
        sa.Column(
            "discount", sa.Numeric(precision=16, scale=2), server_default="0", nullable=False
        ),
    )
    op.add_column("purchases", sa.Column("receipt_key", sa.Text(), nullable=True))
    op.add_column("purchases", sa.Column("issuer_name", sa.Text(), nullable=True))
    op.add_column("purchases", sa.Column("issuer_city", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_purchases_user_id_receipt_key"), "purchases", ["user_id", "receipt_key"]
    )
    op.execute("UPDATE purchase_items SET source_barcode = barcode, comparable_price = unit_price")
    op.create_check_constraint(
        "receipt_has_key", "purchases", "(source = 'receipt') = (receipt_key IS NOT NULL)"
    )


def downgrade() -> None:
    op.drop_constraint(op.f("uq_purchases_user_id_receipt_key"), "purchases", type_="unique")
    op.drop_column("purchases", "issuer_city")
    op.drop_column("purchases", "issuer_name")
    op.drop_column("purchases", "receipt_key")
    op.drop_column("purchases", "discount")
    op.drop_column("purchase_items", "net_total")
    op.drop_column("purchase_items", "store_code")
    op.drop_column("purchase_items", "description")
    op.drop_column("purchase_items", "source_barcode")
    op.drop_column("purchase_items", "comparable_unit")
    op.drop_column("purchase_items", "comparable_price")
    op.drop_column("purchase_items", "category")
    op.drop_table("receipt_imports")
    op.drop_table("product_links")
