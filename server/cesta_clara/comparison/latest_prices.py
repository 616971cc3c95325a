"""Selects each list item's latest price at each store."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    and_,
    case,
    func,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by, distinct_on
from sqlalchemy.orm import InstrumentedAttribute

from cesta_clara.common.units import Unit
from cesta_clara.lists.models import ListItem
from cesta_clara.lists.queries import IS_ON_LIST
from cesta_clara.purchases.joins import ItemOfPurchase
from cesta_clara.purchases.models import Purchase
from cesta_clara.purchases.prices import HAS_PRICE
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE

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

LATEST_PRICES = (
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
