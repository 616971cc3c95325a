"""What the user has paid for one product, by store and over time."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from statistics import mean, median
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, bindparam, select, true

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.local_time import format_month, get_local_month
from cesta_clara.common.money import round_to_cents
from cesta_clara.common.units import Unit
from cesta_clara.database import execute
from cesta_clara.price_history.schemas import (
    MonthPrice,
    PriceHistory,
    PriceHistoryQuery,
    StorePrice,
)
from cesta_clara.purchases.joins import ItemOfPurchase
from cesta_clara.purchases.models import Purchase
from cesta_clara.purchases.prices import HAS_PRICE, get_stale_price_cutoff
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE, build_visibility_parameters
from cesta_clara.stores.queries import SELECT_STORES
from cesta_clara.stores.schemas import Store


class PaidPrice(NamedTuple):
    store_id: UUID
    purchased_at: datetime
    price: Decimal
    unit: Unit


_SELECT_LINES = (
    select(
        Purchase.store_id,
        Purchase.purchased_at,
        ItemOfPurchase.unit,
        ItemOfPurchase.unit_price,
        ItemOfPurchase.comparable_unit,
        ItemOfPurchase.comparable_price,
    )
    .join_from(Purchase, ItemOfPurchase, true())
    .where(IS_VISIBLE_PURCHASE, ItemOfPurchase.barcode == bindparam("barcode"), HAS_PRICE)
    # Of two lines in one purchase, the cheaper counts as the latest, as in Comparison.
    .order_by(Purchase.purchased_at, ItemOfPurchase.comparable_price.desc())
)


def read_price_history(user: CurrentUser, query: PriceHistoryQuery) -> PriceHistory:
    """Report the prices in the latest purchase's unit, since other units do not convert."""
    parameters = {**build_visibility_parameters(user), "barcode": query.barcode}
    all_prices = _get_paid_prices(execute(_SELECT_LINES, parameters).all())
    if not all_prices:
        return PriceHistory(unit=Unit.UN, stores=[], months=[])
    unit = all_prices[-1].unit
    prices = [paid for paid in all_prices if paid.unit == unit]
    return PriceHistory(
        unit=unit,
        stores=_read_store_prices(user.id, prices),
        months=_average_by_month(prices, query.time_zone),
    )


def _get_paid_prices(lines: Sequence[Row[*tuple[Any, ...]]]) -> list[PaidPrice]:
    """Price the package that the barcode names, which is normally what the line sold.

    A link's count is ambiguous: the barcode is that of a tray of 30 eggs, or of one can in a case
    of 12. The price of one piece is used unless the pack's is nearer to the prices with no size.
    """
    plain_prices = [
        line.unit_price
        for line in lines
        if line.unit == Unit.UN and line.unit_price == line.comparable_price
    ]
    usual_price = median(plain_prices) if plain_prices else 0
    prices = []
    for line in lines:
        is_case = (
            line.comparable_unit == Unit.UN
            and line.unit_price * line.comparable_price > usual_price**2
        )
        price = line.comparable_price if is_case else line.unit_price
        prices.append(PaidPrice(line.store_id, line.purchased_at, price, line.unit))
    return prices


def _read_store_prices(user_id: UUID, prices: Sequence[PaidPrice]) -> list[StorePrice]:
    stores = {store.id: store for store in execute(SELECT_STORES, {"user": user_id})}
    # A store can have been merged away between the two queries.
    latest_by_store = {paid.store_id: paid for paid in prices if paid.store_id in stores}
    cutoff = get_stale_price_cutoff()

    def get_rank(paid: PaidPrice) -> tuple[bool, Decimal]:
        return paid.purchased_at < cutoff, round_to_cents(paid.price)

    ranked = sorted(latest_by_store.values(), key=get_rank)
    return [
        StorePrice(
            store=Store.model_validate(stores[paid.store_id]),
            latest_price=round_to_cents(paid.price),
            purchased_at=paid.purchased_at,
            is_stale=paid.purchased_at < cutoff,
            is_cheapest=len(ranked) > 1 and get_rank(paid) == get_rank(ranked[0]),
        )
        for paid in ranked
    ]


def _average_by_month(prices: Sequence[PaidPrice], time_zone: ZoneInfo) -> list[MonthPrice]:
    prices_by_month = defaultdict[date, list[Decimal]](list)
    for paid in prices:
        prices_by_month[get_local_month(paid.purchased_at, time_zone)].append(paid.price)
    return [
        MonthPrice(month=format_month(month), average_price=round_to_cents(mean(month_prices)))
        for month, month_prices in prices_by_month.items()
    ]
