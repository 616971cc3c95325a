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
class AccountIds:
    list_item: str
    stock_item: str
    store: str
    purchase: str
    receipt_import: str
    purchase_token: str


def fill_account(phone):
    grant_pro(phone, timedelta(days=30))
    purchase_token = f"fake:{create_id()}:0"
    phone.request("PUT", "/subscription", json={"purchaseToken": purchase_token})
    phone.post("/auth/codes", {"email": phone.email, "language": "en"})
    phone.apply({"type": "renameList", "name": MARKER})

    store = phone.create_store(name=MARKER)
    # The duplicate becomes an alias.
    phone.create_store(name=MARKER)
    product = {"name": MARKER, "barcode": BARCODE}
    line = build_line(description=MARKER)
    import_receipt(
        phone, build_receipt(line, store_name=f"{MARKER} SA"), links=[build_link(**product)]
    )
    return AccountIds(
        list_item=phone.add_item(**product)["id"],
        stock_item=phone.add_stock_item(**product)["id"],
        store=store["id"],
        purchase=phone.buy_items(product, store=store),
        receipt_import=str(create_ready_import(phone, build_receipt(line))),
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
