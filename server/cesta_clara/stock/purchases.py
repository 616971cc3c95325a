"""Adds a purchase to stock, and takes it back."""

from collections.abc import Collection, Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, func, or_, select, update

from cesta_clara.common.json_queries import unpack_json_rows
from cesta_clara.common.names import normalize_name
from cesta_clara.common.stock import ProductAmount, StockEntry, StockIndex, clamp_quantity
from cesta_clara.common.units import convert_quantity
from cesta_clara.database import execute
from cesta_clara.stock.models import StockItem
from cesta_clara.stock.queries import SELECT_STOCK_ITEMS
from cesta_clara.stock.schemas import StockUpdate

_SELECT_MATCHING_ITEMS = SELECT_STOCK_ITEMS.where(
    or_(
        StockItem.barcode == any_(bindparam("barcodes")),
        StockItem.name_key == any_(bindparam("name_keys")),
    )
)
_SELECT_ITEMS_BY_ID = select(StockItem.id, StockItem.quantity, StockItem.unit).where(
    StockItem.user_id == bindparam("user"), StockItem.id == any_(bindparam("items"))
)
_NEW_QUANTITIES = unpack_json_rows("rows", StockItem.__table__.columns["id", "quantity"])
_SET_QUANTITIES = (
    update(StockItem)
    .where(StockItem.user_id == bindparam("user"), StockItem.id == _NEW_QUANTITIES.c.id)
    .values(
        quantity=_NEW_QUANTITIES.c.quantity,
        # The edit time rises, so that an older count from an offline phone does not erase this.
        edited_at=func.greatest(StockItem.edited_at, bindparam("time")),
    )
)


class StockPlan(NamedTuple):
    updates: list[StockUpdate | None]
    new_quantity_by_id: dict[UUID, Decimal]


def add_to_stock(
    user_id: UUID, amounts: Sequence[ProductAmount], edited_at: datetime
) -> list[StockUpdate | None]:
    """Add each amount to the stock item that it matches, if any. Return one result per amount."""
    plan = plan_stock_updates(user_id, amounts)
    _save_quantities(user_id, plan.new_quantity_by_id, edited_at)
    return plan.updates


def plan_stock_updates(user_id: UUID, amounts: Sequence[ProductAmount]) -> StockPlan:
    parameters = {
        "user": user_id,
        "barcodes": [amount.barcode for amount in amounts if amount.barcode],
        "name_keys": [normalize_name(amount.name) for amount in amounts],
    }
    rows = execute(_SELECT_MATCHING_ITEMS, parameters)
    index = StockIndex(StockEntry(**row._asdict()) for row in rows)

    updates: list[StockUpdate | None] = []
    quantity_by_id: dict[UUID, Decimal] = {}
    for amount in amounts:
        entry = index.find_entry(amount)
        if entry is None:
            updates.append(None)
            continue
        added = entry.add_amount(amount)
        updates.append(StockUpdate(stock_item_id=entry.id, added_quantity=added, unit=entry.unit))
        if added:
            quantity_by_id[entry.id] = entry.quantity
    return StockPlan(updates, quantity_by_id)


def subtract_from_stock(
    user_id: UUID, updates: Collection[StockUpdate], edited_at: datetime
) -> None:
    """Take back what `updates` added, never going below 0."""
    parameters = {"user": user_id, "items": [change.stock_item_id for change in updates]}
    item_by_id = {item.id: item for item in execute(_SELECT_ITEMS_BY_ID, parameters)}

    quantity_by_id: dict[UUID, Decimal] = {}
    for change in updates:
        item = item_by_id.get(change.stock_item_id)
        if item is None or change.added_quantity is None:
            continue
        if delta := convert_quantity(change.added_quantity, change.unit, item.unit):
            quantity = quantity_by_id.get(item.id, item.quantity)
            quantity_by_id[item.id] = clamp_quantity(quantity - delta)
    _save_quantities(user_id, quantity_by_id, edited_at)


def _save_quantities(
    user_id: UUID, quantity_by_id: dict[UUID, Decimal], edited_at: datetime
) -> None:
    if quantity_by_id:
        rows = [{"id": key, "quantity": quantity} for key, quantity in quantity_by_id.items()]
        execute(_SET_QUANTITIES, {"user": user_id, "rows": rows, "time": edited_at})
