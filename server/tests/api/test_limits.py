"""Each field limit, at the limit and just past it. Row limits are tested with their domains."""

from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.factories import (
    build_add,
    build_checkout,
    build_list_item,
    build_stock_item,
    build_store,
)
from tests.support.history import grant_pro, read_history
from tests.support.phone import get_rejection_codes
from tests.support.prices import import_linked_line

LARGEST_ITEM = {"quantity": "99999", "pricePaid": "99999.99"}
LARGEST_LINE_TOTAL = Decimal("9999899000.01")


def buy_largest_items(phone, item_count):
    items = [build_list_item(**LARGEST_ITEM) for _ in range(item_count)]
    return phone.sync(build_checkout(phone.create_store(), items))


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "a" * 120},
        {"name": "🍎" * 120},
        {"pricePaid": "99999.99"},
        {"lineTotal": "99999.99"},
        {"quantity": "99999"},
        {"quantity": "0.0001"},
    ],
)
def test_list_item_at_a_limit_is_stored(phone, fields):
    phone.add_item(**fields)

    assert fields.items() <= phone.read_list_items()[0].items()


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"name": "a" * 121}, "item_name_too_long"),
        ({"pricePaid": "100000"}, "price_too_high"),
        ({"lineTotal": "100000"}, "price_too_high"),
        ({"quantity": "99999.0001"}, "quantity_too_high"),
        ({"quantity": "0.00001"}, "invalid_operation"),
    ],
)
def test_list_item_past_a_limit_is_rejected(phone, fields, expected_code):
    assert get_rejection_codes(phone.sync(build_add(build_list_item(**fields)))) == [expected_code]


def test_stock_quantity_past_the_limit_is_rejected(phone):
    snapshot = phone.sync({"type": "addStockItem", "item": build_stock_item(quantity="100000")})

    assert get_rejection_codes(snapshot) == ["quantity_too_high"]


@pytest.mark.parametrize(("length", "expected_codes"), [(60, []), (61, ["name_too_long"])])
def test_store_name_has_up_to_60_characters(phone, length, expected_codes):
    snapshot = phone.sync({"type": "createStore", "store": build_store(name="a" * length)})

    assert get_rejection_codes(snapshot) == expected_codes


def test_purchase_past_990_items_is_rejected(phone):
    assert get_rejection_codes(buy_largest_items(phone, 991)) == ["too_many_purchase_items"]


def test_largest_purchase_has_an_exact_total(phone):
    buy_largest_items(phone, 990)

    assert read_history(phone)["months"][0]["total"] == str(LARGEST_LINE_TOTAL * 990)


def test_summary_adds_up_the_largest_purchases(phone):
    grant_pro(phone, timedelta(days=1))
    for _ in range(2):
        buy_largest_items(phone, 990)

    summary = phone.get("/summary", timeZone="America/Cuiaba").json

    assert summary["total"] == str(LARGEST_LINE_TOTAL * 1980)


def test_largest_label_total_on_the_smallest_weight_is_bought(phone):
    purchase_id = phone.buy_items(
        {"quantity": "0.0001", "unit": "g", "pricePaid": None, "lineTotal": "99999.99"}
    )

    assert phone.get(f"/purchases/{purchase_id}").json["total"] == "99999.99"


def test_comparison_prices_the_most_of_the_smallest_pack(phone):
    grant_pro(phone, timedelta(days=1))
    import_linked_line(phone, "99999.99", {"packSize": {"quantity": "0.0001", "unit": "g"}})
    phone.add_item(name="Arroz", quantity="99999", unit="kg")

    (store,) = phone.get("/comparison").json["stores"]

    assert Decimal(store["total"]) == LARGEST_LINE_TOTAL * 10**7


def test_sum_past_the_quantity_limit_keeps_both_items(phone, second_phone):
    phone.add_item(quantity="99999")
    second_phone.add_item(quantity="1")

    assert sorted(item["quantity"] for item in phone.read_list_items()) == ["1", "99999"]


def test_body_of_exactly_one_megabyte_is_read(phone):
    body = b'{"cnpj": "00111222000100", "links": []}'.ljust(1024 * 1024)

    response = phone.request("PUT", "/product-links", data=body, content_type="application/json")

    assert response.status_code == 204
