from datetime import datetime

import pytest

from tests.support.history import read_history, read_history_totals

pytestmark = pytest.mark.usefixtures("stopped_clock")

NOW = datetime.fromisoformat("2027-03-15T12:00-04:00")


@pytest.fixture
def stopped_clock(clock):
    clock.move_to(NOW)


def buy_at(phone, instant, total="1.00", store=None):
    age = NOW - datetime.fromisoformat(instant)
    return phone.buy_items({"pricePaid": total}, store=store, age=age)


def test_history_starts_empty(phone):
    assert read_history(phone) == {
        "purchases": [],
        "months": [],
        "hiddenCount": 0,
        "nextCursor": None,
    }


def test_row_shows_store_total_and_item_count(phone):
    store = phone.create_store()
    phone.buy_items({"name": "Arroz", "pricePaid": "5.50"}, {"name": "Sal"}, store=store)

    (row,) = read_history(phone)["purchases"]

    assert (row["store"]["name"], row["total"], row["itemCount"]) == (store["name"], "6.50", 2)


def test_history_is_newest_first(phone):
    buy_at(phone, "2027-03-01T10:00-04:00", "1.00")
    buy_at(phone, "2027-03-02T10:00-04:00", "2.00")

    assert read_history_totals(phone) == ["2.00", "1.00"]


def test_history_excludes_other_users(phone, other_user_phone):
    other_user_phone.buy_items({})

    assert read_history_totals(phone) == []


def test_pages_return_simultaneous_purchases_once_each(phone):
    purchase_ids = [phone.buy_items({}) for _ in range(4)]

    first_page = read_history(phone, limit=2)
    last_page = read_history(phone, limit=2, cursor=first_page["nextCursor"])

    rows = first_page["purchases"] + last_page["purchases"]
    assert sorted(row["id"] for row in rows) == sorted(purchase_ids)
    assert last_page["nextCursor"] is None


def test_month_total_includes_purchases_on_other_pages(phone):
    buy_at(phone, "2027-01-20T10:00-04:00", "8.00")
    buy_at(phone, "2027-02-01T10:00-04:00", "1.00")
    buy_at(phone, "2027-02-02T10:00-04:00", "2.00")
    buy_at(phone, "2027-03-01T10:00-04:00", "4.00")

    assert read_history(phone, limit=2)["months"] == [
        {"month": "2027-03", "total": "4.00", "purchaseCount": 1},
        {"month": "2027-02", "total": "3.00", "purchaseCount": 2},
    ]


def test_month_total_follows_filters(phone):
    buy_at(phone, "2027-03-01T10:00-04:00", "1.00")
    buy_at(phone, "2027-03-02T10:00-04:00", "2.00")

    (month,) = read_history(phone, **{"from": "2027-03-02"})["months"]

    assert month["total"] == "2.00"


@pytest.mark.parametrize(
    ("time_zone", "expected_month"),
    [("America/Cuiaba", "2027-02"), ("America/Sao_Paulo", "2027-03"), ("Asia/Calcutta", "2027-03")],
)
def test_month_follows_time_zone(phone, time_zone, expected_month):
    buy_at(phone, "2027-02-28T23:30-04:00")

    page = read_history(phone, timeZone=time_zone)

    assert page["purchases"][0]["month"] == page["months"][0]["month"] == expected_month


def test_date_filter_covers_whole_local_day(phone):
    buy_at(phone, "2027-02-27T23:59-04:00", "1.00")
    buy_at(phone, "2027-02-28T00:00-04:00", "2.00")
    buy_at(phone, "2027-02-28T23:30-04:00", "3.00")
    buy_at(phone, "2027-03-01T00:00-04:00", "4.00")

    totals = read_history_totals(phone, **{"from": "2027-02-28", "to": "2027-02-28"})

    assert totals == ["3.00", "2.00"]


def test_store_filter_accepts_several_stores(phone):
    stores = [phone.create_store(name=name) for name in ("Ipê", "Buriti", "Pequi")]
    for store, total in zip(stores, ("1.00", "2.00", "3.00"), strict=True):
        phone.buy_items({"pricePaid": total}, store=store)

    totals = read_history_totals(phone, storeIds=f"{stores[0]['id']},{stores[2]['id']}")

    assert sorted(totals) == ["1.00", "3.00"]


def test_total_filter_includes_its_bounds(phone):
    for total in ("9.99", "10.00", "20.00", "20.01"):
        phone.buy_items({"pricePaid": total})

    assert sorted(read_history_totals(phone, minTotal="10", maxTotal="20")) == ["10.00", "20.00"]


def test_query_count_does_not_depend_on_row_count(phone, query_log):
    for month in (1, 2, 3):
        buy_at(phone, f"2027-0{month}-10T10:00-04:00")

    def count_queries(limit):
        query_log.clear()
        read_history(phone, limit=limit)
        return len(query_log)

    assert count_queries(limit=1) == count_queries(limit=3)


@pytest.mark.parametrize(
    "query",
    [
        {"timeZone": "Mars/Olympus"},
        {"storeIds": "1,2"},
        {"from": "0001-01-01"},
        {"to": "9999-12-31"},
        {"minTotal": "NaN"},
        {"cursor": "next"},
        {"limit": 101},
    ],
)
def test_invalid_parameter_is_rejected(phone, query):
    response = phone.get("/purchases", **{"timeZone": "America/Cuiaba", **query})

    assert response.json["code"] == "invalid_request"
