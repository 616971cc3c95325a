"""The statements behind History. They are built once, so an unused filter gets an open bound."""

from sqlalchemy import ARRAY, DateTime, Uuid, and_, any_, bindparam, func, or_, select, tuple_

from cesta_clara.common.json_queries import select_json_array
from cesta_clara.purchases.models import Purchase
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

_SELECT_PURCHASES = (
    select(
        Purchase.id,
        Purchase.purchased_at,
        Purchase.source,
        Purchase.total,
        Purchase.item_count,
        STORE_JSON.label("store"),
    )
    .join_from(Purchase, Store)
    .where(_MATCHES_FILTERS, _IS_AFTER_CURSOR)
    .order_by(Purchase.purchased_at.desc(), Purchase.id.desc())
    .limit(bindparam("row_limit"))
)

# The count ignores the filters, or narrowing them would reveal hidden dates and totals.
SELECT_PAGE = select(
    select_json_array(_SELECT_PURCHASES).label("purchases"),
    select(func.count()).where(IS_HIDDEN_PURCHASE).scalar_subquery().label("hidden_count"),
)

# The 1-based index of the last element of `month_starts` that is not after the purchase.
_MONTH_NUMBER = func.width_bucket(
    Purchase.purchased_at, bindparam("month_starts", type_=ARRAY(_INSTANT))
).label("month_number")

SELECT_MONTH_TOTALS = (
    select(
        _MONTH_NUMBER,
        func.sum(Purchase.total).label("total"),
        func.count().label("purchase_count"),
    )
    .where(_MATCHES_FILTERS)
    .group_by(_MONTH_NUMBER)
    .order_by(_MONTH_NUMBER.desc())
)
