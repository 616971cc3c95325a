"""A page of sample codes to scan from a monitor."""

from io import BytesIO

from barcode.ean import EAN13
from flask import Blueprint, Response, render_template

from dev.stubs.products import SAMPLE_PRODUCTS

blueprint = Blueprint("sample_page", __name__)


@blueprint.get("/")
def get_sample_page() -> str:
    return render_template("samples.html", products=SAMPLE_PRODUCTS.values())


@blueprint.get("/barcodes/<int:barcode>.svg")
def get_barcode_image(barcode: int) -> Response:
    image = BytesIO()
    EAN13(f"{barcode:013}").write(image)
    return Response(image.getvalue(), mimetype="image/svg+xml")
