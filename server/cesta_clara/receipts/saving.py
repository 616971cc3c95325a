"""Saves the server's own copy of a receipt as a purchase."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.clock import get_current_time
from cesta_clara.database import execute
from cesta_clara.lists.service import mark_items_purchased
from cesta_clara.product_links.linked_items import build_linked_items, replace_shared_codes
from cesta_clara.product_links.service import read_links, save_links
from cesta_clara.purchases.models import Purchase, PurchaseSource
from cesta_clara.purchases.recording import NewPurchase, record_purchase
from cesta_clara.purchases.visibility import is_outside_window
from cesta_clara.receipts.imports import delete_import, read_result, require_new_receipt
from cesta_clara.receipts.parsed_receipt import ParsedReceipt
from cesta_clara.receipts.replacement import (
    copy_manual_products,
    delete_replaced_purchase,
    find_replaceable_id,
    subtract_repeated_stock,
)
from cesta_clara.receipts.schemas import SavedReceipt, SaveReceiptRequest
from cesta_clara.receipts.stores import save_issuer_store
from cesta_clara.stock.purchases import add_to_stock
from cesta_clara.users.changes import Section, lock_user, record_change


def save_import(user: CurrentUser, import_id: UUID, request: SaveReceiptRequest) -> SavedReceipt:
    """The purchase takes `import_id` as its id, so that a repeated request finds it."""
    lock_user(user.id)
    select_time = select(Purchase.purchased_at).filter_by(user_id=user.id, id=import_id)
    purchased_at: datetime | None = execute(select_time).scalar()
    if purchased_at is None:
        purchased_at = _save_ready_import(user, import_id, request).issued_at
    return SavedReceipt(
        purchase_id=import_id,
        is_outside_window=is_outside_window(purchased_at, user.pro_expires_at),
    )


def _save_ready_import(
    user: CurrentUser, import_id: UUID, request: SaveReceiptRequest
) -> ParsedReceipt:
    receipt = read_result(user.id, import_id)
    if not isinstance(receipt, ParsedReceipt):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"import {import_id} is not ready")

    save_links(user.id, receipt.cnpj, request.links)
    record_receipt(
        user.id,
        import_id,
        receipt,
        is_hidden=is_outside_window(receipt.issued_at, user.pro_expires_at),
        replaced_id=find_replaceable_id(user, request.replace_purchase_id),
    )
    mark_items_purchased(user.id, request.remove_list_item_ids, get_current_time())
    delete_import(user.id, import_id)
    record_change(user.id, set(Section))
    return receipt


def record_receipt(
    user_id: UUID,
    purchase_id: UUID,
    receipt: ParsedReceipt,
    *,
    is_hidden: bool = False,
    replaced_id: UUID | None = None,
) -> None:
    require_new_receipt(user_id, receipt.access_key)
    receipt = replace_shared_codes(receipt)
    link_by_code = read_links(user_id, receipt.cnpj, {line.store_code for line in receipt.items})
    items = build_linked_items(receipt, link_by_code)
    # Before a replaced purchase names any line, so that stock changes as the preview showed.
    stock_updates = add_to_stock(user_id, items, get_current_time())
    store_id = save_issuer_store(user_id, receipt)
    kept_stock_updates = []
    if replaced_id:
        kept_stock_updates = subtract_repeated_stock(user_id, replaced_id, stock_updates)
        copy_manual_products(user_id, replaced_id, items)
        delete_replaced_purchase(user_id, replaced_id, store_id)

    purchase = NewPurchase(
        user_id=user_id,
        id=purchase_id,
        store_id=store_id,
        purchased_at=receipt.issued_at,
        source=PurchaseSource.RECEIPT,
        total=receipt.total,
        discount=receipt.discount,
        receipt_key=receipt.access_key,
        issuer_name=receipt.display_name,
        issuer_city=receipt.display_city,
        was_hidden_on_import=is_hidden,
        kept_stock_updates=[update.model_dump(mode="json") for update in kept_stock_updates],
    )
    record_purchase(purchase, items, stock_updates)
