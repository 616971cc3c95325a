"""Join conditions. Ids are unique per user only, so each one includes the user."""

from sqlalchemy import and_

from cesta_clara.purchases.models import Purchase, PurchaseItem
from cesta_clara.stores.models import Store

IS_STORE_OF_PURCHASE = and_(Purchase.user_id == Store.user_id, Purchase.store_id == Store.id)
IS_ITEM_OF_PURCHASE = and_(
    PurchaseItem.user_id == Purchase.user_id, PurchaseItem.purchase_id == Purchase.id
)
