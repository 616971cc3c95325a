import json
from pathlib import Path

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import build_adjust, build_checkout

VECTORS = json.loads((Path(__file__).parents[3] / "test" / "vectors.json").read_bytes())


@pytest.fixture
def stock_item(phone):
    return phone.add_stock_item(quantity="1")


@pytest.fixture
def checkout(phone, stock_item):
    """Buys two units of `stock_item`."""
    cart_item = phone.add_item(quantity="2", inCart=True, pricePaid="4.00")
    return build_checkout(phone.create_store(), [cart_item])


def read_stock_update(phone, purchase_id):
    return phone.get(f"/purchases/{purchase_id}").json["items"][0]["stockUpdate"]


@pytest.mark.parametrize("vector", VECTORS["stockUpdates"], ids=lambda vector: vector["case"])
def test_checkout_updates_stock_as_the_app_previews(phone, vector):
    for item in vector["stock"]:
        phone.add_stock_item(**item)

    phone.buy_items(*vector["items"])

    quantity_by_id = {item["id"]: item["quantity"] for item in phone.read_snapshot()["stock"]}
    assert [quantity_by_id[item["id"]] for item in vector["stock"]] == vector["expectedQuantities"]


def test_item_that_is_not_in_stock_is_not_added(phone):
    purchase_id = phone.buy_items({})

    assert phone.read_stock_quantities() == []
    assert read_stock_update(phone, purchase_id) is None


def test_unpriced_item_counts_for_stock(phone, stock_item):
    phone.buy_items({"pricePaid": None}, {"name": "Arroz"})

    assert phone.read_stock_quantities() == ["2"]


def test_purchase_records_what_it_added(phone):
    item = phone.add_stock_item(unit="ml")

    update = read_stock_update(phone, phone.buy_items({"quantity": "1.5", "unit": "l"}))

    assert update == {"stockItemId": item["id"], "addedQuantity": "1500", "unit": "ml"}


def test_purchase_records_a_unit_that_does_not_convert(phone, stock_item):
    update = read_stock_update(phone, phone.buy_items({"unit": "l"}))

    assert update == {"stockItemId": stock_item["id"], "addedQuantity": None, "unit": "un"}


def test_offline_delta_adds_up_with_a_checkout(phone, second_phone, stock_item, checkout):
    offline_batch = second_phone.enqueue(build_adjust(stock_item, "-1"))
    phone.apply(checkout)

    second_phone.send(offline_batch)

    assert phone.read_stock_quantities() == ["2"]


def test_repeated_checkout_request_adds_stock_once(phone, checkout):
    batch = phone.enqueue(checkout)

    phone.send(batch)
    phone.send(batch)

    assert phone.read_stock_quantities() == ["3"]


def test_concurrent_checkout_requests_add_stock_once(phone, second_phone, checkout):
    batch = phone.enqueue(checkout)

    run_concurrently(*[lambda: phone.send(batch)] * 3, lambda: second_phone.sync(checkout))

    assert phone.read_stock_quantities() == ["3"]


def test_failure_midway_saves_nothing(phone, checkout, monkeypatch):
    def raise_error(*_):
        raise RuntimeError("simulated failure after the purchase and stock were written")

    monkeypatch.setattr("cesta_clara.purchases.checkout.mark_items_purchased", raise_error)
    expected_snapshot = phone.read_snapshot()

    response = phone.post_batch(phone.enqueue(checkout))

    assert response.json["code"] == "internal_error"
    assert phone.read_snapshot() == expected_snapshot
    assert phone.get(f"/purchases/{checkout['purchaseId']}").status_code == 404
