"""Statements that read the stock of the user in the `user` parameter."""

from sqlalchemy import bindparam, select

from cesta_clara.stock.models import StockItem

SELECT_STOCK_ITEMS = (
    select(StockItem.id, StockItem.name, StockItem.barcode, StockItem.quantity, StockItem.unit)
    .where(StockItem.user_id == bindparam("user"), StockItem.deleted_at.is_(None))
    .order_by(StockItem.name_key, StockItem.id)
)
