"""Describes receipt lines to the shopper: the link of each, or a suggestion for one."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any, NamedTuple

from sqlalchemy import Row, bindparam, exists, func, select, true

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.categories.category import Category
from cesta_clara.categories.classifier import assign_category
from cesta_clara.common.stock import PackSize
from cesta_clara.common.units import Unit
from cesta_clara.database import execute
from cesta_clara.lists.models import ListItem
from cesta_clara.lists.queries import SELECT_LIST_ITEMS
from cesta_clara.product_links.matching import find_best_names
from cesta_clara.product_links.pack_sizes import read_contents, read_pack_size
from cesta_clara.product_links.schemas import LinkedProduct, ReceiptLine
from cesta_clara.purchases.joins import ItemOfPurchase
from cesta_clara.purchases.models import Purchase, PurchaseItem
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE, build_visibility_parameters
from cesta_clara.stock.queries import SELECT_STOCK_ITEMS

MAX_PAST_PRODUCTS = 500
MAX_BOUGHT_LIST_ITEMS = 100
# "12 ovos" counts pieces, while "1 papel higiênico" counts packs.
MIN_PIECE_COUNT = 6

# Items that the shopper named: those of a checkout have left the list before the receipt arrives.
_SELECT_PAST_PRODUCTS = (
    select(
        ItemOfPurchase.name,
        ItemOfPurchase.barcode,
        ItemOfPurchase.unit,
        func.max(ItemOfPurchase.quantity).label("quantity"),
    )
    .join_from(Purchase, ItemOfPurchase, true())
    .where(IS_VISIBLE_PURCHASE, ItemOfPurchase.name.is_distinct_from(ItemOfPurchase.description))
    .group_by(ItemOfPurchase.name, ItemOfPurchase.barcode, ItemOfPurchase.unit)
    .order_by(func.max(Purchase.purchased_at).desc(), ItemOfPurchase.name)
    .limit(MAX_PAST_PRODUCTS)
)
# An import removes the cart from the list, and its lines can still be linked afterwards.
_SELECT_BOUGHT_LIST_ITEMS = (
    select(ListItem.name, ListItem.barcode, ListItem.unit, ListItem.quantity)
    .where(
        ListItem.user_id == bindparam("user"),
        ListItem.is_purchased,
        ListItem.deleted_at >= bindparam("visible_since"),
        # A checkout's items are past products, and their purchase decides if they are visible.
        ~exists().where(PurchaseItem.user_id == ListItem.user_id, PurchaseItem.id == ListItem.id),
    )
    .order_by(ListItem.deleted_at.desc(), ListItem.id)
    .limit(MAX_BOUGHT_LIST_ITEMS)
)

Product = Row[*tuple[Any, ...]]


class PrintedLine(NamedTuple):
    description: str
    store_code: str
    barcode: str | None


def build_receipt_lines(
    user: CurrentUser, lines: Sequence[PrintedLine], link_by_code: Mapping[str, LinkedProduct]
) -> list[ReceiptLine]:
    unlinked_lines = {line for line in lines if line.store_code not in link_by_code}
    suggestions = _suggest_products(user, unlinked_lines) if unlinked_lines else {}
    return [
        ReceiptLine(
            description=line.description,
            store_code=line.store_code,
            link=link_by_code.get(line.store_code),
            suggestion=suggestions.get(line),
        )
        for line in lines
    ]


def match_products(
    lines: Collection[PrintedLine], products: Sequence[Product]
) -> dict[PrintedLine, Product]:
    """Match by description. A printed barcode rules out every product that has a barcode."""
    typed_products = [product for product in products if product.barcode is None]
    product_by_line = {}
    for has_barcode, candidates in ((False, products), (True, typed_products)):
        group = [line for line in lines if (line.barcode is not None) == has_barcode]
        if not group:
            continue
        names = [candidate.name for candidate in candidates]
        indexes = find_best_names([line.description for line in group], names)
        for line, index in zip(group, indexes, strict=True):
            if index is not None:
                product_by_line[line] = candidates[index]
    return product_by_line


def _suggest_products(
    user: CurrentUser, lines: Collection[PrintedLine]
) -> dict[PrintedLine, LinkedProduct]:
    parameters = build_visibility_parameters(user)
    list_items, stock_items, past_products, bought_items = (
        execute(statement, parameters).all()
        for statement in (
            SELECT_LIST_ITEMS,
            SELECT_STOCK_ITEMS,
            _SELECT_PAST_PRODUCTS,
            _SELECT_BOUGHT_LIST_ITEMS,
        )
    )
    known_barcodes = {item.barcode for item in (*list_items, *stock_items) if item.barcode}
    lines = [line for line in lines if line.barcode not in known_barcodes]
    stock_matches = match_products(lines, stock_items)
    other_matches = match_products(lines, [*list_items, *past_products, *bought_items])

    suggestions = {}
    for line in lines:
        # Stock comes first, since only a link to its own name updates it.
        products = [matches[line] for matches in (stock_matches, other_matches) if line in matches]
        if products:
            pack_size = _suggest_pack_size(line.description, products)
            suggestions[line] = LinkedProduct.model_validate(
                {**products[0]._asdict(), "pack_size": pack_size}
            )
    return suggestions


def _suggest_pack_size(description: str, products: Sequence[Product]) -> PackSize | None:
    """Suggest a printed count only where the shopper counts that product by the piece."""
    pack_size = read_pack_size(description)
    if pack_size is None or pack_size.unit != Unit.UN:
        return pack_size
    if products[0].unit != Unit.UN:
        return read_contents(description)
    is_pack_named = read_pack_size(products[0].name) == pack_size
    counts_pieces = assign_category(description) == Category.BEVERAGES or any(
        product.quantity >= MIN_PIECE_COUNT for product in products
    )
    return pack_size if counts_pieces and not is_pack_named else None
