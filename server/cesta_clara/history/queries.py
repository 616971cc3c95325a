"""The statements behind History. They are built once, so an unused filter gets an open bound."""

from typing import NamedTuple

from sqlalchemy import (
    ARRAY,
    DateTime,
    Executable,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    null,
    or_,
    select,
    tuple_,
)

from cesta_clara.common.json_queries import select_json_array
from cesta_clara.purchases.models import Purchase, PurchaseItem
from cesta_clara.purchases.visibility import IS_HIDDEN_PURCHASE, IS_VISIBLE_PURCHASE
from cesta_clara.stores.models import Store
from cesta_clara.stores.queries import STORE_JSON

_INSTANT = DateTime(timezone=True)
_STORE_IDS = bindparam("stores", type_=ARRAY(Uuid))

_MATCHES_FILTERS = and_(
    IS_VISIBLE_PURCHASE,
    Purchase.purchased_at >= bindparam("start"),
    Purchase.purchased_at < bindparam("end"),
    Purchase.total.between(bindparam("min_total"), bindparam("max_total")),
    or_(_STORE_IDS.is_(None), Purchase.store_id == any_(_STORE_IDS)),
)

_IS_AFTER_CURSOR = tuple_(Purchase.purchased_at, Purchase.id) < tuple_(
    bindparam("cursor_time", type_=_INSTANT), bindparam("cursor_id", type_=Uuid)
)

# The 1-based index of the last element of `month_starts` that is not after the purchase.
MONTH_NUMBER = func.width_bucket(
    Purchase.purchased_at, bindparam("month_starts", type_=ARRAY(_INSTANT))
).label("month_number")

# The count ignores the filters, or narrowing them would reveal hidden dates and totals.
_HIDDEN_COUNT = select(func.count()).where(IS_HIDDEN_PURCHASE).scalar_subquery()

# Null for a purchase without an item of the category.
_CATEGORY_TOTAL = (
    select(func.sum(PurchaseItem.net_total))
    .where(
        PurchaseItem.user_id == Purchase.user_id,
        PurchaseItem.purchase_id == Purchase.id,
        PurchaseItem.category == bindparam("category"),
    )
    .scalar_subquery()
)


class HistoryStatements(NamedTuple):
    select_page: Executable
    select_month_totals: Executable


def _build_statements(*, has_category: bool) -> HistoryStatements:
    purchases = (
        select(
            Purchase.id,
            Purchase.purchased_at,
            Purchase.source,
            Purchase.total,
            (_CATEGORY_TOTAL if has_category else null()).label("category_total"),
            Purchase.item_count,
            STORE_JSON.label("store"),
        )
        .join_from(Purchase, Store)
        .where(_MATCHES_FILTERS, _IS_AFTER_CURSOR)
        .order_by(Purchase.purchased_at.desc(), Purchase.id.desc())
        .limit(bindparam("row_limit"))
    )
    month_total = func.sum(_CATEGORY_TOTAL if has_category else Purchase.total)
    months = (
        select(MONTH_NUMBER, month_total.label("total"), func.count().label("purchase_count"))
        .where(_MATCHES_FILTERS)
        .group_by(MONTH_NUMBER)
        .order_by(MONTH_NUMBER.desc())
    )
    if has_category:
        purchases = purchases.where(_CATEGORY_TOTAL.is_not(None))
        months = months.where(_CATEGORY_TOTAL.is_not(None))
    page = select(
        select_json_array(purchases).label("purchases"), _HIDDEN_COUNT.label("hidden_count")
    )
    return HistoryStatements(page, months)


# Two sets, so that only the category filter pays for reading purchase items.
PURCHASE_STATEMENTS = _build_statements(has_category=False)
CATEGORY_STATEMENTS = _build_statements(has_category=True)
