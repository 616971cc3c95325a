from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, Numeric, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.categories.category import Category
from cesta_clara.common.tables import Base, MoneyColumn, QuantityColumn, build_enum_constraint
from cesta_clara.common.units import Unit
from cesta_clara.users.models import OwnerKey


class PurchaseSource(StrEnum):
    MANUAL = "manual"
    RECEIPT = "receipt"


class Purchase(Base):
    __tablename__ = "purchases"
    __table_args__ = (
        # Deferred, because deleting a user cascades to stores and purchases in either order.
        ForeignKeyConstraint(
            ["user_id", "store_id"],
            ["stores.user_id", "stores.id"],
            deferrable=True,
            initially="DEFERRED",
        ),
        CheckConstraint("total >= 0", name="total_not_negative"),
        CheckConstraint("item_count BETWEEN 1 AND 990", name="item_count_range"),
        build_enum_constraint("source", PurchaseSource),
        CheckConstraint("(source = 'receipt') = (receipt_key IS NOT NULL)", name="receipt_has_key"),
        UniqueConstraint("user_id", "receipt_key"),
        Index(None, "user_id", "purchased_at", "id"),
    )

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID]
    purchased_at: Mapped[datetime]
    source: Mapped[PurchaseSource]
    total: Mapped[MoneyColumn]
    item_count: Mapped[int]
    # Cart items that the checkout left out, because an earlier purchase had bought them.
    skipped_item_count: Mapped[int] = mapped_column(server_default="0")

    # From the receipt. `total` is the amount paid, with the discount already taken off.
    discount: Mapped[MoneyColumn] = mapped_column(server_default="0")
    receipt_key: Mapped[str | None]
    issuer_name: Mapped[str | None]
    issuer_city: Mapped[str | None]
    # The receipt was already outside the free window when it was saved. Undo can still delete it.
    was_hidden_on_import: Mapped[bool] = mapped_column(server_default="false")
    # `StockUpdate`s of a replaced manual purchase that no line of the receipt repeated.
    kept_stock_updates: Mapped[list[dict[str, str]]] = mapped_column(JSONB, server_default="[]")


class PurchaseItem(Base):
    __tablename__ = "purchase_items"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "purchase_id"], ["purchases.user_id", "purchases.id"], ondelete="CASCADE"
        ),
        CheckConstraint("quantity > 0", name="quantity_positive"),
        CheckConstraint("unit IN ('un', 'kg', 'l')", name="pricing_unit"),
        CheckConstraint("unit_price >= 0 AND line_total >= 0", name="prices_not_negative"),
        CheckConstraint("(unit_price IS NULL) = (line_total IS NULL)", name="prices_together"),
        Index(None, "user_id", "purchase_id", "position", unique=True),
        Index(None, "user_id", "name_key"),
        Index(None, "user_id", "barcode", postgresql_where=text("barcode IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    # In a checkout this is the list item's id, so the key lets that item be bought only once.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    purchase_id: Mapped[UUID]
    position: Mapped[int]

    # The product, as a product link names it if the line has one.
    name: Mapped[str]
    name_key: Mapped[str]
    barcode: Mapped[str | None]
    category: Mapped[Category]
    # The price per un, kg or l of the contents: with a pack size, that of 1 kg and not of the bag.
    comparable_price: Mapped[Decimal | None] = mapped_column(Numeric(24, 4))
    comparable_unit: Mapped[Unit]

    # As scanned or printed, whatever the link says.
    source_barcode: Mapped[str | None]
    description: Mapped[str | None]
    store_code: Mapped[str | None]
    # Three more decimals than a list item has, so that g and ml convert exactly.
    quantity: Mapped[Decimal] = mapped_column(Numeric(12, 7))
    unit: Mapped[Unit]
    unit_price: Mapped[MoneyColumn | None]
    line_total: Mapped[MoneyColumn | None]
    # The line's share of the purchase's total, after discounts and fees.
    net_total: Mapped[MoneyColumn]

    # What this item added to stock. No foreign key: the record outlives the stock item.
    stock_item_id: Mapped[UUID | None]
    stock_added_quantity: Mapped[QuantityColumn | None]
    stock_unit: Mapped[Unit | None]
