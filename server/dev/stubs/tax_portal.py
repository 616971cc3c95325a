"""The Mato Grosso tax portal's receipt page."""

import time

from flask import Blueprint, Response, request

from cesta_clara.receipts.access_key import ACCESS_KEY_PATTERN
from dev.stubs.receipt_page import PAGE_ENCODING, render_receipt_page
from dev.stubs.receipts import SAMPLE_RECEIPTS, find_sample

PORTAL_PATH = "/nfce/consultanfce"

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
    time.sleep(sample.delay_seconds)
    content_type = f"text/html; charset={PAGE_ENCODING}"
    return Response(
        render_receipt_page(sample, access_key), sample.status, content_type=content_type
    )
