"""Join conditions. Ids are unique per user only, so each one includes the user."""

from sqlalchemy import and_, select
from sqlalchemy.orm import aliased

from cesta_clara.purchases.models import Purchase, PurchaseItem
from cesta_clara.stores.models import Store

IS_STORE_OF_PURCHASE = and_(Purchase.user_id == Store.user_id, Purchase.store_id == Store.id)
IS_ITEM_OF_PURCHASE = and_(
    PurchaseItem.user_id == Purchase.user_id, PurchaseItem.purchase_id == Purchase.id
)

# For reading a whole history: `join_from(Purchase, ItemOfPurchase, true())` is one index look-up
# per purchase. With a plain join, a user who is newer than the table's statistics is estimated at
# one row, and PostgreSQL compares every purchase with every item. OFFSET 0 prevents that rewrite.
ItemOfPurchase = aliased(
    PurchaseItem,
    select(PurchaseItem).where(IS_ITEM_OF_PURCHASE).correlate(Purchase).offset(0).lateral(),
)
