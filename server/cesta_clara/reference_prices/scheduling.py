"""Queues tasks for after the commit. The nightly run covers a refresh that cannot be queued."""

from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, func, select

from cesta_clara.common.clock import get_current_time
from cesta_clara.database import execute, run_after_commit
from cesta_clara.jobs import publish_task
from cesta_clara.purchases.joins import IS_ITEM_OF_PURCHASE, IS_STORE_OF_PURCHASE
from cesta_clara.purchases.models import Purchase, PurchaseItem
from cesta_clara.reference_prices.aggregation import SAMPLE_WINDOW
from cesta_clara.reference_prices.tasks import refresh_store_prices
from cesta_clara.stores.models import Store, build_store_key

_SELECT_KEY_AND_BARCODES = (
    select(build_store_key(), func.array_agg(PurchaseItem.source_barcode.distinct()))
    .select_from(Store)
    .join(Purchase, IS_STORE_OF_PURCHASE)
    .join(PurchaseItem, IS_ITEM_OF_PURCHASE)
    .where(
        Purchase.user_id == bindparam("user"),
        Purchase.id == bindparam("purchase"),
        Purchase.purchased_at >= bindparam("since"),
        PurchaseItem.source_barcode.is_not(None),
    )
    .group_by(build_store_key())
)


def schedule_purchase_refresh(user_id: UUID, purchase_id: UUID) -> None:
    """Call it while the purchase exists: after saving it, or before deleting it."""
    since = get_current_time() - SAMPLE_WINDOW
    parameters = {"user": user_id, "purchase": purchase_id, "since": since}
    for store_key, barcodes in execute(_SELECT_KEY_AND_BARCODES, parameters):
        _schedule_refresh(store_key, *barcodes)


def schedule_store_refresh(*store_keys: str) -> None:
    """For a rename or a merge, which moves a user's samples from one key to another."""
    for store_key in set(store_keys):
        _schedule_refresh(store_key)


def _schedule_refresh(store_key: str, *barcodes: str) -> None:
    run_after_commit(partial(publish_task, refresh_store_prices.name, (store_key, *barcodes)))
