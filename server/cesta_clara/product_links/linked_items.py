"""Derives a purchase item from a printed receipt line and its link."""

import re
from collections import defaultdict
from collections.abc import Mapping

from cesta_clara.categories.category import Category
from cesta_clara.categories.classifier import assign_category
from cesta_clara.common.money import round_to_cents
from cesta_clara.common.stock import PackSize
from cesta_clara.common.units import Unit
from cesta_clara.product_links.schemas import LinkedProduct
from cesta_clara.purchases.items import NewPurchaseItem
from cesta_clara.receipts.parsed_receipt import ParsedItem, ParsedReceipt

_PLACEHOLDER_CODE = re.compile(
    r"[0\W]*|9{4,}|CFOP\W*\d{4}|SEM\W*(GTIN|EAN|C[OÓ]D.*)", re.IGNORECASE
)


def replace_shared_codes(receipt: ParsedReceipt) -> ParsedReceipt:
    """Identify a line by its description when its code does not stand for one product."""
    descriptions_by_code = defaultdict[str, set[str]](set)
    for line in receipt.items:
        descriptions_by_code[line.store_code].add(line.description)
    items = [
        line.model_copy(update={"store_code": line.description})
        if _PLACEHOLDER_CODE.fullmatch(line.store_code)
        or len(descriptions_by_code[line.store_code]) > 1
        else line
        for line in receipt.items
    ]
    return receipt.model_copy(update={"items": items})


def build_linked_items(
    receipt: ParsedReceipt, link_by_code: Mapping[str, LinkedProduct]
) -> list[NewPurchaseItem]:
    return [build_linked_item(line, link_by_code.get(line.store_code)) for line in receipt.items]


def build_linked_item(line: ParsedItem, link: LinkedProduct | None) -> NewPurchaseItem:
    item = NewPurchaseItem(
        name=line.description,
        barcode=line.barcode,
        source_barcode=line.barcode,
        category=_choose_category(line, link),
        description=line.description,
        store_code=line.store_code,
        quantity=line.quantity,
        unit=line.unit,
        unit_price=round_to_cents(line.unit_price),
        line_total=round_to_cents(line.line_total),
    )
    if link is not None:
        item.name = link.name
        item.barcode = link.barcode or line.barcode
        if link.pack_size and line.unit == Unit.UN:
            item.pack_size = PackSize(link.pack_size.quantity, link.pack_size.unit)
    return item


def _choose_category(line: ParsedItem, link: LinkedProduct | None) -> Category:
    linked_category = assign_category(link.name) if link else Category.OTHER
    return (
        assign_category(line.description) if linked_category == Category.OTHER else linked_category
    )
