"""Money rules. The app applies the same ones, and both are tested from shared vectors."""

from decimal import ROUND_HALF_UP, Decimal

from cesta_clara.common.units import Unit, get_pricing_quantity

MAX_PRICE = Decimal("99999.99")
CENT = Decimal("0.01")


def round_to_cents(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def calculate_line_total(
    quantity: Decimal, unit: Unit, price_paid: Decimal | None, line_total: Decimal | None = None
) -> Decimal | None:
    """Return the total of one item, or None if it has no price.

    `price_paid` is per un, kg or l. `line_total` comes from a scale label and is kept exactly.
    """
    if line_total is not None:
        return round_to_cents(line_total)
    if price_paid is None:
        return None
    return round_to_cents(get_pricing_quantity(quantity, unit) * price_paid)


def calculate_unit_price(line_total: Decimal, quantity: Decimal, unit: Unit) -> Decimal:
    """Derive the price per un, kg or l from a scale label's total."""
    return round_to_cents(line_total / get_pricing_quantity(quantity, unit))
