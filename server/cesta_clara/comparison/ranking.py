"""Chooses the stores and items on which a ranking is fair."""

from collections.abc import Mapping
from dataclasses import dataclass
from itertools import combinations
from uuid import UUID

from cesta_clara.comparison.schemas import ComparisonPrice

# One store's prices, by list item id.
StorePrices = Mapping[UUID, ComparisonPrice]

MIN_COMMON_SHARE = 0.5


@dataclass(frozen=True, slots=True)
class CommonBasket:
    store_ids: frozenset[UUID]
    item_ids: frozenset[UUID]
    is_stale: bool


def find_common_basket(prices_by_store: Mapping[UUID, StorePrices]) -> CommonBasket | None:
    """Use recent prices, or else only stale ones: a stale price never beats a recent one."""
    for is_stale in (False, True):
        item_ids_by_store = {
            store_id: frozenset(key for key, price in prices.items() if price.is_stale == is_stale)
            for store_id, prices in prices_by_store.items()
        }
        store_ids, item_ids = _find_overlap(item_ids_by_store)
        if item_ids:
            return CommonBasket(store_ids, item_ids, is_stale)
    return None


def _find_overlap(
    item_ids_by_store: Mapping[UUID, frozenset[UUID]],
) -> tuple[frozenset[UUID], frozenset[UUID]]:
    """Start from the two stores that share the most, and add those that keep half of those items.

    Ranking every store would let one bakery shrink the comparison of two supermarkets to bread.
    """
    overlaps = (first & second for first, second in combinations(item_ids_by_store.values(), 2))
    common_ids = max(overlaps, key=len, default=frozenset[UUID]())
    min_count = len(common_ids) * MIN_COMMON_SHARE
    shared_ids = [common_ids & item_ids for item_ids in item_ids_by_store.values()]
    for item_ids in sorted(shared_ids, key=len, reverse=True):
        if len(common_ids & item_ids) >= min_count:
            common_ids &= item_ids
    store_ids = frozenset(key for key, ids in item_ids_by_store.items() if common_ids <= ids)
    return store_ids, common_ids
