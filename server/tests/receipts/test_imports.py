"""No worker runs here, so an import stays pending until the test stores its result."""

import socket
from datetime import timedelta

import pytest
from celery import Celery

from cesta_clara.database import commit_transaction
from cesta_clara.receipts.imports import store_result
from dev.stubs.receipts import create_sample_qr_code
from tests.support.ports import find_free_port
from tests.support.receipts import build_receipt, create_ready_import, post_save, read_import


@pytest.fixture(autouse=True)
def set_broker(app, monkeypatch):
    """Publish to a broker that no worker reads."""
    configuration = app.extensions["celery"].conf

    def set_broker_url(broker_url):
        celery = Celery(broker=broker_url, set_as_current=False)
        celery.conf.broker_transport_options = configuration.broker_transport_options
        monkeypatch.setitem(app.extensions, "celery", celery)

    set_broker_url("memory://")
    return set_broker_url


def start_import(phone, sample_name="valid"):
    return phone.post("/receipt-imports", {"qrCode": create_sample_qr_code(sample_name)}).json


def test_receipt_from_another_state_is_refused_at_once(phone):
    assert start_import(phone, "otherState")["code"] == "unsupported_state"


def test_pending_import_cannot_be_saved(phone):
    assert post_save(phone, start_import(phone)["id"]).json["code"] == "invalid_request"


def test_stopped_worker_ends_in_an_error(clock, phone):
    import_id = start_import(phone)["id"]
    assert read_import(phone, import_id)["status"] == "pending"

    clock.shift(timedelta(seconds=31))

    assert read_import(phone, import_id)["errorCode"] == "portal_unavailable"


def test_stopped_broker_ends_in_an_error(phone, set_broker):
    set_broker(f"redis://127.0.0.1:{find_free_port()}")

    assert read_import(phone, start_import(phone)["id"])["errorCode"] == "portal_unavailable"


def test_broker_that_never_answers_ends_in_an_error(phone, set_broker):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        set_broker(f"redis://127.0.0.1:{silent_server.getsockname()[1]}")

        assert read_import(phone, start_import(phone)["id"])["errorCode"] == "portal_unavailable"


def test_sixth_pending_import_is_refused(phone):
    for _ in range(5):
        start_import(phone)

    assert start_import(phone)["code"] == "rate_limited"


def test_late_result_does_not_revive_a_cancelled_import(app, phone):
    import_id = start_import(phone)["id"]
    phone.delete(f"/receipt-imports/{import_id}")

    with app.app_context():
        store_result(phone.user_id, import_id, build_receipt())
        commit_transaction()

    assert read_import(phone, import_id)["code"] == "receipt_import_expired"


def test_preview_expires_after_an_hour(clock, phone):
    import_id = create_ready_import(phone, build_receipt())
    clock.shift(timedelta(hours=1))

    assert post_save(phone, import_id).json["code"] == "receipt_import_expired"


def test_import_of_another_user_is_not_found(phone, other_user_phone):
    import_id = create_ready_import(phone, build_receipt())

    assert post_save(other_user_phone, import_id).status_code == 404
