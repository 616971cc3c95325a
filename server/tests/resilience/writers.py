"""Phones that keep writing through a fault, resending each batch until it is acknowledged."""

import json
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime
from http.client import HTTPException
from threading import Event

from sqlalchemy import select

from benchmark.servers import BOOT_TIMEOUT_SECONDS
from benchmark.shopper import sign_in_shopper
from cesta_clara.purchases.models import Purchase
from dev.seeds.operations import (
    build_add_stock_item,
    build_checkout,
    build_create_store,
    build_store,
)
from tests.support.polling import wait_until

WRITER_COUNT = 4
MAX_ATTEMPT_COUNT = 300
RETRY_DELAY_SECONDS = 0.1


class Writer:
    """Each batch buys one unit of a stocked product, so stock counts the applied batches."""

    def __init__(self, deployment):
        self.shopper = sign_in_shopper(deployment)
        self.acknowledged_ids = []
        self.failure_count = 0
        self._store = build_store("Mercado Ipê", "Cuiabá")
        stock_item = build_add_stock_item({"name": "Leite", "quantity": "0"})
        self.shopper.apply_operations([build_create_store(self._store), stock_item])

    def write_until(self, stop_event):
        item = {"name": "Leite", "barcode": "7890000010078", "pricePaid": "5.00"}
        while not stop_event.is_set():
            checkout = build_checkout(self._store, datetime.now(UTC), [item])
            snapshot = self._send_with_retries(self.shopper.create_sync_request([checkout]))
            assert snapshot["rejections"] == []
            self.acknowledged_ids.append(checkout["purchaseId"])

    def _send_with_retries(self, request):
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                return json.loads(self.shopper.client.send_request(request))
            except (OSError, HTTPException, RuntimeError):
                self.failure_count += 1
                self.shopper.client.close()
                time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"no reply after {MAX_ATTEMPT_COUNT} attempts")


def wait_for_progress(writers):
    """The wait can include the boot of the workers that replace killed ones."""
    targets = [(writer, len(writer.acknowledged_ids) + 3) for writer in writers]
    wait_until(
        lambda: all(len(writer.acknowledged_ids) >= count for writer, count in targets),
        BOOT_TIMEOUT_SECONDS,
    )


@contextmanager
def keep_writing(deployment):
    """Writes before, during and after the block."""
    writers = [Writer(deployment) for _ in range(WRITER_COUNT)]
    stop_event = Event()
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(writer.write_until, stop_event) for writer in writers]
        try:
            wait_for_progress(writers)
            yield writers
            wait_for_progress(writers)
        finally:
            stop_event.set()
    for future in futures:
        future.result()


def assert_written_exactly_once(deployment, writers):
    for writer in writers:
        with deployment.engine.connect() as connection:
            statement = select(Purchase.id).filter_by(user_id=writer.shopper.user_id)
            saved_ids = {str(purchase_id) for purchase_id in connection.scalars(statement)}
        [stock_item] = writer.shopper.fetch_snapshot()["stock"]
        assert saved_ids == set(writer.acknowledged_ids)
        assert stock_item["quantity"] == str(len(saved_ids))
