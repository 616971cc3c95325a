from datetime import datetime, timedelta

import pytest

from cesta_clara.common.clock import get_current_time
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_checkout, build_restore, build_update
from tests.support.phone import get_rejection_codes


@pytest.fixture
def store(phone):
    return phone.create_store()


@pytest.fixture
def cart_item(phone):
    return phone.add_item(inCart=True, pricePaid="4.00")


def read_purchase(phone, purchase_id):
    return phone.get(f"/purchases/{purchase_id}").json


def buy_item(phone, **fields):
    return read_purchase(phone, phone.buy_items(fields))["items"][0]


def test_total_is_the_sum_of_the_lines(phone):
    purchase_id = phone.buy_items({"quantity": "3", "pricePaid": "2.00"}, {"pricePaid": "5.50"})

    purchase = read_purchase(phone, purchase_id)

    assert [item["lineTotal"] for item in purchase["items"]] == ["6.00", "5.50"]
    assert purchase["total"] == "11.50"


def test_grams_are_stored_as_kilograms(phone):
    item = buy_item(phone, quantity="500", unit="g", pricePaid="40.00")

    assert (item["quantity"], item["unit"], item["lineTotal"]) == ("0.5", "kg", "20.00")


def test_scale_label_total_is_kept_exactly(phone):
    item = buy_item(phone, quantity="3", unit="kg", pricePaid=None, lineTotal="10.00")

    assert (item["unitPrice"], item["lineTotal"]) == ("3.33", "10.00")


@pytest.mark.parametrize(
    ("fields", "expected_total"),
    [
        ({"quantity": "99999", "pricePaid": "99999.99"}, "9999899000.01"),
        (
            {"quantity": "0.0001", "unit": "g", "pricePaid": None, "lineTotal": "99999.99"},
            "99999.99",
        ),
    ],
)
def test_values_at_the_limits_are_stored(phone, fields, expected_total):
    assert buy_item(phone, **fields)["lineTotal"] == expected_total


def test_unpriced_item_is_saved_with_a_null_price(phone):
    purchase = read_purchase(phone, phone.buy_items({}, {"pricePaid": None}))

    assert (purchase["items"][1]["unitPrice"], purchase["total"]) == (None, "1.00")


def test_category_comes_from_the_tags_of_the_scanned_product(phone):
    assert buy_item(phone, name="Aurora", categoryTags=["en:beverages"])["category"] == "beverages"


def test_offline_purchase_keeps_its_time_on_the_server_clock(clock, phone):
    phone.clock_offset = timedelta(hours=5)

    purchase = read_purchase(phone, phone.buy_items({}, age=timedelta(days=2)))

    assert datetime.fromisoformat(purchase["purchasedAt"]) == get_current_time() - timedelta(days=2)


def test_only_the_bought_items_leave_the_list(phone, store, cart_item):
    remaining_item = phone.add_item(name="Arroz")

    phone.apply(build_checkout(store, [cart_item]))

    assert [item["id"] for item in phone.read_list_items()] == [remaining_item["id"]]


def test_late_edit_does_not_restore_a_bought_item(phone, second_phone, store, cart_item):
    phone.apply(build_checkout(store, [cart_item]))

    snapshot = second_phone.apply(build_update(cart_item, quantity="2"), build_restore(cart_item))

    assert snapshot["list"]["items"] == []


def test_cart_without_a_price_is_rejected_and_stays_on_the_list(phone, store):
    item = phone.add_item(inCart=True)

    snapshot = phone.sync(build_checkout(store, [item]))

    assert get_rejection_codes(snapshot) == ["no_priced_item"]
    assert snapshot["list"]["items"] == [{**item, "category": "dairy"}]


def test_item_listed_twice_is_rejected(phone, store, cart_item):
    snapshot = phone.sync(build_checkout(store, [cart_item, cart_item]))

    assert get_rejection_codes(snapshot) == ["invalid_operation"]


def test_two_phones_finishing_the_same_cart_make_one_purchase(
    phone, second_phone, store, cart_item
):
    snapshots = run_concurrently(
        lambda: phone.sync(build_checkout(store, [cart_item])),
        lambda: second_phone.sync(build_checkout(store, [cart_item])),
    )

    assert sorted(map(get_rejection_codes, snapshots)) == [[], ["already_purchased"]]


def test_overlapping_cart_buys_only_its_new_items(phone, second_phone, store, cart_item):
    phone.apply(build_checkout(store, [cart_item]))
    checkout = build_checkout(store, [cart_item, phone.add_item(name="Arroz", pricePaid="9.00")])

    second_phone.apply(checkout)

    assert read_purchase(phone, checkout["purchaseId"])["total"] == "9.00"


def test_overlapping_cart_counts_the_items_that_it_skipped(phone, second_phone, store, cart_item):
    phone.apply(build_checkout(store, [cart_item]))
    checkout = build_checkout(store, [cart_item, phone.add_item(name="Arroz", pricePaid="9.00")])

    second_phone.apply(checkout)

    assert read_purchase(phone, checkout["purchaseId"])["skippedItemCount"] == 1


def test_store_of_another_user_is_rejected(phone, other_user_phone, cart_item):
    snapshot = phone.sync(build_checkout(other_user_phone.create_store(), [cart_item]))

    assert get_rejection_codes(snapshot) == ["store_not_found"]


def test_purchase_of_another_user_is_not_found(phone, other_user_phone):
    assert other_user_phone.get(f"/purchases/{phone.buy_items({})}").status_code == 404
