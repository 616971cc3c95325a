"""A page of sample codes to scan from a monitor."""

from io import BytesIO

import segno
from barcode.ean import EAN13
from flask import Blueprint, Response, render_template

from dev.stubs.products import SAMPLE_PRODUCTS
from dev.stubs.receipts import SAMPLE_RECEIPTS, create_sample_qr_code

blueprint = Blueprint("sample_page", __name__)


@blueprint.get("/")
def get_sample_page() -> str:
    receipts = [
        (sample.description, qr_code, segno.make(qr_code).svg_data_uri(light="white"))
        for name, sample in SAMPLE_RECEIPTS.items()
        for qr_code in [create_sample_qr_code(name)]
    ]
    return render_template("samples.html", products=SAMPLE_PRODUCTS.values(), receipts=receipts)


@blueprint.get("/barcodes/<int:barcode>.svg")
def get_barcode_image(barcode: int) -> Response:
    image = BytesIO()
    EAN13(f"{barcode:013}").write(image)
    return Response(image.getvalue(), mimetype="image/svg+xml")
