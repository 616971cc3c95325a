"""A purchase item before it is stored."""

from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID, uuid4

from cesta_clara.categories.category import Category
from cesta_clara.common.names import normalize_name
from cesta_clara.common.stock import ProductAmount
from cesta_clara.common.units import get_pricing_quantity, get_pricing_unit


@dataclass(kw_only=True)
class NewPurchaseItem(ProductAmount):
    id: UUID = field(default_factory=uuid4)
    category: Category
    source_barcode: str | None
    unit_price: Decimal | None
    line_total: Decimal | None
    description: str | None = None
    store_code: str | None = None


def build_product_columns(item: NewPurchaseItem) -> dict[str, object]:
    """Return the columns that a product link can change."""
    price, unit = item.unit_price, item.unit
    if price is not None and item.pack_size is not None:
        price /= get_pricing_quantity(item.pack_size.quantity, item.pack_size.unit)
        unit = get_pricing_unit(item.pack_size.unit)
    return {
        "name": item.name,
        "name_key": normalize_name(item.name),
        "barcode": item.barcode,
        "category": item.category,
        "comparable_price": price,
        "comparable_unit": unit,
    }
