from uuid import UUID

from sqlalchemy import and_, bindparam, delete, or_, select

from cesta_clara.database import execute
from cesta_clara.purchases.models import Purchase, PurchaseItem
from cesta_clara.purchases.schemas import DeletePurchaseOperation
from cesta_clara.purchases.visibility import (
    IS_HIDDEN_PURCHASE,
    IS_VISIBLE_PURCHASE,
    build_visibility_parameters,
)
from cesta_clara.reference_prices.scheduling import schedule_purchase_refresh
from cesta_clara.stock.purchases import subtract_from_stock
from cesta_clara.stock.schemas import StockUpdate
from cesta_clara.sync.operations import OperationContext

# Undoing a hidden import reveals only the stock updates that its preview showed.
_IS_HIDDEN_IMPORT = and_(IS_HIDDEN_PURCHASE, Purchase.was_hidden_on_import)
_SELECT_DELETABLE_ID = select(Purchase.id).where(
    or_(IS_VISIBLE_PURCHASE, _IS_HIDDEN_IMPORT), Purchase.id == bindparam("purchase")
)
_SELECT_STOCK_UPDATES = select(
    PurchaseItem.stock_item_id,
    PurchaseItem.stock_added_quantity.label("added_quantity"),
    PurchaseItem.stock_unit.label("unit"),
).where(
    PurchaseItem.user_id == bindparam("user"),
    PurchaseItem.purchase_id == bindparam("purchase"),
    PurchaseItem.stock_item_id.is_not(None),
)
_SELECT_KEPT_STOCK_UPDATES = select(Purchase.kept_stock_updates).where(
    Purchase.user_id == bindparam("user"), Purchase.id == bindparam("purchase")
)
_DELETE_PURCHASE = delete(Purchase).where(
    Purchase.user_id == bindparam("user"), Purchase.id == bindparam("purchase")
)


def apply_purchase_deletion(context: OperationContext, operation: DeletePurchaseOperation) -> None:
    """A purchase that is already deleted, or became hidden after it was saved, is left as it is."""
    parameters = {**build_visibility_parameters(context.user), "purchase": operation.purchase_id}
    if execute(_SELECT_DELETABLE_ID, parameters).first() is None:
        return
    if operation.revert_stock:
        updates = read_stock_updates(context.user_id, operation.purchase_id)
        subtract_from_stock(context.user_id, updates, context.edited_at)
    delete_purchase(context.user_id, operation.purchase_id)


def read_stock_updates(user_id: UUID, purchase_id: UUID) -> list[StockUpdate]:
    parameters = {"user": user_id, "purchase": purchase_id}
    rows = [
        *execute(_SELECT_STOCK_UPDATES, parameters),
        *execute(_SELECT_KEPT_STOCK_UPDATES, parameters).scalar_one(),
    ]
    return [StockUpdate.model_validate(row) for row in rows]


def delete_purchase(user_id: UUID, purchase_id: UUID) -> None:
    schedule_purchase_refresh(user_id, purchase_id)
    execute(_DELETE_PURCHASE, {"user": user_id, "purchase": purchase_id})
