"""Reads the three breakdowns in one statement, so that they cover the same purchases."""

from sqlalchemy import bindparam, func, select, true

from cesta_clara.common.json_queries import select_json_array
from cesta_clara.history.queries import MONTH_NUMBER
from cesta_clara.purchases.joins import ItemOfPurchase
from cesta_clara.purchases.models import Purchase
from cesta_clara.purchases.visibility import IS_VISIBLE_PURCHASE
from cesta_clara.stores.models import Store
from cesta_clara.stores.queries import STORE_JSON

_IS_IN_PERIOD = (
    IS_VISIBLE_PURCHASE,
    Purchase.purchased_at >= bindparam("start"),
    Purchase.purchased_at < bindparam("end"),
)
_PURCHASE_SUM = func.sum(Purchase.total)
_ITEM_SUM = func.sum(ItemOfPurchase.net_total)
_PURCHASE_COUNT = func.count().label("purchase_count")

_SELECT_MONTHS = (
    select(MONTH_NUMBER, _PURCHASE_SUM.label("total"), _PURCHASE_COUNT)
    .where(*_IS_IN_PERIOD)
    .group_by(MONTH_NUMBER)
)
_SELECT_CATEGORIES = (
    select(ItemOfPurchase.category, _ITEM_SUM.label("total"))
    .join_from(Purchase, ItemOfPurchase, true())
    .where(*_IS_IN_PERIOD)
    .group_by(ItemOfPurchase.category)
    .having(_ITEM_SUM > 0)
    .order_by(_ITEM_SUM.desc(), ItemOfPurchase.category)
)
_SELECT_STORES = (
    select(STORE_JSON.label("store"), _PURCHASE_SUM.label("total"), _PURCHASE_COUNT)
    .join_from(Purchase, Store)
    .where(*_IS_IN_PERIOD)
    .group_by(Store.user_id, Store.id)
    .order_by(_PURCHASE_SUM.desc(), Store.name_key)
)

SELECT_SUMMARY = select(
    select_json_array(_SELECT_MONTHS).label("months"),
    select_json_array(_SELECT_CATEGORIES).label("categories"),
    select_json_array(_SELECT_STORES).label("stores"),
)
