from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.comparison.queries import SELECT_COMPARISON
from cesta_clara.comparison.ranking import CommonBasket, StorePrices, find_common_basket
from cesta_clara.comparison.schemas import (
    Comparison,
    ComparisonItem,
    ComparisonPrice,
    ComparisonRanking,
    ComparisonStore,
)
from cesta_clara.database import execute
from cesta_clara.purchases.prices import get_stale_price_cutoff
from cesta_clara.purchases.visibility import build_visibility_parameters
from cesta_clara.stores.schemas import Store

ZERO = Decimal("0.00")


def read_comparison(user: CurrentUser) -> Comparison:
    parameters = {**build_visibility_parameters(user), "stale_before": get_stale_price_cutoff()}
    row = execute(SELECT_COMPARISON, parameters).one()

    items = _build_items(row)
    prices_by_store = defaultdict[UUID, dict[UUID, ComparisonPrice]](dict)
    for item in items:
        for price in item.prices:
            prices_by_store[price.store_id][item.id] = price
    basket = find_common_basket(prices_by_store)

    stores = [
        _summarize_store(store, prices_by_store[store.id], basket)
        for store in map(Store.model_validate, row.stores)
        if store.id in prices_by_store
    ]
    stores.sort(
        key=lambda store: (store.common_total is None, store.common_total, -store.item_count)
    )
    ranking = None
    if basket is not None:
        saving = _calculate_split_saving(items, prices_by_store[stores[0].store.id])
        ranking = _build_ranking(stores, basket, saving)
    return Comparison(has_purchases=row.has_purchases, ranking=ranking, stores=stores, items=items)


def _build_items(row: Row[*tuple[Any, ...]]) -> list[ComparisonItem]:
    store_name_by_id = {store["id"]: store["name"] for store in row.stores}
    item_by_id = {
        item["id"]: {**item, "prices": [], "other_unit_prices": []} for item in row.list_items
    }
    for price in row.prices:
        item = item_by_id[price["item_id"]]
        if price["other_unit"] is None:
            item["prices"].append(price)
        else:
            store_name = store_name_by_id[price["store_id"]]
            item["other_unit_prices"].append({**price, "store_name": store_name})
    items = map(ComparisonItem.model_validate, item_by_id.values())
    return sorted(items, key=lambda item: not (item.prices or item.other_unit_prices))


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
