from datetime import datetime, timedelta

import pytest

from tests.support.history import grant_pro
from tests.support.prices import buy_at_store, import_linked_line

BARCODE = "7890000000017"


@pytest.fixture(autouse=True)
def pro_subscription(clock, phone):
    clock.move_to(datetime.fromisoformat("2027-03-01T23:30-04:00"))
    grant_pro(phone, timedelta(days=30))


def buy_product(phone, store_name, price, **options):
    buy_at_store(phone, store_name, {"Leite": price}, barcode=BARCODE, **options)


def read_price_history(phone):
    response = phone.get("/price-history", barcode=BARCODE, timeZone="America/Cuiaba")
    assert response.status_code == 200, response.json
    return response.json


def read_store_prices(phone, *fields):
    return [tuple(row[field] for field in fields) for row in read_price_history(phone)["stores"]]


def test_history_excludes_other_users(phone, other_user_phone):
    buy_product(other_user_phone, "Ipê", "5.00")

    assert read_price_history(phone) == {"unit": "un", "stores": [], "months": []}


def test_stores_show_latest_price_with_stale_ones_last(phone):
    buy_product(phone, "Ipê", "3.00", days_ago=9)
    buy_product(phone, "Ipê", "5.00")
    buy_product(phone, "Buriti", "4.00", days_ago=400)

    prices = read_store_prices(phone, "latestPrice", "isStale", "isCheapest")

    assert prices == [("5.00", False, True), ("4.00", True, False)]


def test_prices_are_averaged_by_local_month(phone):
    buy_product(phone, "Ipê", "3.00", days_ago=400)
    buy_product(phone, "Ipê", "4.00", days_ago=2)
    buy_product(phone, "Buriti", "5.01", days_ago=1)

    assert read_price_history(phone)["months"] == [
        {"month": "2026-01", "averagePrice": "3.00"},
        {"month": "2027-02", "averagePrice": "4.51"},
    ]


def test_prices_in_an_earlier_unit_are_left_out(phone):
    buy_product(phone, "Ipê", "40.00", days_ago=9, unit="kg")
    buy_product(phone, "Buriti", "5.00")

    assert read_store_prices(phone, "latestPrice") == [("5.00",)]


def import_pack(phone, price, quantity, unit):
    link = {"barcode": BARCODE, "packSize": {"quantity": quantity, "unit": unit}}
    import_linked_line(phone, price, link)


def test_measured_pack_keeps_the_price_of_the_package(phone):
    import_pack(phone, "24", "5", "kg")

    assert read_store_prices(phone, "latestPrice") == [("24.00",)]


def test_linked_tray_is_priced_like_the_scanned_tray(phone):
    buy_product(phone, "Buriti", "20.00")
    import_pack(phone, "24", "30", "un")

    assert read_store_prices(phone, "latestPrice") == [("20.00",), ("24.00",)]


def test_linked_case_is_priced_like_the_scanned_can(phone):
    buy_product(phone, "Buriti", "2.50")
    import_pack(phone, "24", "12", "un")

    assert read_store_prices(phone, "latestPrice") == [("2.00",), ("2.50",)]


def test_counted_pack_alone_is_priced_by_the_piece(phone):
    import_pack(phone, "24", "12", "un")

    assert read_store_prices(phone, "latestPrice") == [("2.00",)]
