"""Applies stock operations."""

from cesta_clara.api.errors import ErrorCode
from cesta_clara.common.stock import clamp_quantity
from cesta_clara.common.units import convert_quantity
from cesta_clara.items.editing import ItemEditor
from cesta_clara.items.table import ItemRow, ItemTable
from cesta_clara.stock import schemas
from cesta_clara.stock.models import StockItem
from cesta_clara.sync.operations import OperationContext

MAX_STOCK_ITEMS = 2000

STOCK_TABLE = ItemTable(
    model=StockItem,
    allows_zero_quantity=True,
    max_item_count=MAX_STOCK_ITEMS,
    full_code=ErrorCode.STOCK_FULL,
    not_found_code=ErrorCode.STOCK_ITEM_NOT_FOUND,
)
_editor = ItemEditor(STOCK_TABLE)


def add_item(context: OperationContext, operation: schemas.AddStockItemOperation) -> None:
    _editor.add_item(context, operation.item.id, dict(operation.item))


def update_item(context: OperationContext, operation: schemas.UpdateStockItemOperation) -> None:
    _editor.update_item(context, operation.item_id, operation.changes)


def delete_item(context: OperationContext, operation: schemas.DeleteStockItemOperation) -> None:
    _editor.delete_item(context, operation.item_id)


def restore_item(context: OperationContext, operation: schemas.RestoreStockItemOperation) -> None:
    _editor.update_item(context, operation.item_id, {})


def adjust_item(context: OperationContext, operation: schemas.AdjustStockItemOperation) -> None:
    """Add the delta whatever its age, so that the changes of all phones add up."""
    # A delta is also an edit: it restores an item deleted earlier, and outdates older counts.
    _editor.update_item(context, operation.item_id, {})
    item = STOCK_TABLE.read_item(context.user_id, operation.item_id)
    _add_delta(context, operation, item)
    if item.merged_into_id:
        _add_delta(context, operation, STOCK_TABLE.read_item(context.user_id, item.merged_into_id))


def _add_delta(
    context: OperationContext, operation: schemas.AdjustStockItemOperation, item: ItemRow
) -> None:
    delta = convert_quantity(operation.delta, operation.unit, item.unit)
    if delta is not None:
        values = {"quantity": clamp_quantity(item.quantity + delta)}
        STOCK_TABLE.update_item(context.user_id, item.id, values)
