"""Walks the route table and the sync operations, so that a new one cannot escape these tests."""

import re
from datetime import timedelta
from typing import get_args

import pytest

from cesta_clara.api.application import API_PREFIX, create_api
from cesta_clara.sync.handlers import HANDLER_BY_OPERATION
from dev.stubs.receipts import create_sample_qr_code
from tests.support.accounts import BARCODE, MARKER, dump_tables, fill_account
from tests.support.factories import (
    build_checkout,
    build_list_item,
    build_stock_item,
    build_store,
    create_id,
)
from tests.support.history import grant_pro
from tests.support.receipts import CNPJ, build_link, build_receipt, create_ready_import, post_save

PUBLIC_ROUTES = {
    ("POST", "/auth/codes"),
    ("POST", "/auth/sessions"),
    ("GET", "/reference-prices"),
    ("GET", "/health/live"),
    ("GET", "/health/ready"),
}
ROUTES = {
    (method, rule.rule.removeprefix(API_PREFIX))
    for rule in create_api().url_map.iter_rules()
    for method in rule.methods - {"HEAD", "OPTIONS"}
}
PRIVATE_ROUTES = sorted(ROUTES - PUBLIC_ROUTES)
OPERATION_TYPES = [
    get_args(operation.model_fields["type"].annotation)[0] for operation in HANDLER_BY_OPERATION
]


@pytest.fixture
def owner(phone):
    return fill_account(phone)


@pytest.fixture
def read_owner_rows(engine, phone, owner):
    def read_rows():
        rows = set().union(*dump_tables(engine).values())
        return {row for row in rows if str(phone.user_id) in row}

    return read_rows


def build_request_options(phone, owner):
    """Valid input for any route, naming the owner's data wherever a route accepts a key."""
    return {
        "query_string": {
            "deviceId": phone.device_id,
            "timeZone": "America/Cuiaba",
            "storeIds": owner.stores[0]["id"],
            "barcode": BARCODE,
            "cnpj": CNPJ,
            "storeCode": build_link()["storeCode"],
        },
        "json": {
            "deviceId": phone.device_id,
            "sentAt": phone.get_time().isoformat(),
            "operations": [],
            "cnpj": CNPJ,
            "links": [build_link()],
            "qrCode": create_sample_qr_code("valid"),
            "purchaseToken": owner.purchase_token,
        },
    }


def build_operation_fields(operation_type, owner, own_store):
    """Valid fields for any operation, each naming the owner's data."""
    is_stock = "Stock" in operation_type
    item_id = owner.stock_item["id"] if is_stock else owner.list_item["id"]
    item = (build_stock_item if is_stock else build_list_item)(id=item_id, pricePaid="1.00")
    return {
        **build_checkout(
            {"id": owner.stores[0]["id"]},
            [build_list_item(id=owner.list_item["id"], pricePaid="1.00")],
        ),
        "type": operation_type,
        "item": item,
        "itemId": item_id,
        "changes": {"name": "Outro"},
        "position": 1,
        "delta": "1",
        "unit": "un",
        "name": "Outro",
        "city": None,
        "store": build_store(id=owner.stores[0]["id"], name="Outro"),
        "sourceStoreId": owner.stores[0]["id"],
        "targetStoreId": own_store["id"],
        "purchaseId": owner.manual_purchase_id,
        "revertStock": True,
    }


def test_only_the_public_routes_answer_without_a_session(app, client):
    open_routes = {
        (method, rule.rule.removeprefix(API_PREFIX))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if client.open(re.sub("<.+?>", create_id(), rule.rule), method=method).status_code != 401
    }

    assert open_routes == PUBLIC_ROUTES


@pytest.mark.parametrize(("method", "rule"), PRIVATE_ROUTES)
def test_route_neither_reads_nor_writes_another_user(
    phone, other_user_phone, owner, read_owner_rows, method, rule
):
    grant_pro(other_user_phone, timedelta(days=1))
    other_user_phone.add_item(barcode=BARCODE)
    expected_rows = read_owner_rows()
    path = rule.replace("<uuid:purchase_id>", owner.manual_purchase_id)
    path = path.replace("<uuid:import_id>", owner.import_id)
    assert "<uuid" not in path

    response = other_user_phone.request(method, path, **build_request_options(phone, owner))

    assert response.status_code in {200, 202, 204, 404, 409}
    assert MARKER not in response.text
    assert read_owner_rows() == expected_rows


@pytest.mark.parametrize("operation_type", OPERATION_TYPES)
def test_operation_neither_reads_nor_writes_another_user(
    phone, other_user_phone, owner, read_owner_rows, operation_type
):
    other_user_phone.device_id = phone.device_id
    fields = build_operation_fields(operation_type, owner, other_user_phone.create_store())
    expected_rows = read_owner_rows()

    snapshot = other_user_phone.sync(fields)

    assert "invalid_operation" not in str(snapshot["rejections"])
    assert MARKER not in str(snapshot)
    assert read_owner_rows() == expected_rows


def test_checkout_at_an_own_store_leaves_the_items_of_another_user(
    other_user_phone, owner, read_owner_rows
):
    expected_rows = read_owner_rows()
    item = build_list_item(id=owner.list_item["id"], barcode=BARCODE, pricePaid="1.00")
    store = other_user_phone.create_store()

    other_user_phone.apply(build_checkout(store, [item], purchaseId=owner.manual_purchase_id))

    assert read_owner_rows() == expected_rows


def test_saving_an_own_receipt_leaves_the_items_of_another_user(
    other_user_phone, owner, read_owner_rows
):
    expected_rows = read_owner_rows()
    import_id = create_ready_import(other_user_phone, build_receipt())

    response = post_save(
        other_user_phone,
        import_id,
        removeListItemIds=[owner.list_item["id"]],
        replacePurchaseId=owner.manual_purchase_id,
    )

    assert response.status_code == 201
    assert read_owner_rows() == expected_rows
