"""The Mato Grosso tax portal's receipt page."""

import time
from collections.abc import Iterator

from flask import Blueprint, Response, request

from cesta_clara.receipts.access_key import ACCESS_KEY_PATTERN
from dev.stubs.receipt_page import PAGE_ENCODING, render_receipt_page
from dev.stubs.receipts import SAMPLE_RECEIPTS, SampleReceipt, find_sample

PORTAL_PATH = "/nfce/consultanfce"
DRIP_INTERVAL_SECONDS = 0.25

blueprint = Blueprint("tax_portal", __name__)


@blueprint.get(PORTAL_PATH)
def get_receipt_page() -> Response:
    access_key, _, other_fields = request.args.get("p", "").partition("|")
    access_key = request.args.get("chNFe", access_key)
    # Like the real portal, it refuses a bare key.
    is_complete = ACCESS_KEY_PATTERN.fullmatch(access_key) and (
        other_fields or len(request.args) > 1
    )
    sample = find_sample(access_key) if is_complete else SAMPLE_RECEIPTS["invalid"]
    content_type = f"text/html; charset={PAGE_ENCODING}"
    return Response(stream_page(sample, access_key), sample.status, content_type=content_type)


def stream_page(sample: SampleReceipt, access_key: str) -> Iterator[bytes]:
    """A delayed reply is never silent, so a client's socket timeout does not end it."""
    for _ in range(int(sample.delay_seconds / DRIP_INTERVAL_SECONDS)):
        yield b" "
        time.sleep(DRIP_INTERVAL_SECONDS)
    yield render_receipt_page(sample, access_key)
