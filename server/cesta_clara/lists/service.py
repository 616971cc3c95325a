"""Applies list operations. The last write wins per item, and a delete is a write like any other."""

from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.common.names import normalize_name
from cesta_clara.database import execute
from cesta_clara.lists import schemas
from cesta_clara.lists.merging import HAS_UNSEEN_MERGE, merge_duplicate, separate_merged_items
from cesta_clara.lists.models import ListItem, ShoppingList
from cesta_clara.lists.queries import IS_ITEM, IS_ON_LIST
from cesta_clara.sync.operations import OperationContext

MAX_LIST_ITEMS = 500

_COUNT_ITEMS = select(func.count()).where(IS_ON_LIST)
_INSERT_ITEM = insert(ListItem).on_conflict_do_nothing()
_SELECT_ITEM_STATE = select(ListItem.edited_at, ListItem.deleted_at, ListItem.is_purchased).where(
    IS_ITEM
)

# These statements set whichever columns their other parameters name.
_EDIT_ITEM = update(ListItem).where(
    IS_ITEM, ListItem.edited_at <= bindparam("time"), ~ListItem.is_purchased
)
_EDIT_ORDINARY_ITEM = _EDIT_ITEM.where(ListItem.deleted_at.is_(None), ~HAS_UNSEEN_MERGE)
_MOVE_ITEM = update(ListItem).where(IS_ITEM, ListItem.moved_at <= bindparam("time"))
_UPDATE_ITEMS = update(ListItem).where(
    ListItem.user_id == bindparam("user"), ListItem.id == any_(bindparam("items"))
)


def add_item(context: OperationContext, operation: schemas.AddListItemOperation) -> None:
    _require_capacity(context.user_id)
    item = operation.item
    execute(
        _INSERT_ITEM,
        {
            **dict(item),
            "user_id": context.user_id,
            "device_id": context.device_id,
            "name_key": normalize_name(item.name),
            "edited_at": context.edited_at,
            "moved_at": context.edited_at,
        },
    )
    merge_duplicate(context, item.id)


def update_item(context: OperationContext, operation: schemas.UpdateListItemOperation) -> None:
    changes = dict(operation.changes)
    if "name" in operation.changes:
        changes["name_key"] = normalize_name(operation.changes["name"])
    _edit_item(context, operation.item_id, changes)


def restore_item(context: OperationContext, operation: schemas.RestoreListItemOperation) -> None:
    _edit_item(context, operation.item_id, {})


def delete_item(context: OperationContext, operation: schemas.DeleteListItemOperation) -> None:
    values = {"edited_at": context.edited_at, "deleted_at": context.edited_at}
    with separate_merged_items(context, [operation.item_id]):
        execute(_EDIT_ITEM, _build_parameters(context, operation.item_id, values))


def move_item(context: OperationContext, operation: schemas.MoveListItemOperation) -> None:
    values = {"moved_at": context.edited_at, "position": operation.position}
    execute(_MOVE_ITEM, _build_parameters(context, operation.item_id, values))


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


def _edit_item(context: OperationContext, item_id: UUID, changes: Mapping[str, object]) -> None:
    parameters = _build_parameters(context, item_id, {**changes, "edited_at": context.edited_at})
    # One statement covers nearly every edit: the newest one, to an item that is on the list.
    ordinary_parameters = {**parameters, "known_revision": context.known_revision}
    if execute(_EDIT_ORDINARY_ITEM, ordinary_parameters).rowcount:
        return

    with separate_merged_items(context, [item_id]):
        item = execute(_SELECT_ITEM_STATE, {"user": context.user_id, "item": item_id}).first()
        if item is None:
            raise ApiError(ErrorCode.LIST_ITEM_NOT_FOUND, f"no list item has id {item_id}")
        if item.is_purchased or item.edited_at > context.edited_at:
            return
        if item.deleted_at is not None:
            _require_capacity(context.user_id)
        execute(_EDIT_ITEM, {**parameters, "deleted_at": None})
    if item.deleted_at is not None:
        merge_duplicate(context, item_id)


def _build_parameters(
    context: OperationContext, item_id: UUID, values: Mapping[str, object]
) -> dict[str, object]:
    return {"user": context.user_id, "item": item_id, "time": context.edited_at, **values}


def _require_capacity(user_id: UUID) -> None:
    if execute(_COUNT_ITEMS, {"user": user_id}).scalar_one() >= MAX_LIST_ITEMS:
        raise ApiError(ErrorCode.LIST_FULL, f"the list already has {MAX_LIST_ITEMS} items")
