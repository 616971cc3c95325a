from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.comparison.item_prices import compare_item
from cesta_clara.comparison.line_index import LineIndex
from cesta_clara.comparison.queries import read_comparison_data
from cesta_clara.comparison.ranking import CommonBasket, StorePrices, find_common_basket
from cesta_clara.comparison.schemas import (
    Comparison,
    ComparisonItem,
    ComparisonPrice,
    ComparisonRanking,
    ComparisonStore,
)
from cesta_clara.purchases.prices import get_stale_price_cutoff
from cesta_clara.stores.schemas import Store

ZERO = Decimal("0.00")


def read_comparison(user: CurrentUser) -> Comparison:
    data = read_comparison_data(user)
    store_name_by_id = {store.id: store.name for store in data.stores}
    stale_before = get_stale_price_cutoff()
    index = LineIndex(data.lines)
    items = [
        compare_item(item, index.find_latest_lines(item), store_name_by_id, stale_before)
        for item in data.list_items
    ]
    items.sort(key=lambda item: not (item.prices or item.other_unit_prices))

    prices_by_store = defaultdict[UUID, dict[UUID, ComparisonPrice]](dict)
    for item in items:
        for price in item.prices:
            prices_by_store[price.store_id][item.id] = price
    basket = find_common_basket(prices_by_store)

    stores = [
        _summarize_store(store, prices_by_store[store.id], basket)
        for store in data.stores
        if store.id in prices_by_store
    ]
    stores.sort(
        key=lambda store: (store.common_total is None, store.common_total, -store.item_count)
    )
    ranking = None
    if basket is not None:
        saving = _calculate_split_saving(items, prices_by_store[stores[0].store.id])
        ranking = _build_ranking(stores, basket, saving)
    return Comparison(has_purchases=data.has_purchases, ranking=ranking, stores=stores, items=items)


def _sum_line_totals(prices: Iterable[ComparisonPrice]) -> Decimal:
    return sum((price.line_total for price in prices), ZERO)


def _summarize_store(
    store: Store, prices: StorePrices, basket: CommonBasket | None
) -> ComparisonStore:
    common_total = None
    if basket is not None and store.id in basket.store_ids:
        common_total = _sum_line_totals(prices[item_id] for item_id in basket.item_ids)
    return ComparisonStore(
        store=store,
        total=_sum_line_totals(prices.values()),
        item_count=len(prices),
        stale_item_count=sum(price.is_stale for price in prices.values()),
        common_total=common_total,
    )


def _calculate_split_saving(items: list[ComparisonItem], store_prices: StorePrices) -> Decimal:
    """Sum what the store charges above the best price. Stale and recent prices do not compare."""
    pairs = [(store_prices[item.id], item.prices[0]) for item in items if item.id in store_prices]
    return sum(
        (
            max(own.line_total - best.line_total, ZERO)
            for own, best in pairs
            if own.is_stale == best.is_stale
        ),
        ZERO,
    )


def _build_ranking(
    stores: list[ComparisonStore], basket: CommonBasket, split_saving: Decimal
) -> ComparisonRanking:
    lowest, second_lowest, *_ = (
        store.common_total for store in stores if store.common_total is not None
    )
    return ComparisonRanking(
        cheapest_store_ids=[store.store.id for store in stores if store.common_total == lowest],
        common_item_count=len(basket.item_ids),
        is_stale=basket.is_stale,
        lead=second_lowest - lowest,
        split_saving=split_saving,
    )
