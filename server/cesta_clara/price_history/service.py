"""What the user has paid for one product, by store and over time."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from statistics import median
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import bindparam, select

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.json_queries import select_json_array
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
from cesta_clara.purchases.models import PurchaseItem
from cesta_clara.purchases.prices import (
    PaidPrice,
    PricedLine,
    get_stale_price_cutoff,
    rank_prices,
    select_priced_lines,
)
from cesta_clara.purchases.visibility import build_visibility_parameters
from cesta_clara.stores.queries import SELECT_STORES
from cesta_clara.stores.schemas import Store

_LINES = select_priced_lines(PurchaseItem.barcode == bindparam("barcode"))
# Of two lines in one purchase, the cheaper counts as the latest, as in Comparison.
_SELECT_LINES = select(_LINES).order_by(_LINES.c.purchased_at, _LINES.c.comparable_price.desc())
_SELECT_HISTORY = select(
    select_json_array(_SELECT_LINES).label("lines"),
    select_json_array(SELECT_STORES).label("stores"),
)


class PriceHistoryData(BaseModel):
    lines: list[PricedLine]
    stores: list[Store]


def read_price_history(user: CurrentUser, query: PriceHistoryQuery) -> PriceHistory:
    """Report the prices in the latest purchase's unit, since other units do not convert."""
    parameters = {**build_visibility_parameters(user), "barcode": query.barcode}
    data = PriceHistoryData.model_validate(execute(_SELECT_HISTORY, parameters).one()._asdict())
    unit = data.lines[-1].unit if data.lines else Unit.UN
    prices = _get_paid_prices([line for line in data.lines if line.unit == unit])
    return PriceHistory(
        unit=unit,
        stores=_rank_stores(prices, data.stores),
        months=_average_by_month(prices, query.time_zone),
    )


def _get_paid_prices(lines: Sequence[PricedLine]) -> list[PaidPrice]:
    """Price the package that the barcode names, which is normally what the line sold.

    A link's count is ambiguous: the barcode is that of a tray of 30 eggs, or of one can in a case
    of 12. The price of one piece is used unless the pack's is nearer to the prices with no size.
    """
    plain_prices = [line.unit_price for line in lines if line.unit_price == line.comparable_price]
    usual_price = median(plain_prices) if plain_prices else Decimal(0)
    prices = []
    for line in lines:
        is_case = line.is_counted_pack and _is_piece_price(usual_price, line)
        prices.append(PaidPrice(line, line.comparable_price if is_case else line.unit_price))
    return prices


def _is_piece_price(price: Decimal, counted_pack: PricedLine) -> bool:
    """Check that `price` is nearer, as a ratio, to one piece's price than to the whole pack's."""
    return price**2 < counted_pack.comparable_price * counted_pack.unit_price


def _rank_stores(prices: Sequence[PaidPrice], stores: Sequence[Store]) -> list[StorePrice]:
    store_by_id = {store.id: store for store in stores}
    latest_by_store = {paid.line.store_id: paid for paid in prices}
    return [
        StorePrice(
            store=store_by_id[price.line.store_id],
            latest_price=round_to_cents(price.amount),
            purchased_at=price.line.purchased_at,
            is_stale=price.is_stale,
            is_cheapest=price.is_cheapest,
        )
        for price in rank_prices(latest_by_store.values(), get_stale_price_cutoff())
    ]


def _average_by_month(prices: Sequence[PaidPrice], time_zone: ZoneInfo) -> list[MonthPrice]:
    amounts_by_month = defaultdict[date, list[Decimal]](list)
    for line, amount in prices:
        amounts_by_month[get_local_month(line.purchased_at, time_zone)].append(amount)
    return [
        MonthPrice(
            month=format_month(month),
            average_price=round_to_cents(sum(amounts, Decimal(0)) / len(amounts)),
        )
        for month, amounts in amounts_by_month.items()
    ]
