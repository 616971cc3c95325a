"""Other shoppers, so that the stub's products have reference prices."""

from datetime import UTC, datetime, timedelta

from cesta_clara.reference_prices.models import MIN_SAMPLE_COUNT
from dev.seeds.accounts import apply_operations, create_account, find_user_id
from dev.seeds.catalog import CATALOG, STORES, calculate_price
from dev.seeds.operations import Operation, build_checkout, build_create_store, build_store

NEIGHBOR_STORES = STORES[:3]


def seed_neighbors() -> None:
    for index in range(MIN_SAMPLE_COUNT):
        email = f"neighbor-{index + 1}@example.com"
        if find_user_id(email) is None:
            apply_operations(create_account(email, "empty"), build_trips(days_ago=1 + 9 * index))


def build_trips(days_ago: int) -> list[Operation]:
    operations = []
    for catalog_store in NEIGHBOR_STORES:
        store = build_store(catalog_store.name, catalog_store.city)
        items = [
            {
                "name": product.name,
                "barcode": product.barcode,
                "pricePaid": str(calculate_price(product, catalog_store, days_ago)),
            }
            for product in CATALOG.values()
            if product.barcode
        ]
        purchased_at = datetime.now(UTC) - timedelta(days=days_ago)
        operations += [build_create_store(store), build_checkout(store, purchased_at, items)]
    return operations
