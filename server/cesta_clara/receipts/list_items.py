"""Finds the list items that a receipt shows to be bought."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from cesta_clara.common.products import ProductSet
from cesta_clara.database import execute
from cesta_clara.lists.models import ListItem
from cesta_clara.lists.queries import SELECT_LIST_ITEMS
from cesta_clara.product_links.receipt_lines import PrintedLine, Product, match_products
from cesta_clara.product_links.schemas import ReceiptLine
from cesta_clara.purchases.items import NewPurchaseItem

# A cart item that was last edited outside this period belongs to another trip.
MAX_EDIT_TIME_BEFORE_ISSUE = timedelta(hours=6)
MAX_EDIT_TIME_AFTER_ISSUE = timedelta(minutes=15)

_SELECT_ITEMS = SELECT_LIST_ITEMS.add_columns(ListItem.edited_at)


class ListMatches(NamedTuple):
    on_receipt: list[Product]
    # These may be from another store on the same trip, so the receipt is no evidence for them.
    only_in_cart: list[Product]


def match_list_items(
    user_id: UUID,
    issued_at: datetime,
    items: Sequence[NewPurchaseItem],
    receipt_lines: Sequence[ReceiptLine],
) -> ListMatches:
    """A suggestion counts for this trip's cart only. For other items it must be accepted first."""
    list_items = execute(_SELECT_ITEMS, {"user": user_id}).all()
    cart_items = [item for item in list_items if _is_in_trip_cart(item, issued_at)]
    bought_products, listed_products = ProductSet(items), ProductSet(list_items)
    suggestion_by_line = {
        PrintedLine(line.description, line.store_code, item.source_barcode): line.suggestion
        for item, line in zip(items, receipt_lines, strict=True)
        if item not in listed_products
    }
    # A line linked to "Ovos" in stock gets no suggestion, and must still match "ovo" on the list.
    identified_lines = [line for line, suggestion in suggestion_by_line.items() if not suggestion]
    matched_ids = {
        *(item.id for item in list_items if item in bought_products),
        *(item.id for item in match_products(identified_lines, list_items).values()),
        *(item.id for item in match_products(suggestion_by_line.keys(), cart_items).values()),
    }
    return ListMatches(
        on_receipt=[item for item in list_items if item.id in matched_ids],
        only_in_cart=[item for item in cart_items if item.id not in matched_ids],
    )


def _is_in_trip_cart(item: Product, issued_at: datetime) -> bool:
    start, end = issued_at - MAX_EDIT_TIME_BEFORE_ISSUE, issued_at + MAX_EDIT_TIME_AFTER_ISSUE
    return bool(item.in_cart and start <= item.edited_at <= end)
