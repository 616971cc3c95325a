"""Maps each operation to the function that applies it.

A handler runs under the user's lock. It rejects its operation by raising ApiError, and must do so
before its first write, because the whole batch shares one transaction.
"""

from collections.abc import Callable
from typing import Any, NamedTuple

from cesta_clara.lists import schemas as list_schemas
from cesta_clara.lists import service as lists
from cesta_clara.purchases.checkout import apply_checkout
from cesta_clara.purchases.deletion import apply_purchase_deletion
from cesta_clara.purchases.schemas import CheckoutOperation, DeletePurchaseOperation
from cesta_clara.stock import schemas as stock_schemas
from cesta_clara.stock import service as stock
from cesta_clara.stores.editing import merge_stores, rename_store
from cesta_clara.stores.schemas import (
    CreateStoreOperation,
    MergeStoresOperation,
    RenameStoreOperation,
)
from cesta_clara.stores.service import create_store
from cesta_clara.sync.operations import BaseOperation, OperationContext
from cesta_clara.users.changes import Section


class Handler(NamedTuple):
    apply: Callable[[OperationContext, Any], None]
    changed_sections: set[Section]


HANDLER_BY_OPERATION: dict[type[BaseOperation], Handler] = {
    list_schemas.AddListItemOperation: Handler(lists.add_item, {Section.LIST}),
    list_schemas.UpdateListItemOperation: Handler(lists.update_item, {Section.LIST}),
    list_schemas.MoveListItemOperation: Handler(lists.move_item, {Section.LIST}),
    list_schemas.DeleteListItemOperation: Handler(lists.delete_item, {Section.LIST}),
    list_schemas.RestoreListItemOperation: Handler(lists.restore_item, {Section.LIST}),
    list_schemas.RenameListOperation: Handler(lists.rename_list, {Section.LIST}),
    stock_schemas.AddStockItemOperation: Handler(stock.add_item, {Section.STOCK}),
    stock_schemas.UpdateStockItemOperation: Handler(stock.update_item, {Section.STOCK}),
    stock_schemas.AdjustStockItemOperation: Handler(stock.adjust_item, {Section.STOCK}),
    stock_schemas.DeleteStockItemOperation: Handler(stock.delete_item, {Section.STOCK}),
    stock_schemas.RestoreStockItemOperation: Handler(stock.restore_item, {Section.STOCK}),
    CreateStoreOperation: Handler(create_store, {Section.STORES}),
    RenameStoreOperation: Handler(rename_store, {Section.STORES, Section.PURCHASES}),
    MergeStoresOperation: Handler(merge_stores, {Section.STORES, Section.PURCHASES}),
    CheckoutOperation: Handler(apply_checkout, {Section.LIST, Section.STOCK, Section.PURCHASES}),
    DeletePurchaseOperation: Handler(apply_purchase_deletion, {Section.STOCK, Section.PURCHASES}),
}
