"""Saves the server's own copy of a receipt as a purchase."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select, update

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.clock import get_current_time
from cesta_clara.database import execute
from cesta_clara.lists.service import mark_items_purchased
from cesta_clara.product_links.linked_items import build_linked_items
from cesta_clara.product_links.service import read_links, save_links
from cesta_clara.purchases.deletion import delete_purchase, read_stock_updates
from cesta_clara.purchases.models import Purchase, PurchaseSource
from cesta_clara.purchases.recording import NewPurchase, record_purchase
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE, build_visibility_parameters
from cesta_clara.receipts.imports import delete_import, read_result, require_new_receipt
from cesta_clara.receipts.parsed_receipt import ParsedReceipt
from cesta_clara.receipts.schemas import SaveReceiptRequest
from cesta_clara.receipts.stores import save_issuer_store
from cesta_clara.stock.purchases import subtract_from_stock
from cesta_clara.stock.schemas import StockUpdate
from cesta_clara.users.changes import Section, lock_user, record_change

_SELECT_MANUAL_PURCHASE = select(Purchase.id).where(
    IS_VISIBLE_PURCHASE,
    Purchase.id == bindparam("purchase"),
    Purchase.source == PurchaseSource.MANUAL,
)


def save_import(user: CurrentUser, import_id: UUID, request: SaveReceiptRequest) -> None:
    """The purchase takes `import_id` as its id, so that a repeated request finds it."""
    lock_user(user.id)
    if execute(select(Purchase.id).filter_by(user_id=user.id, id=import_id)).first():
        return
    receipt = read_result(user.id, import_id)
    if not isinstance(receipt, ParsedReceipt):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"import {import_id} is not ready")

    save_links(user.id, receipt.cnpj, request.links)
    stock_updates = record_receipt(user.id, import_id, receipt)
    if request.replace_purchase_id:
        kept_updates = _replace_manual_purchase(user, request.replace_purchase_id, stock_updates)
        execute(
            update(Purchase)
            .filter_by(user_id=user.id, id=import_id)
            .values(kept_stock_updates=[kept.model_dump(mode="json") for kept in kept_updates])
        )
    mark_items_purchased(user.id, request.remove_list_item_ids, get_current_time())
    delete_import(user.id, import_id)
    record_change(user.id, set(Section))


def record_receipt(
    user_id: UUID, purchase_id: UUID, receipt: ParsedReceipt
) -> list[StockUpdate | None]:
    require_new_receipt(user_id, receipt.access_key)
    link_by_code = read_links(user_id, receipt.cnpj, {line.store_code for line in receipt.items})
    purchase = NewPurchase(
        user_id=user_id,
        id=purchase_id,
        store_id=save_issuer_store(user_id, receipt),
        purchased_at=receipt.issued_at,
        source=PurchaseSource.RECEIPT,
        total=receipt.total,
        discount=receipt.discount,
        receipt_key=receipt.access_key,
        issuer_name=receipt.display_name,
        issuer_city=receipt.display_city,
    )
    return record_purchase(purchase, build_linked_items(receipt, link_by_code), get_current_time())


def _replace_manual_purchase(
    user: CurrentUser, purchase_id: UUID, receipt_updates: Sequence[StockUpdate | None]
) -> list[StockUpdate]:
    """Take back only the stock that the receipt added again, and return the updates that stay."""
    parameters = {**build_visibility_parameters(user), "purchase": purchase_id}
    if execute(_SELECT_MANUAL_PURCHASE, parameters).first() is None:
        return []
    added_ids = {
        change.stock_item_id for change in receipt_updates if change and change.added_quantity
    }
    changes = [
        change for change in read_stock_updates(user.id, purchase_id) if change.added_quantity
    ]
    repeated_changes = [change for change in changes if change.stock_item_id in added_ids]
    subtract_from_stock(user.id, repeated_changes, get_current_time())
    delete_purchase(user.id, purchase_id)
    return [change for change in changes if change.stock_item_id not in added_ids]
