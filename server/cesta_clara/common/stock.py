"""Stock rules. The app applies the same ones, and both are tested from shared vectors."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from cesta_clara.common.names import normalize_name
from cesta_clara.common.units import MAX_QUANTITY, Unit, convert_quantity


@dataclass(frozen=True)
class PackSize:
    """What one purchased unit contains, such as 30 un or 5 kg."""

    quantity: Decimal
    unit: Unit


@dataclass(kw_only=True)
class ProductAmount:
    name: str
    barcode: str | None
    quantity: Decimal
    unit: Unit
    pack_size: PackSize | None = None

    def convert_to(self, unit: Unit) -> Decimal | None:
        """Prefer the contents: 2 trays are 60 un of eggs, and 2 bags of 5 kg are 10 kg or 2 un."""
        if pack := self.pack_size:
            contents = convert_quantity(self.quantity * pack.quantity, pack.unit, unit)
            if contents is not None:
                return contents
        return convert_quantity(self.quantity, self.unit, unit)


@dataclass(kw_only=True)
class StockEntry(ProductAmount):
    id: UUID

    def add_amount(self, amount: ProductAmount) -> Decimal | None:
        """Return the quantity really added, or None if the units do not convert."""
        delta = amount.convert_to(self.unit)
        if delta is None:
            return None
        added_quantity = min(delta, MAX_QUANTITY - self.quantity)
        self.quantity += added_quantity
        return added_quantity


class StockIndex:
    """Finds the one stock entry that a product updates.

    An equal barcode wins, then a name match without a barcode, then any name match whose barcode
    does not contradict. Ties go to the smallest id.
    """

    def __init__(self, entries: Iterable[StockEntry]) -> None:
        self._by_barcode: dict[str, StockEntry] = {}
        self._by_name_with_barcode: dict[str, StockEntry] = {}
        self._by_name_without_barcode: dict[str, StockEntry] = {}
        for entry in sorted(entries, key=attrgetter("id")):
            if entry.barcode:
                self._by_barcode.setdefault(entry.barcode, entry)
                self._by_name_with_barcode.setdefault(normalize_name(entry.name), entry)
            else:
                self._by_name_without_barcode.setdefault(normalize_name(entry.name), entry)

    def find_entry(self, product: ProductAmount) -> StockEntry | None:
        name_key = normalize_name(product.name)
        name_match = self._by_name_without_barcode.get(name_key)
        if product.barcode:
            return self._by_barcode.get(product.barcode, name_match)
        return name_match or self._by_name_with_barcode.get(name_key)


def clamp_quantity(quantity: Decimal) -> Decimal:
    return min(max(quantity, Decimal(0)), MAX_QUANTITY)
