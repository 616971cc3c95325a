"""Describes receipt lines to the shopper: the link of each, or a suggestion for one."""

from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple

from sqlalchemy import Row, func, select, true

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.stock import PackSize
from cesta_clara.common.units import Unit
from cesta_clara.database import execute
from cesta_clara.lists.queries import SELECT_LIST_ITEMS
from cesta_clara.product_links.matching import suggest_links
from cesta_clara.product_links.schemas import LinkedProduct, ReceiptLine
from cesta_clara.purchases.joins import ItemOfPurchase
from cesta_clara.purchases.models import Purchase
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE, build_visibility_parameters
from cesta_clara.stock.queries import SELECT_STOCK_ITEMS

MAX_PAST_PRODUCTS = 500
# "12 ovos" counts pieces, while "1 papel higiênico" counts packs.
MIN_PIECE_COUNT = 6

# Items that the shopper named: those of a checkout have left the list before the receipt arrives.
_SELECT_PAST_PRODUCTS = (
    select(
        ItemOfPurchase.name,
        ItemOfPurchase.barcode,
        func.max(ItemOfPurchase.quantity).label("quantity"),
    )
    .join_from(Purchase, ItemOfPurchase, true())
    .where(IS_VISIBLE_PURCHASE, ItemOfPurchase.name.is_distinct_from(ItemOfPurchase.description))
    .group_by(ItemOfPurchase.name, ItemOfPurchase.barcode)
    .order_by(func.max(Purchase.purchased_at).desc(), ItemOfPurchase.name)
    .limit(MAX_PAST_PRODUCTS)
)


class PrintedLine(NamedTuple):
    description: str
    store_code: str


def build_receipt_lines(
    user: CurrentUser, lines: Sequence[PrintedLine], link_by_code: Mapping[str, LinkedProduct]
) -> list[ReceiptLine]:
    unlinked = {line.description for line in lines if line.store_code not in link_by_code}
    suggestions = _suggest_products(user, sorted(unlinked)) if unlinked else {}
    return [
        ReceiptLine(
            description=description,
            store_code=store_code,
            link=link_by_code.get(store_code),
            suggestion=None if store_code in link_by_code else suggestions.get(description),
        )
        for description, store_code in lines
    ]


def _suggest_products(user: CurrentUser, descriptions: Sequence[str]) -> dict[str, LinkedProduct]:
    parameters = build_visibility_parameters(user)
    candidates = [
        row
        for statement in (SELECT_LIST_ITEMS, SELECT_STOCK_ITEMS, _SELECT_PAST_PRODUCTS)
        for row in execute(statement, parameters)
    ]
    matches = suggest_links(descriptions, [candidate.name for candidate in candidates])
    return {
        description: _build_suggestion(candidates[match.candidate_index], match.pack_size)
        for description, match in zip(descriptions, matches, strict=True)
        if match is not None
    }


def _build_suggestion(product: Row[*tuple[Any, ...]], pack_size: PackSize | None) -> LinkedProduct:
    """Suggest a printed count only to a shopper who counts that product by the piece."""
    counts_pieces = product.barcode is None and product.quantity >= MIN_PIECE_COUNT
    if pack_size and pack_size.unit == Unit.UN and not counts_pieces:
        pack_size = None
    return LinkedProduct.model_validate({**product._asdict(), "pack_size": pack_size})
