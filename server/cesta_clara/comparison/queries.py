"""The one statement behind Comparison: the latest prices, made comparable across pack sizes."""

from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Numeric,
    and_,
    bindparam,
    case,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import distinct_on

from cesta_clara.common.json_queries import select_json_array
from cesta_clara.common.units import Unit
from cesta_clara.comparison.latest_prices import LATEST_PRICES
from cesta_clara.lists.models import ListItem
from cesta_clara.lists.queries import IS_ON_LIST
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE
from cesta_clara.stores.queries import SELECT_STORES

# Pack sizes usually differ by a factor of 2 or more, and two stores' prices by much less.
MAX_PRICE_RATIO = Decimal("1.5")

# A bag of 1 kg must not beat a bag of 5 kg, so every pack is priced at the latest one's size.
_PACKS = (
    select(
        LATEST_PRICES.c.item_id,
        LATEST_PRICES.c.pack_quantity,
        LATEST_PRICES.c.comparable_unit.label("pack_unit"),
    )
    .where(LATEST_PRICES.c.pack_quantity.is_not(None))
    .ext(distinct_on(LATEST_PRICES.c.item_id))
    .order_by(
        LATEST_PRICES.c.item_id, LATEST_PRICES.c.purchased_at.desc(), LATEST_PRICES.c.store_id
    )
    .cte("packs")
)

_UNIT_PRICE = case(
    (LATEST_PRICES.c.pack_quantity.is_(None), LATEST_PRICES.c.comparable_price),
    (
        LATEST_PRICES.c.comparable_unit == _PACKS.c.pack_unit,
        LATEST_PRICES.c.comparable_price * _PACKS.c.pack_quantity,
    ),
    else_=LATEST_PRICES.c.unit_price,
)

# How much is known of what one un is: 2 for a piece of a counted pack, 1 for a measured pack.
_SIZE_CERTAINTY = case(
    (or_(~LATEST_PRICES.c.is_convertible, LATEST_PRICES.c.pricing_unit != Unit.UN), 0),
    (LATEST_PRICES.c.pack_quantity.is_not(None), 1),
    (LATEST_PRICES.c.unit_price != LATEST_PRICES.c.comparable_price, 2),
    else_=0,
)


def _select_from_most_certain(value: ColumnElement[Any]) -> ColumnElement[Any]:
    order = (_SIZE_CERTAINTY.desc(), LATEST_PRICES.c.purchased_at.desc(), LATEST_PRICES.c.store_id)
    return func.first_value(value).over(partition_by=LATEST_PRICES.c.item_id, order_by=order)


# A price with no size that is far from the one with a size is for another size: a tray, not an egg.
_SIZED_PRICE = _select_from_most_certain(_UNIT_PRICE)
_IS_OF_UNKNOWN_SIZE = and_(
    _select_from_most_certain(_SIZE_CERTAINTY) > _SIZE_CERTAINTY,
    ~_UNIT_PRICE.between(_SIZED_PRICE / MAX_PRICE_RATIO, _SIZED_PRICE * MAX_PRICE_RATIO),
)
_OTHER_UNIT = case(
    (~LATEST_PRICES.c.is_convertible, LATEST_PRICES.c.comparable_unit),
    (_IS_OF_UNKNOWN_SIZE, Unit.UN.value),
)

_PRICES = (
    select(
        LATEST_PRICES.c.item_id,
        LATEST_PRICES.c.store_id,
        LATEST_PRICES.c.purchased_at,
        _OTHER_UNIT.label("other_unit"),
        and_(LATEST_PRICES.c.is_convertible, _IS_OF_UNKNOWN_SIZE).label("is_size_unknown"),
        func.round(_UNIT_PRICE, 2, type_=Numeric).label("unit_price"),
        func.round(_UNIT_PRICE * LATEST_PRICES.c.quantity, 2, type_=Numeric).label("line_total"),
        (LATEST_PRICES.c.purchased_at < bindparam("stale_before")).label("is_stale"),
    )
    .outerjoin(_PACKS, _PACKS.c.item_id == LATEST_PRICES.c.item_id)
    .subquery()
)

_PRICE_GROUP = (_PRICES.c.item_id, _PRICES.c.other_unit)
_PRICE_ORDER = (_PRICES.c.is_stale, _PRICES.c.unit_price)
_SELECT_PRICES = select(
    *_PRICES.c,
    and_(
        ~_PRICES.c.is_size_unknown,
        func.rank().over(partition_by=_PRICE_GROUP, order_by=_PRICE_ORDER) == 1,
        func.count().over(partition_by=_PRICE_GROUP) > 1,
    ).label("is_cheapest"),
).order_by(*_PRICE_ORDER, _PRICES.c.store_id)

_SELECT_ITEMS = (
    select(
        ListItem.id,
        ListItem.name,
        ListItem.quantity,
        ListItem.unit,
        func.round(_PACKS.c.pack_quantity, 3, type_=Numeric).label("pack_quantity"),
        _PACKS.c.pack_unit,
    )
    .outerjoin(_PACKS, _PACKS.c.item_id == ListItem.id)
    .where(IS_ON_LIST)
    .order_by(ListItem.position, ListItem.id)
)

SELECT_COMPARISON = select(
    select_json_array(_SELECT_ITEMS).label("list_items"),
    select_json_array(_SELECT_PRICES).label("prices"),
    select_json_array(SELECT_STORES).label("stores"),
    exists().where(IS_VISIBLE_PURCHASE).label("has_purchases"),
)
