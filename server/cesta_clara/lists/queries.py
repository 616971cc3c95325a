"""Statements that read the list of the user in the `user` parameter."""

from sqlalchemy import and_, bindparam, select

from cesta_clara.lists.models import ListItem, ShoppingList

IS_ON_LIST = and_(ListItem.user_id == bindparam("user"), ListItem.deleted_at.is_(None))

SELECT_LIST_NAME = select(ShoppingList.name).where(ShoppingList.user_id == bindparam("user"))

SELECT_LIST_ITEMS = (
    select(
        ListItem.id,
        ListItem.name,
        ListItem.barcode,
        ListItem.quantity,
        ListItem.unit,
        ListItem.in_cart,
        ListItem.price_paid,
        ListItem.line_total,
        ListItem.position,
        ListItem.category_tags,
    )
    .where(IS_ON_LIST)
    .order_by(ListItem.position, ListItem.id)
)
