from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKeyConstraint, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.common.units import Unit
from cesta_clara.database import Base, MoneyColumn, QuantityColumn, build_enum_constraint
from cesta_clara.users.models import OwnerKey


class ShoppingList(Base):
    """The name of the user's one list. An unnamed list needs no row."""

    __tablename__ = "shopping_lists"

    user_id: Mapped[OwnerKey]
    name: Mapped[str]
    updated_at: Mapped[datetime]


class ListItem(Base):
    __tablename__ = "list_items"
    __table_args__ = (
        CheckConstraint("char_length(name) BETWEEN 1 AND 120", name="name_length"),
        CheckConstraint("quantity > 0", name="quantity_positive"),
        CheckConstraint("price_paid >= 0 AND line_total >= 0", name="prices_not_negative"),
        CheckConstraint("deleted_at IS NOT NULL OR NOT is_purchased", name="purchased_is_deleted"),
        build_enum_constraint("unit", Unit),
        Index(None, "user_id", "position", postgresql_where=text("deleted_at IS NULL")),
        Index(
            None, "user_id", "merged_into_id", postgresql_where=text("merged_into_id IS NOT NULL")
        ),
        ForeignKeyConstraint(
            ["user_id", "merged_into_id"],
            ["list_items.user_id", "list_items.id"],
            ondelete="CASCADE",
        ),
    )

    user_id: Mapped[OwnerKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    name_key: Mapped[str]
    barcode: Mapped[str | None]
    category_tags: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    quantity: Mapped[QuantityColumn]
    unit: Mapped[Unit]
    in_cart: Mapped[bool]
    price_paid: Mapped[MoneyColumn | None]
    line_total: Mapped[MoneyColumn | None]
    position: Mapped[int] = mapped_column(BigInteger)

    # A move has its own timestamp, so that it never competes with a tick or a price.
    edited_at: Mapped[datetime]
    moved_at: Mapped[datetime]
    # A deleted item stays as a tombstone. Only one that was not purchased can be restored.
    deleted_at: Mapped[datetime | None]
    is_purchased: Mapped[bool] = mapped_column(server_default="false")

    # The phone that added the item, and the merge that hides it; see `merging`.
    device_id: Mapped[UUID]
    merged_into_id: Mapped[UUID | None]
    merged_revision: Mapped[int | None] = mapped_column(BigInteger)
