"""Saves the server's own copy of a receipt as a purchase."""

from uuid import UUID

from sqlalchemy import select, update

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.clock import get_current_time
from cesta_clara.database import execute
from cesta_clara.lists.service import mark_items_purchased
from cesta_clara.product_links.linked_items import build_linked_items, replace_shared_codes
from cesta_clara.product_links.service import read_links, save_links
from cesta_clara.purchases.models import Purchase, PurchaseSource
from cesta_clara.purchases.recording import NewPurchase, record_purchase
from cesta_clara.receipts.imports import delete_import, read_result, require_new_receipt
from cesta_clara.receipts.parsed_receipt import ParsedReceipt
from cesta_clara.receipts.replacement import replace_manual_purchase
from cesta_clara.receipts.schemas import SaveReceiptRequest
from cesta_clara.receipts.stores import save_issuer_store
from cesta_clara.stock.schemas import StockUpdate
from cesta_clara.users.changes import Section, lock_user, record_change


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
        kept_updates = replace_manual_purchase(user, request.replace_purchase_id, stock_updates)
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
    receipt = replace_shared_codes(receipt)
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
