from celery import shared_task

from cesta_clara.database import commit_transaction
from cesta_clara.reference_prices.aggregation import (
    list_shared_store_keys,
    refresh_reference_prices,
)


@shared_task
def refresh_store_prices(store_key: str, *barcodes: str) -> None:
    refresh_reference_prices(store_key, barcodes)
    commit_transaction()


@shared_task
def refresh_all_prices() -> None:
    """Drops samples that have aged out, and makes up for tasks lost while Redis was down."""
    for store_key in list_shared_store_keys():
        refresh_reference_prices(store_key)
        commit_transaction()
