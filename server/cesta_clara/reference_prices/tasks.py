from celery import shared_task

from cesta_clara.database import commit_transaction
from cesta_clara.reference_prices.aggregation import (
    list_shared_store_keys,
    refresh_reference_prices,
    set_successor,
)


@shared_task
def refresh_store_prices(store_key: str, *barcodes: str) -> None:
    refresh_reference_prices(store_key, barcodes)
    commit_transaction()


@shared_task
def move_store_prices(name_key: str, cnpj: str, *barcodes: str) -> None:
    refresh_reference_prices(cnpj, barcodes)
    commit_transaction()
    set_successor(name_key, cnpj, barcodes)
    commit_transaction()


@shared_task
def refresh_all_prices() -> None:
    """Drops samples that have aged out, and makes up for tasks lost while Redis was down."""
    for store_key in list_shared_store_keys():
        refresh_reference_prices(store_key)
        commit_transaction()
