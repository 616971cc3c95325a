from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from cesta_clara.common.tables import Base, MoneyColumn
from cesta_clara.items.models import SyncedItem, build_item_constraints
from cesta_clara.users.models import OwnerKey


class ShoppingList(Base):
    """The name of the user's one list. An unnamed list needs no row."""

    __tablename__ = "shopping_lists"

    user_id: Mapped[OwnerKey]
    name: Mapped[str]
    updated_at: Mapped[datetime]


class ListItem(SyncedItem):
    __tablename__ = "list_items"
    __table_args__ = (
        *build_item_constraints(__tablename__),
        CheckConstraint("quantity > 0", name="quantity_positive"),
        CheckConstraint("price_paid >= 0 AND line_total >= 0", name="prices_not_negative"),
        CheckConstraint("deleted_at IS NOT NULL OR NOT is_purchased", name="purchased_is_deleted"),
        Index(None, "user_id", "position", postgresql_where=text("deleted_at IS NULL")),
    )

    category_tags: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    in_cart: Mapped[bool]
    price_paid: Mapped[MoneyColumn | None]
    line_total: Mapped[MoneyColumn | None]
    position: Mapped[int] = mapped_column(BigInteger)
    # A move has its own timestamp, so that it never competes with a tick or a price.
    moved_at: Mapped[datetime]
    is_purchased: Mapped[bool] = mapped_column(server_default="false")
