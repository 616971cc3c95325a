from collections.abc import Sequence
from decimal import Decimal

from cesta_clara.common.money import CENT


def allocate_total(total: Decimal, line_totals: Sequence[Decimal]) -> list[Decimal]:
    """Split `total` in proportion to `line_totals`, so that the parts add up to the cent.

    The cents that rounding down leaves over go to the lines with the largest remainders.
    """
    weights = [int(line_total / CENT) for line_total in line_totals]
    if not any(weights):
        weights = [1] * len(weights)
    total_cents, weight_sum = int(total / CENT), sum(weights)
    divisions = [divmod(total_cents * weight, weight_sum) for weight in weights]
    cents = [quotient for quotient, _ in divisions]
    indexes = sorted(range(len(cents)), key=lambda index: -divisions[index][1])
    for index in indexes[: total_cents - sum(cents)]:
        cents[index] += 1
    return [part * CENT for part in cents]
