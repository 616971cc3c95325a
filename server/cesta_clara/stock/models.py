from sqlalchemy import CheckConstraint, Index, text

from cesta_clara.items.models import SyncedItem, build_item_constraints


class StockItem(SyncedItem):
    __tablename__ = "stock_items"
    __table_args__ = (
        *build_item_constraints(__tablename__),
        CheckConstraint("quantity >= 0", name="quantity_not_negative"),
        Index(None, "user_id", "name_key", postgresql_where=text("deleted_at IS NULL")),
    )
