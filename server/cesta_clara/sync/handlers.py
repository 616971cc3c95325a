"""Maps each operation to the function that applies it.

A handler runs under the user's lock. It rejects its operation by raising ApiError, and must do so
before its first write, because the whole batch shares one transaction.
"""

from collections.abc import Callable
from typing import Any, NamedTuple

from cesta_clara.lists import schemas as list_schemas
from cesta_clara.lists import service as lists
from cesta_clara.purchases.checkout import apply_checkout
from cesta_clara.purchases.schemas import CheckoutOperation
from cesta_clara.stores.schemas import CreateStoreOperation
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
    CreateStoreOperation: Handler(create_store, {Section.STORES}),
    CheckoutOperation: Handler(apply_checkout, {Section.LIST}),
}
