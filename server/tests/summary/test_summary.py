from datetime import datetime, timedelta
from decimal import Decimal

import pytest

from tests.support.history import grant_pro, read_history
from tests.support.phone import sign_in_phone
from tests.support.receipts import build_line, build_receipt, import_receipt


@pytest.fixture
def phone(app, clock):
    clock.move_to(datetime.fromisoformat("2030-03-15T12:00:00-04:00"))
    phone = sign_in_phone(app, "shopper@example.com")
    grant_pro(phone, timedelta(days=30))
    return phone


def read_summary(phone, time_zone="America/Cuiaba"):
    return phone.get("/summary", timeZone=time_zone).json


def import_at(phone, instant):
    import_receipt(phone, build_receipt(issued_at=instant))


def sum_totals(rows):
    return sum(Decimal(row["total"]) for row in rows)


def add_mixed_purchases(phone):
    """Spend 29.00 on a discounted receipt and 7.50 by hand, in two months and two stores."""
    lines = [build_line(description=name, unit_price="10") for name in ("ARROZ", "LEITE", "BANANA")]
    import_receipt(phone, build_receipt(*lines, discount="1"))
    items = [{"name": "Arroz", "pricePaid": "7.50"}, {"name": "Sabonete", "pricePaid": None}]
    phone.buy_items(*items, age=timedelta(days=200))


def test_shopper_without_purchases_gets_twelve_empty_months(phone):
    summary = read_summary(phone)

    assert [month["total"] for month in summary["months"]] == ["0.00"] * 12
    assert (summary["from"], summary["to"]) == ("2029-04-01", "2030-03-31")


def test_breakdowns_add_up_to_the_same_cent_with_a_discount(phone):
    add_mixed_purchases(phone)

    summary = read_summary(phone)

    sums = [sum_totals(summary[name]) for name in ("months", "categories", "stores")]
    assert sums == [Decimal("36.50")] * 3
    assert summary["total"] == "36.50"


def test_categories_with_spending_are_listed_largest_first(phone):
    add_mixed_purchases(phone)

    categories = [row["category"] for row in read_summary(phone)["categories"]]

    assert categories == ["pantry", "dairy", "produce"]


@pytest.mark.parametrize(
    ("time_zone", "expected_month"),
    [("America/Cuiaba", "2030-02"), ("America/Sao_Paulo", "2030-03")],
)
def test_months_follow_the_time_zone(phone, time_zone, expected_month):
    import_at(phone, "2030-02-28T23:30:00-04:00")

    months = read_summary(phone, time_zone)["months"]

    assert [month["month"] for month in months if month["purchaseCount"]] == [expected_month]


def test_purchase_before_the_first_month_is_left_out(phone):
    import_at(phone, "2029-03-31T23:59:59-04:00")
    import_at(phone, "2029-04-01T00:00:00-04:00")

    assert read_summary(phone)["purchaseCount"] == 1


def test_purchases_of_another_user_are_left_out(phone, other_user_phone):
    other_user_phone.buy_items({})

    assert read_summary(phone)["total"] == "0.00"


def test_summary_takes_one_query_after_authentication(phone, query_log):
    add_mixed_purchases(phone)
    query_log.clear()

    read_summary(phone)

    assert len(query_log) == 2


def test_history_of_a_category_agrees_with_its_bar(phone):
    add_mixed_purchases(phone)
    pantry = read_summary(phone)["categories"][0]

    history = read_history(phone, category="pantry")

    assert sum_totals(history["months"]) == Decimal(pantry["total"])
    assert [row["categoryTotal"] for row in history["purchases"]] == ["9.67", "7.50"]


def test_history_of_a_category_leaves_out_other_purchases(phone):
    add_mixed_purchases(phone)

    assert [row["total"] for row in read_history(phone, category="dairy")["purchases"]] == ["29.00"]
