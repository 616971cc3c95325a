"""Finds the list items that a receipt shows to be bought."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from cesta_clara.common.products import ProductSet
from cesta_clara.database import execute
from cesta_clara.lists.models import ListItem
from cesta_clara.lists.queries import SELECT_LIST_ITEMS
from cesta_clara.product_links.receipt_lines import PrintedLine, match_products
from cesta_clara.purchases.items import NewPurchaseItem
from cesta_clara.receipts.schemas import MatchedListItem

# A cart item that was last edited outside this period belongs to another trip.
MAX_EDIT_TIME_BEFORE_ISSUE = timedelta(hours=6)
MAX_EDIT_TIME_AFTER_ISSUE = timedelta(minutes=15)

_SELECT_ITEMS = SELECT_LIST_ITEMS.add_columns(ListItem.edited_at)


def find_bought_items(
    user_id: UUID,
    issued_at: datetime,
    lines: Sequence[PrintedLine],
    items: Sequence[NewPurchaseItem],
    linked_codes: Collection[str],
) -> list[MatchedListItem]:
    """Return the products of `items`, and this trip's cart, which an import replaces."""
    list_items = execute(_SELECT_ITEMS, {"user": user_id}).all()
    bought_products, listed_products = ProductSet(items), ProductSet(list_items)
    # These get no suggestion: a line linked to "Ovos" in stock must still match "ovo" on the list.
    identified_lines = [
        line
        for line, item in zip(lines, items, strict=True)
        if (line.barcode or line.store_code in linked_codes) and item not in listed_products
    ]
    similar_ids = {item.id for item in match_products(identified_lines, list_items).values()}
    return [
        MatchedListItem(id=item.id, name=item.name)
        for item in list_items
        if item in bought_products or item.id in similar_ids or _is_in_trip_cart(item, issued_at)
    ]


def _is_in_trip_cart(item: Row[*tuple[Any, ...]], issued_at: datetime) -> bool:
    start, end = issued_at - MAX_EDIT_TIME_BEFORE_ISSUE, issued_at + MAX_EDIT_TIME_AFTER_ISSUE
    return bool(item.in_cart and start <= item.edited_at <= end)
