"""Describes a table of synchronized items to the code that edits and merges them."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, Update, and_, bindparam, select, true, update

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.database import execute
from cesta_clara.items.models import SyncedItem

ItemRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True, kw_only=True)
class ItemTable:
    model: type[SyncedItem]
    allows_zero_quantity: bool
    max_item_count: int
    full_code: ErrorCode
    not_found_code: ErrorCode
    # False for a tombstone that nothing may restore.
    is_editable: ColumnElement[bool] = field(default_factory=true)
    # Further conditions for merging the second row into the first.
    build_merge_conditions: Callable[[Any, Any], list[ColumnElement[bool]]] = lambda *_: []
    # The columns that describe a scanned product, and those that say how a row was removed.
    product_columns: tuple[str, ...] = ("barcode",)
    removal_columns: tuple[str, ...] = ("deleted_at",)

    @cached_property
    def is_item(self) -> ColumnElement[bool]:
        return and_(self.model.user_id == bindparam("user"), self.model.id == bindparam("item"))

    @cached_property
    def _select_item(self) -> Select[*tuple[Any, ...]]:
        return select(self.model, self.is_editable.label("is_editable")).where(self.is_item)

    @cached_property
    def _update_item(self) -> Update:
        return update(self.model).where(self.is_item)

    def read_item(self, user_id: UUID, item_id: UUID) -> ItemRow:
        """Return the item or its tombstone."""
        item = execute(self._select_item, {"user": user_id, "item": item_id}).first()
        if item is None:
            raise ApiError(self.not_found_code, f"no item has id {item_id}")
        return item

    def update_item(self, user_id: UUID, item_id: UUID, values: Mapping[str, object]) -> None:
        execute(self._update_item, {"user": user_id, "item": item_id, **values})
