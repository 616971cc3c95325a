"""Shows what saving a receipt would do, with the links and the stock as they are now."""

from datetime import datetime
from uuid import NAMESPACE_OID, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.local_time import get_day_end, get_day_start
from cesta_clara.common.money import round_to_cents
from cesta_clara.database import execute
from cesta_clara.product_links.linked_items import build_linked_items, replace_shared_codes
from cesta_clara.product_links.receipt_lines import PrintedLine, build_receipt_lines
from cesta_clara.product_links.service import read_links
from cesta_clara.purchases.models import Purchase, PurchaseSource
from cesta_clara.purchases.visibility import (
    IS_VISIBLE_PURCHASE,
    build_visibility_parameters,
    is_outside_window,
)
from cesta_clara.receipts.list_items import match_list_items
from cesta_clara.receipts.manual_items import match_manual_items
from cesta_clara.receipts.parsed_receipt import ParsedReceipt
from cesta_clara.receipts.schemas import ReceiptPreview, ReceiptStore, ReplaceablePurchase
from cesta_clara.receipts.stores import find_issuer_store
from cesta_clara.stock.purchases import plan_stock_updates
from cesta_clara.stores.models import Store

_SELECT_MANUAL_PURCHASES = (
    select(
        Purchase.id,
        Store.name.label("store_name"),
        Purchase.purchased_at,
        Purchase.total,
        Purchase.item_count,
    )
    .join_from(Purchase, Store)
    .where(
        IS_VISIBLE_PURCHASE,
        Purchase.source == PurchaseSource.MANUAL,
        Purchase.purchased_at >= bindparam("start"),
        Purchase.purchased_at < bindparam("end"),
    )
    .order_by(Purchase.purchased_at.desc())
)


def build_preview(user: CurrentUser, receipt: ParsedReceipt, time_zone: ZoneInfo) -> ReceiptPreview:
    receipt = replace_shared_codes(receipt)
    lines = [PrintedLine(line.description, line.store_code, line.barcode) for line in receipt.items]
    link_by_code = read_links(user.id, receipt.cnpj, {line.store_code for line in lines})
    items = build_linked_items(receipt, link_by_code)
    receipt_lines = build_receipt_lines(user, lines, link_by_code)
    list_items = match_list_items(user.id, receipt.issued_at, items, receipt_lines)
    manual_purchases = _read_manual_purchases(user, receipt.issued_at, time_zone)
    manual_products = match_manual_items(user.id, [each.id for each in manual_purchases], items)
    for line, product in zip(receipt_lines, manual_products, strict=True):
        if line.link is None and line.suggestion is None:
            line.suggestion = product

    # The same ids on every read, so that the app keeps its rows when a link refreshes the preview.
    for index, item in enumerate(items):
        item.id = uuid5(NAMESPACE_OID, f"{receipt.access_key}/{index}")

    stock_updates = plan_stock_updates(user.id, items).updates
    return ReceiptPreview.model_validate(
        {
            "store": _describe_store(user, receipt),
            "purchased_at": receipt.issued_at,
            "total": round_to_cents(receipt.total),
            "discount": round_to_cents(receipt.discount),
            "items": [
                {**vars(item), "stock_update": stock_update, "receipt_line": receipt_line}
                for item, stock_update, receipt_line in zip(
                    items, stock_updates, receipt_lines, strict=True
                )
            ],
            "matched_list_items": list_items.on_receipt,
            "other_cart_items": list_items.only_in_cart,
            "replaceable_purchases": manual_purchases,
            "is_outside_window": is_outside_window(receipt.issued_at, user.pro_expires_at),
        }
    )


def _describe_store(user: CurrentUser, receipt: ParsedReceipt) -> ReceiptStore:
    store = find_issuer_store(user.id, receipt)
    name, city = (store.name, store.city) if store else (receipt.display_name, receipt.display_city)
    return ReceiptStore(name=name, city=city, cnpj=receipt.cnpj, is_new=store is None)


def _read_manual_purchases(
    user: CurrentUser, issued_at: datetime, time_zone: ZoneInfo
) -> list[ReplaceablePurchase]:
    day = issued_at.astimezone(time_zone).date()
    period = {"start": get_day_start(day, time_zone), "end": get_day_end(day, time_zone)}
    rows = execute(_SELECT_MANUAL_PURCHASES, {**build_visibility_parameters(user), **period})
    return [ReplaceablePurchase.model_validate(row) for row in rows]
