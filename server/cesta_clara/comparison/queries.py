"""The one statement behind Comparison: each list item's latest price at each store."""

from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Numeric,
    Select,
    and_,
    bindparam,
    case,
    exists,
    func,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by, distinct_on
from sqlalchemy.orm import InstrumentedAttribute

from cesta_clara.common.json_queries import select_json_array
from cesta_clara.common.units import Unit
from cesta_clara.lists.models import ListItem
from cesta_clara.lists.queries import IS_ON_LIST
from cesta_clara.purchases.joins import ItemOfPurchase
from cesta_clara.purchases.models import Purchase
from cesta_clara.purchases.prices import HAS_PRICE
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE
from cesta_clara.stores.queries import SELECT_STORES

# Pack sizes usually differ by a factor of 2 or more, and two stores' prices by much less.
MAX_PRICE_RATIO = Decimal("1.5")

_PRICING_UNIT = case({Unit.G: Unit.KG, Unit.ML: Unit.L}, value=ListItem.unit, else_=ListItem.unit)
_PRICING_QUANTITY = case(
    (ListItem.unit.in_([Unit.G, Unit.ML]), ListItem.quantity / 1000), else_=ListItem.quantity
)


def _aggregate_latest(column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    """Take the value of the group's latest line, or of the cheapest one in the same purchase."""
    order = (Purchase.purchased_at.desc(), ItemOfPurchase.comparable_price)
    values = func.array_agg(aggregate_order_by(column, *order))
    return values[1].label(column.key)


_PRODUCT_AT_STORE = (
    ItemOfPurchase.name_key,
    ItemOfPurchase.barcode,
    ItemOfPurchase.unit,
    ItemOfPurchase.comparable_unit,
    Purchase.store_id,
)

# Aggregating first leaves few lines to match, however many years of purchases there are.
_LAST_LINES = (
    select(
        *_PRODUCT_AT_STORE,
        func.max(Purchase.purchased_at).label("purchased_at"),
        _aggregate_latest(ItemOfPurchase.unit_price),
        _aggregate_latest(ItemOfPurchase.comparable_price),
    )
    .join_from(Purchase, ItemOfPurchase, true())
    .where(IS_VISIBLE_PURCHASE, HAS_PRICE)
    .group_by(*_PRODUCT_AT_STORE)
    .cte("last_lines")
)


def _select_lines(is_same_product: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    line = _LAST_LINES.c
    # "2 leite" counts packs, while the line's link says that each pack holds 1 l.
    is_by_pack = and_(line.comparable_unit != _PRICING_UNIT, line.unit == _PRICING_UNIT)
    return (
        select(
            ListItem.id.label("item_id"),
            _PRICING_QUANTITY.label("quantity"),
            _PRICING_UNIT.label("pricing_unit"),
            line.store_id,
            line.purchased_at,
            line.unit_price,
            line.comparable_price,
            line.comparable_unit,
            case((is_by_pack, line.unit_price / line.comparable_price)).label("pack_quantity"),
            or_(line.comparable_unit == _PRICING_UNIT, is_by_pack).label("is_convertible"),
        )
        .join_from(ListItem, _LAST_LINES, is_same_product)
        .where(IS_ON_LIST)
    )


# The same-product rule as two equality joins, which PostgreSQL can hash.
_LINES = union_all(
    _select_lines(_LAST_LINES.c.barcode == ListItem.barcode),
    _select_lines(
        and_(
            _LAST_LINES.c.name_key == ListItem.name_key,
            or_(_LAST_LINES.c.barcode.is_(None), ListItem.barcode.is_(None)),
        )
    ),
).subquery()

_LATEST = (
    select(_LINES)
    .ext(distinct_on(_LINES.c.item_id, _LINES.c.store_id))
    .order_by(
        _LINES.c.item_id,
        _LINES.c.store_id,
        _LINES.c.is_convertible.desc(),
        _LINES.c.purchased_at.desc(),
        _LINES.c.comparable_price,
    )
    .cte("latest")
)

# A bag of 1 kg must not beat a bag of 5 kg, so every pack is priced at the latest one's size.
_PACKS = (
    select(_LATEST.c.item_id, _LATEST.c.pack_quantity, _LATEST.c.comparable_unit.label("pack_unit"))
    .where(_LATEST.c.pack_quantity.is_not(None))
    .ext(distinct_on(_LATEST.c.item_id))
    .order_by(_LATEST.c.item_id, _LATEST.c.purchased_at.desc(), _LATEST.c.store_id)
    .cte("packs")
)

_UNIT_PRICE = case(
    (_LATEST.c.pack_quantity.is_(None), _LATEST.c.comparable_price),
    (
        _LATEST.c.comparable_unit == _PACKS.c.pack_unit,
        _LATEST.c.comparable_price * _PACKS.c.pack_quantity,
    ),
    else_=_LATEST.c.unit_price,
)

# How much is known of what one un is: 2 for a piece of a counted pack, 1 for a measured pack.
_SIZE_CERTAINTY = case(
    (or_(~_LATEST.c.is_convertible, _LATEST.c.pricing_unit != Unit.UN), 0),
    (_LATEST.c.pack_quantity.is_not(None), 1),
    (_LATEST.c.unit_price != _LATEST.c.comparable_price, 2),
    else_=0,
)


def _select_from_most_certain(value: ColumnElement[Any]) -> ColumnElement[Any]:
    order = (_SIZE_CERTAINTY.desc(), _LATEST.c.purchased_at.desc(), _LATEST.c.store_id)
    return func.first_value(value).over(partition_by=_LATEST.c.item_id, order_by=order)


# A price with no size that is far from the one with a size is for another size: a tray, not an egg.
_SIZED_PRICE = _select_from_most_certain(_UNIT_PRICE)
_IS_OF_UNKNOWN_SIZE = and_(
    _select_from_most_certain(_SIZE_CERTAINTY) > _SIZE_CERTAINTY,
    ~_UNIT_PRICE.between(_SIZED_PRICE / MAX_PRICE_RATIO, _SIZED_PRICE * MAX_PRICE_RATIO),
)
_OTHER_UNIT = case(
    (~_LATEST.c.is_convertible, _LATEST.c.comparable_unit), (_IS_OF_UNKNOWN_SIZE, Unit.UN.value)
)

_PRICES = (
    select(
        _LATEST.c.item_id,
        _LATEST.c.store_id,
        _LATEST.c.purchased_at,
        _OTHER_UNIT.label("other_unit"),
        and_(_LATEST.c.is_convertible, _IS_OF_UNKNOWN_SIZE).label("is_size_unknown"),
        func.round(_UNIT_PRICE, 2, type_=Numeric).label("unit_price"),
        func.round(_UNIT_PRICE * _LATEST.c.quantity, 2, type_=Numeric).label("line_total"),
        (_LATEST.c.purchased_at < bindparam("stale_before")).label("is_stale"),
    )
    .outerjoin(_PACKS, _PACKS.c.item_id == _LATEST.c.item_id)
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
