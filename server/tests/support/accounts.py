"""An account with a row in every table, and a way to find its rows without knowing the tables."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import text

from tests.support.factories import create_id
from tests.support.history import grant_pro
from tests.support.receipts import (
    build_line,
    build_link,
    build_receipt,
    create_ready_import,
    import_receipt,
)

BARCODE = "7890000000000"
# Part of every name in the account, so that a leak shows in any reply.
MARKER = "Confidencial"
# These tables hold nothing about any one user.
SHARED_TABLES = {"alembic_version", "reference_prices"}


@dataclass(frozen=True)
class FilledAccount:
    list_item: dict
    stock_item: dict
    stores: list[dict]
    manual_purchase_id: str
    receipt_purchase_id: str
    import_id: str
    purchase_token: str


def fill_account(phone):
    grant_pro(phone, timedelta(days=30))
    purchase_token = f"fake:{create_id()}:0"
    phone.request("PUT", "/subscription", json={"purchaseToken": purchase_token})
    phone.post("/auth/codes", {"email": phone.email, "language": "en"})
    phone.apply({"type": "renameList", "name": MARKER})

    stores = [phone.create_store(name=name) for name in (MARKER, f"{MARKER} 2")]
    # The duplicate becomes an alias.
    phone.create_store(name=MARKER)
    product = {"name": MARKER, "barcode": BARCODE}
    line = build_line(description=MARKER)
    receipt = build_receipt(line, store_name=f"{MARKER} SA")
    return FilledAccount(
        receipt_purchase_id=import_receipt(phone, receipt, links=[build_link(**product)]),
        list_item=phone.add_item(**product, pricePaid="5.00"),
        stock_item=phone.add_stock_item(**product),
        stores=stores,
        manual_purchase_id=phone.buy_items(product, store=stores[0]),
        import_id=str(create_ready_import(phone, build_receipt(line))),
        purchase_token=purchase_token,
    )


def dump_tables(engine):
    """Return the rows of each table in the database, as text, apart from `SHARED_TABLES`."""
    with engine.connect() as connection:
        names = connection.scalars(
            text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        )
        return {
            name: set(connection.scalars(text(f"SELECT each_row::text FROM {name} AS each_row")))
            for name in set(names) - SHARED_TABLES
        }
