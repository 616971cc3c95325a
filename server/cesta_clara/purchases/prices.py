"""Rules for the prices that a user has paid, shared by Comparison and price history."""

from datetime import datetime, timedelta

from cesta_clara.common.clock import get_current_time
from cesta_clara.purchases.joins import ItemOfPurchase

STALE_PRICE_AGE = timedelta(days=90)

# An item with no price, or a free gift, says nothing about what the store charges.
HAS_PRICE = ItemOfPurchase.comparable_price > 0


def get_stale_price_cutoff() -> datetime:
    """Return the instant before which a price is stale, and never beats a recent one."""
    return get_current_time() - STALE_PRICE_AGE
