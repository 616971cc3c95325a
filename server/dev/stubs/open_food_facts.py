"""The product route of the Open Food Facts v2 API."""

from http import HTTPStatus

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.stubs.products import SAMPLE_PRODUCTS

RETRY_AFTER_SECONDS = 5
SAMPLES_BY_BARCODE = {sample.barcode: sample for sample in SAMPLE_PRODUCTS.values()}

blueprint = Blueprint("open_food_facts", __name__)


@blueprint.get("/api/v2/product/<barcode>.json")
def get_product(barcode: str) -> ResponseReturnValue:
    sample = SAMPLES_BY_BARCODE.get(barcode)
    if sample and sample.is_rate_limited:
        headers = {"Retry-After": str(RETRY_AFTER_SECONDS)}
        return {"status": "failure"}, HTTPStatus.TOO_MANY_REQUESTS, headers
    if sample is None or sample.product is None:
        body = {"code": barcode, "status": 0, "status_verbose": "product not found"}
        return body, HTTPStatus.NOT_FOUND

    product = sample.product
    if "fields" in request.args:
        requested_fields = request.args["fields"].split(",")
        product = {field: product[field] for field in requested_fields if field in product}
    return {"code": barcode, "status": 1, "status_verbose": "product found", "product": product}
