from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal

from cesta_clara.common.units import get_pricing_unit
from cesta_clara.comparison.queries import ComparedItem
from cesta_clara.purchases.prices import PricedLine


class LineIndex:
    """Finds a list item's lines by barcode if both have one, and otherwise by name key."""

    def __init__(self, lines: Iterable[PricedLine]) -> None:
        self._by_barcode = defaultdict[str | None, list[PricedLine]](list)
        self._by_name_key = defaultdict[str, list[PricedLine]](list)
        for line in lines:
            self._by_barcode[line.barcode].append(line)
            self._by_name_key[line.name_key].append(line)

    def find_latest_lines(self, item: ComparedItem) -> list[PricedLine]:
        """Return one line per store. One whose unit converts beats a later one in another unit."""
        lines = self._by_name_key[item.name_key]
        if item.barcode is not None:
            lines = self._by_barcode[item.barcode] + [each for each in lines if not each.barcode]
        unit = get_pricing_unit(item.unit)

        def get_priority(line: PricedLine) -> tuple[bool, datetime, Decimal]:
            is_convertible = unit in (line.unit, line.comparable_unit)
            return is_convertible, line.purchased_at, -line.comparable_price

        return list({line.store_id: line for line in sorted(lines, key=get_priority)}.values())
