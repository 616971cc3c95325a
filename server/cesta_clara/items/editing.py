"""Applies item edits. The last write wins per item, and a delete is a write like any other."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from cesta_clara.api.errors import ApiError
from cesta_clara.common.names import normalize_name
from cesta_clara.database import execute
from cesta_clara.items.merging import ItemMerger
from cesta_clara.items.table import ItemTable
from cesta_clara.sync.operations import OperationContext


class ItemEditor:
    def __init__(self, table: ItemTable) -> None:
        self._table = table
        self.merger = ItemMerger(table)
        item = table.model
        self._insert_item = insert(item).on_conflict_do_nothing()
        self._count_items = select(func.count()).where(
            item.user_id == bindparam("user"), item.deleted_at.is_(None)
        )
        # These two statements set whichever columns their other parameters name.
        self._edit_item = update(item).where(
            table.is_item, table.is_editable, item.edited_at <= bindparam("time")
        )
        self._edit_ordinary_item = self._edit_item.where(
            item.deleted_at.is_(None), ~self.merger.has_unseen_merge
        )

    def add_item(
        self, context: OperationContext, item_id: UUID, values: Mapping[str, object]
    ) -> None:
        self._require_capacity(context.user_id)
        owner = {"user_id": context.user_id, "device_id": context.device_id}
        execute(self._insert_item, {**owner, **_build_column_values(context, values)})
        self.merger.merge_duplicate(context, item_id)

    def update_item(
        self, context: OperationContext, item_id: UUID, changes: Mapping[str, object]
    ) -> None:
        """Apply `changes` unless the item has a newer edit, restoring the item if it is deleted."""
        parameters = _build_edit_parameters(context, item_id, changes)
        # One statement covers nearly every edit: the newest one, to an item that is not deleted.
        ordinary_parameters = {**parameters, "known_revision": context.known_revision}
        if execute(self._edit_ordinary_item, ordinary_parameters).rowcount:
            return

        with self.merger.separate_items(context, [item_id]):
            item = self._table.read_item(context.user_id, item_id)
            if not item.is_editable or item.edited_at > context.edited_at:
                return
            if item.deleted_at is not None:
                self._require_capacity(context.user_id)
            execute(self._edit_item, {**parameters, "deleted_at": None})
        if item.deleted_at is not None:
            self.merger.merge_duplicate(context, item_id)

    def delete_item(self, context: OperationContext, item_id: UUID) -> None:
        parameters = _build_edit_parameters(context, item_id, {"deleted_at": context.edited_at})
        with self.merger.separate_items(context, [item_id]):
            execute(self._edit_item, parameters)

    def _require_capacity(self, user_id: UUID) -> None:
        limit = self._table.max_item_count
        if execute(self._count_items, {"user": user_id}).scalar_one() >= limit:
            raise ApiError(self._table.full_code, f"the user already has {limit} such items")


def _build_column_values(
    context: OperationContext, fields: Mapping[str, object]
) -> dict[str, object]:
    values = {**fields, "edited_at": context.edited_at}
    if "name" in fields:
        values["name_key"] = normalize_name(str(fields["name"]))
    return values


def _build_edit_parameters(
    context: OperationContext, item_id: UUID, changes: Mapping[str, object]
) -> dict[str, object]:
    conditions = {"user": context.user_id, "item": item_id, "time": context.edited_at}
    return {**conditions, **_build_column_values(context, changes)}
