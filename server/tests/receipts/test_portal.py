import logging
import time
import traceback
from contextlib import ExitStack
from types import SimpleNamespace

import pytest
from flask import Flask, redirect, request

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.receipts.portal import CHUNK_BYTES, MAX_PAGE_BYTES, fetch_receipt
from cesta_clara.receipts.qr_code import parse_qr_code
from dev.isolated_services import serve_in_thread
from dev.stubs.receipt_page import render_receipt_page
from dev.stubs.receipts import SAMPLE_RECEIPTS, create_sample_key

KEY = create_sample_key("valid")
CPF = "12345678909"
FIELDS = f"{KEY}|3|1|10|59.90|1|{CPF}|ab+c/d=="
QR_CODE = parse_qr_code(f"http://www.sefaz.mt.gov.br/nfce/consultanfce?p={FIELDS}")
PAGE = render_receipt_page(SAMPLE_RECEIPTS["valid"], KEY)


@pytest.fixture
def start_portal():
    """Serves a view on loopback, and records the `p` parameter of each request."""
    with ExitStack() as stack:

        def start_server(view):
            received_values = []
            app = Flask(__name__)
            app.before_request(lambda: received_values.append(request.args.get("p")))
            app.add_url_rule("/", "page", view)
            port = stack.enter_context(serve_in_thread(app))
            return SimpleNamespace(url=f"http://127.0.0.1:{port}/", received_values=received_values)

        yield start_server


def capture_error(portal_url, timeout_seconds=5):
    with pytest.raises(ApiError) as error:
        fetch_receipt(portal_url, QR_CODE, timeout_seconds)
    return error.value


def test_portal_receives_the_whole_query(start_portal):
    portal = start_portal(lambda: PAGE)

    fetch_receipt(portal.url, QR_CODE)

    assert portal.received_values == [FIELDS]


def test_scanned_host_receives_no_request(start_portal):
    portal, scanned_host = start_portal(lambda: PAGE), start_portal(lambda: PAGE)

    receipt = fetch_receipt(portal.url, parse_qr_code(f"{scanned_host.url}?p={FIELDS}"))

    assert (receipt.access_key, scanned_host.received_values) == (KEY, [])


def test_redirect_to_another_host_is_not_followed(start_portal):
    other_host = start_portal(lambda: PAGE)
    portal = start_portal(lambda: redirect(other_host.url))

    error = capture_error(portal.url)

    assert (error.code, other_host.received_values) == (ErrorCode.PORTAL_UNAVAILABLE, [])


def test_redirect_within_the_portal_is_followed(start_portal):
    portal = start_portal(lambda: redirect("/") if request.args else PAGE)

    assert fetch_receipt(portal.url, QR_CODE).access_key == KEY


def test_redirect_loop_ends(start_portal):
    assert "redirected more than" in str(capture_error(start_portal(lambda: redirect("/")).url))


def test_error_status_is_unavailable(start_portal):
    assert capture_error(start_portal(lambda: (PAGE, 503)).url).code == ErrorCode.PORTAL_UNAVAILABLE


def test_page_of_another_receipt_is_refused(start_portal):
    other_page = render_receipt_page(SAMPLE_RECEIPTS["valid"], create_sample_key("valid", number=2))

    assert "access key differs" in str(capture_error(start_portal(lambda: other_page).url))


def test_oversized_page_is_refused(start_portal):
    portal = start_portal(lambda: PAGE.ljust(MAX_PAGE_BYTES + 1))

    assert "larger than" in str(capture_error(portal.url))


def test_timeout_bounds_a_reply_that_keeps_arriving(start_portal):
    def stream_slowly():
        for _ in range(100):
            yield b" " * CHUNK_BYTES
            time.sleep(0.02)
        yield PAGE

    error = capture_error(start_portal(stream_slowly).url, timeout_seconds=0.5)

    assert error.code == ErrorCode.PORTAL_UNAVAILABLE


def test_failed_request_leaves_no_cpf_in_the_traceback_or_the_log(start_portal, caplog):
    portal = start_portal(lambda: time.sleep(1) or PAGE)
    caplog.set_level(logging.DEBUG)

    error = capture_error(portal.url, timeout_seconds=0.1)

    assert CPF not in "".join(traceback.format_exception(error)) + caplog.text
