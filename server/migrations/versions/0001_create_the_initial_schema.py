"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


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
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_digest"), "sign_in_codes", ["email_digest"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pro_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("list_revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("stores_revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("stock_revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("purchases_revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_lowercase")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "devices",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("last_applied_sequence", sa.BigInteger(), nullable=False),
        sa.Column("last_edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rejections", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_devices")),
    )
    op.create_table(
        "list_items",
        sa.Column(
            "category_tags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("in_cart", sa.Boolean(), nullable=False),
        sa.Column("price_paid", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("line_total", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_purchased", sa.Boolean(), server_default="false", nullable=False),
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
            "unit IN ('un', 'kg', 'g', 'l', 'ml')", name=op.f("ck_list_items_unit_value")
        ),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 120", name=op.f("ck_list_items_name_length")
        ),
        sa.CheckConstraint(
            "deleted_at IS NOT NULL OR NOT is_purchased",
            name=op.f("ck_list_items_purchased_is_deleted"),
        ),
        sa.CheckConstraint(
            "price_paid >= 0 AND line_total >= 0", name=op.f("ck_list_items_prices_not_negative")
        ),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_list_items_quantity_positive")),
        sa.ForeignKeyConstraint(
            ["user_id", "merged_into_id"],
            ["list_items.user_id", "list_items.id"],
            name=op.f("fk_list_items_list_items"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_list_items_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_list_items")),
    )
    op.create_index(
        op.f("ix_list_items_user_id_merged_into_id"),
        "list_items",
        ["user_id", "merged_into_id"],
        unique=False,
        postgresql_where=sa.text("merged_into_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_list_items_user_id_position"),
        "list_items",
        ["user_id", "position"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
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
    op.create_table(
        "sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_sessions")),
    )
    op.create_table(
        "shopping_lists",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_shopping_lists_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_shopping_lists")),
    )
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
    op.create_table(
        "stores",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("cnpj", sa.Text(), nullable=True),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("renamed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("cnpj ~ '^[0-9A-Z]{12}[0-9]{2}$'", name=op.f("ck_stores_cnpj_format")),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 60", name=op.f("ck_stores_name_length")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stores_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_stores")),
        sa.UniqueConstraint("user_id", "cnpj", name=op.f("uq_stores_user_id_cnpj")),
    )
    op.create_index(
        "ix_stores_store_key",
        "stores",
        [sa.literal_column("coalesce(cnpj, name_key)")],
        unique=False,
    )
    op.create_index(
        op.f("ix_stores_user_id_name_key"),
        "stores",
        ["user_id", "name_key"],
        unique=True,
        postgresql_where=sa.text("cnpj IS NULL"),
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
    op.create_table(
        "purchases",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "source",
            sa.Enum("manual", "receipt", name="purchasesource", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column(
            "discount", sa.Numeric(precision=16, scale=2), server_default="0", nullable=False
        ),
        sa.Column("receipt_key", sa.Text(), nullable=True),
        sa.Column("issuer_name", sa.Text(), nullable=True),
        sa.Column("issuer_city", sa.Text(), nullable=True),
        sa.Column(
            "kept_stock_updates",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.CheckConstraint(
            "(source = 'receipt') = (receipt_key IS NOT NULL)",
            name=op.f("ck_purchases_receipt_has_key"),
        ),
        sa.CheckConstraint(
            "source IN ('manual', 'receipt')", name=op.f("ck_purchases_source_value")
        ),
        sa.CheckConstraint(
            "item_count BETWEEN 1 AND 990", name=op.f("ck_purchases_item_count_range")
        ),
        sa.CheckConstraint("total >= 0", name=op.f("ck_purchases_total_not_negative")),
        sa.ForeignKeyConstraint(
            ["user_id", "store_id"],
            ["stores.user_id", "stores.id"],
            name=op.f("fk_purchases_stores"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_purchases")),
        sa.UniqueConstraint(
            "user_id", "receipt_key", name=op.f("uq_purchases_user_id_receipt_key")
        ),
    )
    op.create_index(
        op.f("ix_purchases_user_id_purchased_at_id"),
        "purchases",
        ["user_id", "purchased_at", "id"],
        unique=False,
    )
    op.create_table(
        "store_aliases",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "store_id"],
            ["stores.user_id", "stores.id"],
            name=op.f("fk_store_aliases_stores"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_store_aliases_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_store_aliases")),
    )
    op.create_table(
        "purchase_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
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
            nullable=False,
        ),
        sa.Column("comparable_price", sa.Numeric(precision=24, scale=4), nullable=True),
        sa.Column(
            "comparable_unit",
            sa.Enum("un", "kg", "g", "l", "ml", name="unit", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("source_barcode", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("store_code", sa.Text(), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=12, scale=7), nullable=False),
        sa.Column(
            "unit",
            sa.Enum("un", "kg", "g", "l", "ml", name="unit", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("unit_price", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("line_total", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("net_total", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("stock_item_id", sa.Uuid(), nullable=True),
        sa.Column("stock_added_quantity", sa.Numeric(precision=9, scale=4), nullable=True),
        sa.Column(
            "stock_unit",
            sa.Enum("un", "kg", "g", "l", "ml", name="unit", native_enum=False, length=20),
            nullable=True,
        ),
        sa.CheckConstraint(
            "unit IN ('un', 'kg', 'l')", name=op.f("ck_purchase_items_pricing_unit")
        ),
        sa.CheckConstraint(
            "(unit_price IS NULL) = (line_total IS NULL)",
            name=op.f("ck_purchase_items_prices_together"),
        ),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_purchase_items_quantity_positive")),
        sa.CheckConstraint(
            "unit_price >= 0 AND line_total >= 0",
            name=op.f("ck_purchase_items_prices_not_negative"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "purchase_id"],
            ["purchases.user_id", "purchases.id"],
            name=op.f("fk_purchase_items_purchases"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_purchase_items")),
    )
    op.create_index(
        op.f("ix_purchase_items_user_id_purchase_id_position"),
        "purchase_items",
        ["user_id", "purchase_id", "position"],
        unique=True,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_purchase_items_user_id_purchase_id_position"), table_name="purchase_items"
    )
    op.drop_table("purchase_items")
    op.drop_table("store_aliases")
    op.drop_index(op.f("ix_purchases_user_id_purchased_at_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_table("subscriptions")
    op.drop_index(
        op.f("ix_stores_user_id_name_key"),
        table_name="stores",
        postgresql_where=sa.text("cnpj IS NULL"),
    )
    op.drop_index("ix_stores_store_key", table_name="stores")
    op.drop_table("stores")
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
    op.drop_table("shopping_lists")
    op.drop_table("sessions")
    op.drop_table("receipt_imports")
    op.drop_table("product_links")
    op.drop_table("pro_grants")
    op.drop_index(
        op.f("ix_list_items_user_id_position"),
        table_name="list_items",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_list_items_user_id_merged_into_id"),
        table_name="list_items",
        postgresql_where=sa.text("merged_into_id IS NOT NULL"),
    )
    op.drop_table("list_items")
    op.drop_table("devices")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_email_digest"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("reference_prices")
