"""An imported receipt for the Pro login."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from cesta_clara.receipts.page_parser import parse_receipt_page
from cesta_clara.receipts.saving import record_receipt
from dev.seeds.catalog import STORES
from dev.stubs.receipt_page import render_receipt_page
from dev.stubs.receipts import SAMPLE_RECEIPTS, create_sample_key

RECEIPT_AGE = timedelta(days=4)


def add_receipt_purchase(user_id: UUID) -> None:
    # Not number 1, so that the sample page's QR code can still be imported.
    access_key = create_sample_key("discounted", number=2)
    receipt = parse_receipt_page(render_receipt_page(SAMPLE_RECEIPTS["discounted"], access_key))
    store = STORES[1]
    changes = {
        "store_name": store.name,
        "city": store.city,
        "issued_at": datetime.now(UTC) - RECEIPT_AGE,
    }
    record_receipt(user_id, uuid4(), receipt.model_copy(update=changes))
