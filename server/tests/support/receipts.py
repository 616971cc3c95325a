"""Imports receipts without the portal, by storing what the task would have fetched."""

from decimal import Decimal
from itertools import count

from cesta_clara.common.clock import get_current_time
from cesta_clara.database import commit_transaction
from cesta_clara.receipts.imports import create_import, store_result
from cesta_clara.receipts.parsed_receipt import ParsedItem, ParsedReceipt

CNPJ = "00111222000100"

_receipt_numbers = count(1)


def build_line(**fields):
    defaults = {
        "description": "ARROZ GRAO NORTE T1",
        "store_code": "104233",
        "barcode": None,
        "quantity": "1",
        "unit": "un",
        "unit_price": "25",
    }
    values = defaults | fields
    line_total = round(Decimal(values["quantity"]) * Decimal(values["unit_price"]), 2)
    return ParsedItem(**{"line_total": line_total, **values})


def build_receipt(*lines, discount="0", **fields):
    lines = lines or [build_line()]
    defaults = {
        "access_key": f"51{next(_receipt_numbers):042}",
        "store_name": "IPÊ COMÉRCIO LTDA",
        "cnpj": CNPJ,
        "city": "CUIABA",
        "issued_at": get_current_time(),
        "total": sum(line.line_total for line in lines) - Decimal(discount),
    }
    return ParsedReceipt(**(defaults | fields), discount=discount, items=lines)


def create_ready_import(phone, receipt):
    with phone.app.app_context():
        import_id = create_import(phone.user_id, receipt.access_key)
        store_result(phone.user_id, import_id, receipt)
        commit_transaction()
    return import_id


def read_import(phone, import_id):
    return phone.get(f"/receipt-imports/{import_id}", timeZone="America/Cuiaba").json


def read_preview(phone, receipt):
    return read_import(phone, create_ready_import(phone, receipt))["preview"]


def post_save(phone, import_id, **options):
    return phone.post(f"/receipt-imports/{import_id}/purchase", options)


def import_receipt(phone, receipt, **options):
    """Save `receipt` and return the id of its purchase."""
    response = post_save(phone, create_ready_import(phone, receipt), **options)
    assert response.status_code == 201, response.json
    return response.json["purchaseId"]


def build_link(**fields):
    return {"storeCode": "104233", "name": "Arroz", "barcode": None, "packSize": None, **fields}


def put_links(phone, *links, cnpj=CNPJ):
    response = phone.request("PUT", "/product-links", json={"cnpj": cnpj, "links": links})
    assert response.status_code == 204, response.json
