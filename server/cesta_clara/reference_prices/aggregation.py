"""Computes a store's reference prices, from one sample per user and barcode."""

import statistics
from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import distinct_on, insert

from cesta_clara.common.clock import get_current_time
from cesta_clara.common.money import round_to_cents
from cesta_clara.common.units import Unit
from cesta_clara.database import execute
from cesta_clara.purchases.joins import IS_ITEM_OF_PURCHASE, IS_STORE_OF_PURCHASE
from cesta_clara.purchases.models import Purchase, PurchaseItem
from cesta_clara.receipts.printed_values import PORTAL_TIME_ZONE
from cesta_clara.reference_prices.models import MIN_SAMPLE_COUNT, ReferencePrice
from cesta_clara.reference_prices.store_labels import find_public_label, list_shared_name_keys
from cesta_clara.stores.models import Store, build_store_key

SAMPLE_WINDOW = timedelta(days=90)

_MONTH_START = func.date_trunc("month", Purchase.purchased_at, PORTAL_TIME_ZONE.key).label(
    "month_start"
)
_INSERT_PRICE = insert(ReferencePrice)
_UPSERT_PRICE = _INSERT_PRICE.on_conflict_do_update(
    index_elements=[ReferencePrice.barcode, ReferencePrice.store_key],
    set_={
        column.name: _INSERT_PRICE.excluded[column.name]
        for column in ReferencePrice.__table__.columns
        if not column.primary_key
    },
)


class Sample(NamedTuple):
    price: Decimal
    month_start: datetime


def list_shared_store_keys() -> list[str]:
    """Return the keys of the stores that enough users have for a reference price."""
    statement = (
        select(build_store_key())
        .group_by(build_store_key())
        .having(func.count() >= MIN_SAMPLE_COUNT)
    )
    return list(execute(statement).scalars())


def refresh_reference_prices(store_key: str, barcodes: Collection[str] = ()) -> None:
    """Refresh `barcodes`, or all of the store's. A row that lacks samples is left as it is."""
    _lock_store_key(store_key)
    label = find_public_label(store_key)
    if label is None:
        return
    samples_by_barcode = {
        barcode: samples
        for barcode, samples in _read_samples(store_key, barcodes).items()
        if len(samples) >= MIN_SAMPLE_COUNT
    }
    rows = [
        {
            "barcode": barcode,
            "store_key": store_key,
            "store_name": label.name,
            "store_city": label.city,
            "median_price": round_to_cents(statistics.median(sample.price for sample in samples)),
            "sample_count": len(samples),
            "updated_at": max(sample.month_start for sample in samples),
            "successor_cnpj": None,
        }
        for barcode, samples in samples_by_barcode.items()
    ]
    if not rows:
        return
    execute(_UPSERT_PRICE, rows)
    for name_key in list_shared_name_keys(store_key):
        _set_successor(name_key, store_key, list(samples_by_barcode))


def _set_successor(name_key: str, cnpj: str, barcodes: Collection[str]) -> None:
    """Let the rows of `cnpj` stand for those of `name_key` that no longer have enough samples."""
    _lock_store_key(name_key)
    execute(
        update(ReferencePrice)
        .where(ReferencePrice.store_key == name_key, ReferencePrice.barcode.in_(barcodes))
        .values(successor_cnpj=cnpj)
    )
    # Clears the successor where enough samples remain, since one name can cover several branches.
    refresh_reference_prices(name_key, barcodes)


def _lock_store_key(store_key: str) -> None:
    # Otherwise a slow task could overwrite a newer result with the samples that it read earlier.
    execute(select(func.pg_advisory_xact_lock(func.hashtextextended(store_key, 0))))


def _read_samples(store_key: str, barcodes: Collection[str]) -> dict[str, list[Sample]]:
    """Return each user's latest price, by barcode. A product link's barcode does not count."""
    barcode = PurchaseItem.source_barcode
    statement = (
        select(barcode, PurchaseItem.unit_price, _MONTH_START)
        .ext(distinct_on(barcode, Store.user_id))
        .select_from(Store)
        .join(Purchase, IS_STORE_OF_PURCHASE)
        .join(PurchaseItem, IS_ITEM_OF_PURCHASE)
        .where(
            build_store_key() == store_key,
            Purchase.purchased_at >= get_current_time() - SAMPLE_WINDOW,
            barcode.in_(barcodes) if barcodes else barcode.is_not(None),
            PurchaseItem.unit == Unit.UN,
            # A free gift says nothing about what the store charges.
            PurchaseItem.unit_price > 0,
        )
        .order_by(
            barcode, Store.user_id, Purchase.purchased_at.desc(), PurchaseItem.position.desc()
        )
    )
    samples_by_barcode = defaultdict(list)
    for row in execute(statement):
        samples_by_barcode[row.source_barcode].append(Sample(row.unit_price, row.month_start))
    return samples_by_barcode
