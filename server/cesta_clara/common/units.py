"""Unit rules. The app applies the same ones, and both are tested from shared vectors."""

from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

MAX_QUANTITY = Decimal(99999)
QUANTITY_STEP = Decimal("0.0001")


class Unit(StrEnum):
    UN = "un"
    KG = "kg"
    G = "g"
    L = "l"
    ML = "ml"


_PRICING_UNIT_BY_SUBUNIT = {Unit.G: Unit.KG, Unit.ML: Unit.L}
_SUBUNITS_PER_UNIT = 1000


def get_pricing_unit(unit: Unit) -> Unit:
    """Return the unit that shelf prices refer to: kg for g, and l for ml."""
    return _PRICING_UNIT_BY_SUBUNIT.get(unit, unit)


def get_pricing_quantity(quantity: Decimal, unit: Unit) -> Decimal:
    """Return `quantity` in the pricing unit of `unit`, with no rounding."""
    return quantity / _SUBUNITS_PER_UNIT if unit in _PRICING_UNIT_BY_SUBUNIT else quantity


def convert_quantity(quantity: Decimal, unit: Unit, target_unit: Unit) -> Decimal | None:
    """Convert to the precision that is stored. Return None when the units do not convert."""
    if get_pricing_unit(unit) != get_pricing_unit(target_unit):
        return None
    converted = get_pricing_quantity(quantity, unit)
    if target_unit in _PRICING_UNIT_BY_SUBUNIT:
        converted *= _SUBUNITS_PER_UNIT
    return converted.quantize(QUANTITY_STEP, ROUND_HALF_UP)
