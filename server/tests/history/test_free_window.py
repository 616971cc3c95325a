from datetime import timedelta

import pytest

from tests.support.history import grant_pro, read_history, read_history_totals


@pytest.fixture
def old_purchase_id(phone):
    return phone.buy_items({"name": "Caju", "pricePaid": "120.00"}, age=timedelta(days=120))


def test_window_ends_after_exactly_90_days(clock, phone):
    phone.buy_items({"pricePaid": "1.00"}, age=timedelta(days=90))
    phone.buy_items({"pricePaid": "2.00"}, age=timedelta(days=90, seconds=1))

    assert read_history_totals(phone) == ["1.00"]


def test_month_total_excludes_hidden_purchases(clock, phone):
    phone.buy_items({"pricePaid": "1.00"}, age=timedelta(days=90))
    phone.buy_items({"pricePaid": "2.00"}, age=timedelta(days=90, seconds=1))

    assert [month["total"] for month in read_history(phone)["months"]] == ["1.00"]


def test_hidden_purchase_is_not_found_by_id(phone, old_purchase_id):
    assert phone.get(f"/purchases/{old_purchase_id}").status_code == 404


@pytest.mark.usefixtures("old_purchase_id")
@pytest.mark.parametrize(
    "query", [{}, {"from": "2000-01-01"}, {"minTotal": "120"}, {"maxTotal": "1"}]
)
def test_filters_reveal_nothing_about_hidden_purchase(phone, query):
    page = read_history(phone, **query)

    assert page == {"purchases": [], "months": [], "hiddenCount": 1, "nextCursor": None}


@pytest.mark.usefixtures("old_purchase_id")
def test_hidden_purchase_is_not_suggested(phone):
    assert phone.get("/suggestions").json["items"] == []


@pytest.mark.usefixtures("old_purchase_id")
def test_hidden_purchase_reappears_on_upgrade(phone):
    grant_pro(phone, timedelta(days=30))

    page = read_history(phone)

    assert (len(page["purchases"]), page["hiddenCount"]) == (1, 0)


@pytest.mark.usefixtures("old_purchase_id")
def test_purchase_is_hidden_again_when_pro_expires(clock, phone):
    grant_pro(phone, timedelta(days=30))

    clock.shift(timedelta(days=30))

    assert read_history_totals(phone) == []
