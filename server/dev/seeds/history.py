"""A plausible purchase history: each product is bought about as often as it runs out."""

import random
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from itertools import cycle
from zoneinfo import ZoneInfo

from cesta_clara.common.units import Unit
from dev.seeds.catalog import CATALOG, STORES, CatalogProduct, CatalogStore, calculate_price
from dev.seeds.operations import Fields, Operation, build_checkout, build_create_store, build_store

TIME_ZONE = ZoneInfo("America/Cuiaba")
TRIP_INTERVAL_DAYS = 5
# Indexes into STORES. The first two are the household's usual stores.
STORE_ROTATION = (0, 1, 2, 0, 3, 1)


def list_regular_trip_days(day_count: int) -> list[int]:
    generator = random.Random(day_count)
    return [day + generator.randint(0, 2) for day in range(1, day_count, TRIP_INTERVAL_DAYS)]


def build_history(trip_days_ago: Sequence[int]) -> list[Operation]:
    """Return the operations that create the stores, and one purchase per trip, oldest first."""
    generator = random.Random(0)
    stores = {store: build_store(store.name, store.city) for store in STORES}
    operations = [build_create_store(store) for store in stores.values()]
    trips = zip(sorted(trip_days_ago), cycle(STORE_ROTATION))
    for days_ago, store_index in reversed(list(trips)):
        store = STORES[store_index]
        items = [
            build_purchase_item(product, store, days_ago, generator)
            for product in CATALOG.values()
            if generator.random() < TRIP_INTERVAL_DAYS / product.interval_days
        ]
        operations.append(build_checkout(stores[store], pick_trip_time(days_ago, generator), items))
    return operations


def pick_trip_time(days_ago: int, generator: random.Random) -> datetime:
    day = datetime.now(TIME_ZONE).date() - timedelta(days=days_ago)
    return datetime.combine(
        day, time(generator.randint(8, 20), generator.randint(0, 59)), TIME_ZONE
    )


def build_purchase_item(
    product: CatalogProduct, store: CatalogStore, days_ago: int, generator: random.Random
) -> Fields:
    quantity = product.usual_quantity * generator.uniform(0.7, 1.3)
    return {
        "name": product.name,
        "barcode": product.barcode,
        "quantity": f"{quantity:.3f}" if product.unit is Unit.KG else str(round(quantity)),
        "unit": product.unit,
        "pricePaid": str(calculate_price(product, store, days_ago)),
    }
