from datetime import timedelta

import pytest

from tests.support.factories import build_adjust
from tests.support.history import grant_pro


def build_deletion(purchase_id, revert_stock=True):
    return {"type": "deletePurchase", "purchaseId": purchase_id, "revertStock": revert_stock}


@pytest.fixture
def stock_item(phone):
    return phone.add_stock_item(quantity="1")


@pytest.fixture
def purchase_id(phone, stock_item):
    """Raises `stock_item` from 1 to 4, in two lines."""
    return phone.buy_items({"quantity": "2"}, {"quantity": "1"})


def test_deleted_purchase_is_not_found(phone, purchase_id):
    phone.apply(build_deletion(purchase_id))

    assert phone.get(f"/purchases/{purchase_id}").status_code == 404


def test_deletion_raises_the_purchases_revision(phone, purchase_id):
    snapshot = phone.apply(build_deletion(purchase_id))

    assert snapshot["purchasesRevision"] == snapshot["revision"]


@pytest.mark.parametrize(("revert_stock", "expected"), [(True, "1"), (False, "4")])
def test_stock_is_taken_back_only_on_request(phone, purchase_id, revert_stock, expected):
    phone.apply(build_deletion(purchase_id, revert_stock))

    assert phone.read_stock_quantities() == [expected]


def test_stock_never_goes_below_zero(phone, stock_item, purchase_id):
    phone.apply(build_adjust(stock_item, "-3"), build_deletion(purchase_id))

    assert phone.read_stock_quantities() == ["0"]


def test_deletion_on_two_phones_takes_stock_back_once(phone, second_phone, purchase_id):
    phone.apply(build_deletion(purchase_id))
    second_phone.apply(build_deletion(purchase_id))

    assert phone.read_stock_quantities() == ["1"]


def test_hidden_purchase_reveals_nothing_through_stock(phone, stock_item):
    phone.apply(build_deletion(phone.buy_items({"quantity": "2"}, age=timedelta(days=120))))

    assert phone.read_stock_quantities() == ["3"]


def test_purchase_of_another_user_is_not_deleted(phone, other_user_phone, purchase_id):
    other_user_phone.apply(build_deletion(purchase_id))

    assert phone.get(f"/purchases/{purchase_id}").status_code == 200


def test_hidden_purchase_is_not_deleted(phone):
    purchase_id = phone.buy_items({}, age=timedelta(days=120))

    phone.apply(build_deletion(purchase_id))

    grant_pro(phone, timedelta(days=1))
    assert phone.get(f"/purchases/{purchase_id}").status_code == 200
