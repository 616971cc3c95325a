"""Applies list operations."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, update
from sqlalchemy.dialects.postgresql import insert

from cesta_clara.api.errors import ErrorCode
from cesta_clara.database import execute
from cesta_clara.items.editing import ItemEditor
from cesta_clara.items.table import ItemTable
from cesta_clara.lists import schemas
from cesta_clara.lists.models import ListItem, ShoppingList
from cesta_clara.sync.operations import OperationContext

MAX_LIST_ITEMS = 500


def _build_merge_conditions(
    survivor: type[ListItem], item: type[ListItem]
) -> list[ColumnElement[bool]]:
    """Both rows are still to buy, and summing them discards no price."""
    return [
        ~survivor.in_cart,
        ~item.in_cart,
        survivor.line_total.is_(None),
        item.line_total.is_(None),
        item.price_paid.is_(None),
    ]


_TABLE = ItemTable(
    model=ListItem,
    allows_zero_quantity=False,
    max_item_count=MAX_LIST_ITEMS,
    full_code=ErrorCode.LIST_FULL,
    not_found_code=ErrorCode.LIST_ITEM_NOT_FOUND,
    is_editable=~ListItem.is_purchased,
    build_merge_conditions=_build_merge_conditions,
    product_columns=("barcode", "category_tags"),
    removal_columns=("deleted_at", "is_purchased"),
)
list_editor = ItemEditor(_TABLE)

_MOVE_ITEM = update(ListItem).where(_TABLE.is_item, ListItem.moved_at <= bindparam("time"))
_UPDATE_ITEMS = update(ListItem).where(
    ListItem.user_id == bindparam("user"), ListItem.id == any_(bindparam("items"))
)


def add_item(context: OperationContext, operation: schemas.AddListItemOperation) -> None:
    values = {**dict(operation.item), "moved_at": context.edited_at}
    list_editor.add_item(context, operation.item.id, values)


def update_item(context: OperationContext, operation: schemas.UpdateListItemOperation) -> None:
    list_editor.update_item(context, operation.item_id, operation.changes)


def delete_item(context: OperationContext, operation: schemas.DeleteListItemOperation) -> None:
    list_editor.delete_item(context, operation.item_id)


def restore_item(context: OperationContext, operation: schemas.RestoreListItemOperation) -> None:
    list_editor.update_item(context, operation.item_id, {})


def move_item(context: OperationContext, operation: schemas.MoveListItemOperation) -> None:
    conditions = {"user": context.user_id, "item": operation.item_id, "time": context.edited_at}
    execute(
        _MOVE_ITEM, {**conditions, "position": operation.position, "moved_at": context.edited_at}
    )


def rename_list(context: OperationContext, operation: schemas.RenameListOperation) -> None:
    values = {"name": operation.name, "updated_at": context.edited_at}
    execute(
        insert(ShoppingList)
        .values(user_id=context.user_id, **values)
        .on_conflict_do_update(
            index_elements=[ShoppingList.user_id],
            set_=values,
            where=ShoppingList.updated_at <= context.edited_at,
        )
    )


def mark_items_purchased(user_id: UUID, item_ids: Collection[UUID], purchased_at: datetime) -> None:
    """Remove the items from the list for good: no later edit restores them."""
    values = {"is_purchased": True, "deleted_at": purchased_at}
    execute(_UPDATE_ITEMS, {"user": user_id, "items": list(item_ids), **values})
