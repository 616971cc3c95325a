"""Finds the item of a manual purchase that a receipt line repeats, by quantity and total."""

from collections import Counter, defaultdict
from collections.abc import Collection, Hashable, Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from cesta_clara.categories.category import Category
from cesta_clara.common.units import Unit
from cesta_clara.database import execute
from cesta_clara.product_links.schemas import LinkedProduct
from cesta_clara.purchases.items import NewPurchaseItem
from cesta_clara.purchases.models import PurchaseItem


@dataclass(eq=False)
class _ProductTotal:
    """The sum of one product's rows: a receipt can print three lines for 3 un in the cart."""

    name: str
    barcode: str | None
    category: Category
    unit: Unit
    quantity: Decimal = Decimal(0)
    total: Decimal = Decimal(0)

    @property
    def amounts(self) -> tuple[Decimal, Unit, Decimal]:
        return self.quantity, self.unit, self.total

    def contradicts(self, other: "_ProductTotal") -> bool:
        if self.barcode and other.barcode:
            return self.barcode != other.barcode
        return len({self.category, other.category} - {Category.OTHER}) > 1


def match_manual_items(
    user_id: UUID, purchase_ids: Collection[UUID], items: Sequence[NewPurchaseItem]
) -> list[LinkedProduct | None]:
    """Return each line's manual product, or None unless the two match each other only."""
    rows = execute(
        select(PurchaseItem).where(
            PurchaseItem.user_id == user_id,
            PurchaseItem.purchase_id.in_(purchase_ids),
            PurchaseItem.line_total.is_not(None),
        )
    )
    manual_totals = _sum_products(
        ((row.purchase_id, row.barcode or row.name_key, row.unit), row) for row in rows
    )
    line_totals = _sum_products(((item.store_code, item.unit), item) for item in items)
    product_by_key = {
        key: LinkedProduct(name=match.name, barcode=match.barcode, pack_size=None)
        for key, match in _find_unique_matches(line_totals, manual_totals.values()).items()
    }
    return [product_by_key.get((item.store_code, item.unit)) for item in items]


def _sum_products(
    keyed_items: Iterable[tuple[Hashable, NewPurchaseItem | Row[*tuple[Any, ...]]]],
) -> dict[Hashable, _ProductTotal]:
    product_by_key: dict[Hashable, _ProductTotal] = {}
    for key, item in keyed_items:
        product = product_by_key.setdefault(
            key, _ProductTotal(item.name, item.barcode, item.category, item.unit)
        )
        product.quantity += item.quantity
        product.total += item.line_total or 0
    return product_by_key


def _find_unique_matches(
    line_by_key: dict[Hashable, _ProductTotal], products: Iterable[_ProductTotal]
) -> dict[Hashable, _ProductTotal]:
    products_by_amounts = defaultdict(list)
    for product in products:
        products_by_amounts[product.amounts].append(product)
    candidates_by_key = {
        key: [each for each in products_by_amounts[line.amounts] if not line.contradicts(each)]
        for key, line in line_by_key.items()
    }
    line_counts = Counter(chain.from_iterable(candidates_by_key.values()))
    return {
        key: candidates[0]
        for key, candidates in candidates_by_key.items()
        if len(candidates) == 1 and line_counts[candidates[0]] == 1
    }
