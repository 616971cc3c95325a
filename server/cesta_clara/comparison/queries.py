"""The one statement behind Comparison: the list, and the latest prices of its products."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, ColumnElement, Numeric, any_, extract, func, or_, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import InstrumentedAttribute

from cesta_clara.auth.sessions import CurrentUser
from cesta_clara.common.json_queries import select_json_array
from cesta_clara.common.units import Unit
from cesta_clara.database import execute
from cesta_clara.lists.models import ListItem
from cesta_clara.lists.queries import IS_ON_LIST, SELECT_LIST_ITEMS
from cesta_clara.purchases.models import Purchase, PurchaseItem
from cesta_clara.purchases.prices import PricedLine, select_priced_lines
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE, build_visibility_parameters
from cesta_clara.stores.queries import SELECT_STORES
from cesta_clara.stores.schemas import Store


def _select_from_list(column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    """An array, because PostgreSQL can look its values up in an index on either side of an OR."""
    return func.array(select(column).where(IS_ON_LIST).scalar_subquery())


_LINE = select_priced_lines(
    or_(
        PurchaseItem.barcode == any_(_select_from_list(ListItem.barcode)),
        PurchaseItem.name_key == any_(_select_from_list(ListItem.name_key)),
    )
).c

_PRODUCT_AT_STORE = (
    _LINE.store_id,
    _LINE.name_key,
    _LINE.barcode,
    _LINE.unit,
    _LINE.comparable_unit,
)
# Arrays compare element by element, so this finds a group's latest line, or the cheapest one of the
# same purchase, without sorting years of lines.
_LATEST = func.max(
    array([extract("epoch", _LINE.purchased_at), -_LINE.comparable_price, _LINE.unit_price]),
    type_=ARRAY(Numeric),
)
_SELECT_LATEST_LINES = select(
    *_PRODUCT_AT_STORE,
    func.max(_LINE.purchased_at).label("purchased_at"),
    (-_LATEST[2]).label("comparable_price"),
    _LATEST[3].label("unit_price"),
).group_by(*_PRODUCT_AT_STORE)

_SELECT_ITEMS = SELECT_LIST_ITEMS.with_only_columns(
    ListItem.id,
    ListItem.name,
    ListItem.name_key,
    ListItem.barcode,
    ListItem.quantity,
    ListItem.unit,
)

# For EXISTS, PostgreSQL may scan other users' purchases in the hope of an early match.
_LAST_PURCHASE_TIME = (
    select(func.max(Purchase.purchased_at)).where(IS_VISIBLE_PURCHASE).scalar_subquery()
)

_SELECT_COMPARISON = select(
    select_json_array(_SELECT_ITEMS).label("list_items"),
    select_json_array(_SELECT_LATEST_LINES).label("lines"),
    select_json_array(SELECT_STORES).label("stores"),
    _LAST_PURCHASE_TIME.is_not(None).label("has_purchases"),
)


class ComparedItem(BaseModel):
    id: UUID
    name: str
    name_key: str
    barcode: str | None
    quantity: Decimal
    unit: Unit


class ComparisonData(BaseModel):
    list_items: list[ComparedItem]
    lines: list[PricedLine]
    stores: list[Store]
    has_purchases: bool


def read_comparison_data(user: CurrentUser) -> ComparisonData:
    row = execute(_SELECT_COMPARISON, build_visibility_parameters(user)).one()
    return ComparisonData.model_validate(row._asdict())
