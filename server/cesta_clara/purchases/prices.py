"""Rules for the prices that a user has paid, shared by Comparison and price history."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from operator import itemgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, and_, bindparam, select

from cesta_clara.common.clock import get_current_time
from cesta_clara.common.money import round_to_cents
from cesta_clara.common.units import Unit
from cesta_clara.purchases.models import Purchase, PurchaseItem
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE

STALE_PRICE_AGE = timedelta(days=90)


@dataclass(frozen=True, slots=True)
class PricedLine:
    store_id: UUID
    purchased_at: datetime
    name_key: str
    barcode: str | None
    unit: Unit
    unit_price: Decimal
    comparable_unit: Unit
    comparable_price: Decimal

    @property
    def is_counted_pack(self) -> bool:
        """A link says that the line sold a pack of several pieces, such as a tray of 30 eggs."""
        return self.comparable_unit == Unit.UN and self.comparable_price != self.unit_price

    @property
    def is_measured_pack(self) -> bool:
        """A link gives the weight or volume of each un that the line sold."""
        return self.comparable_unit != self.unit


class PaidPrice(NamedTuple):
    line: PricedLine
    amount: Decimal


class RankedPrice(NamedTuple):
    line: PricedLine
    # Not rounded, although prices that round to the same cent are tied.
    amount: Decimal
    is_stale: bool
    # False for an only price, and true for all of the tied ones.
    is_cheapest: bool


def rank_prices(prices: Collection[PaidPrice], stale_before: datetime) -> list[RankedPrice]:
    """Sort recent before stale, then cheapest first."""
    ranks = [(line.purchased_at < stale_before, round_to_cents(amount)) for line, amount in prices]
    best_rank = min(ranks) if len(ranks) > 1 else None
    return [
        RankedPrice(line, amount, is_stale=rank[0], is_cheapest=rank == best_rank)
        for rank, (line, amount) in sorted(zip(ranks, prices, strict=True), key=itemgetter(0))
    ]


def select_priced_lines(is_asked_about: ColumnElement[bool]) -> Subquery:
    """Select the fields of `PricedLine` for the user's visible items that match `is_asked_about`.

    That condition should name a barcode or a name key, which are indexed.
    """
    items = (
        select(PurchaseItem)
        # An item with no price, or a free gift, says nothing about what the store charges.
        .where(PurchaseItem.user_id == bindparam("user"), PurchaseItem.comparable_price > 0)
        .where(is_asked_about)
        .subquery()
    )
    purchases = select(Purchase).where(IS_VISIBLE_PURCHASE).subquery()
    # With an inner join, a user whose rows the statistics underestimate gets a nested loop over
    # every pair. PostgreSQL has none for a full join, and OFFSET 0 keeps it from rewriting that.
    lines = (
        select(
            purchases.c.store_id,
            purchases.c.purchased_at,
            items.c.name_key,
            items.c.barcode,
            items.c.unit,
            items.c.unit_price,
            items.c.comparable_unit,
            items.c.comparable_price,
        )
        .join_from(items, purchases, items.c.purchase_id == purchases.c.id, full=True)
        .offset(0)
        .subquery()
    )
    is_matched = and_(lines.c.store_id.is_not(None), lines.c.name_key.is_not(None))
    return select(lines).where(is_matched).subquery()


def get_stale_price_cutoff() -> datetime:
    """Return the instant before which a price is stale, and never beats a recent one."""
    return get_current_time() - STALE_PRICE_AGE
