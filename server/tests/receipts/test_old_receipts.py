"""A receipt over 90 days old becomes a purchase that a free user cannot open."""

from datetime import timedelta

import pytest

from cesta_clara.common.clock import get_current_time
from tests.support.history import grant_pro, read_history_totals
from tests.support.receipts import (
    build_line,
    build_receipt,
    create_ready_import,
    import_receipt,
    post_save,
    read_preview,
)

BARCODE = "7890000010078"


@pytest.fixture
def receipt():
    issued_at = get_current_time() - timedelta(days=120)
    return build_receipt(build_line(barcode=BARCODE), issued_at=issued_at)


def delete_purchase(phone, purchase_id):
    phone.apply({"type": "deletePurchase", "purchaseId": purchase_id, "revertStock": True})


def test_preview_says_that_it_will_be_hidden(phone, receipt):
    assert read_preview(phone, receipt)["isOutsideWindow"]


def test_preview_shows_the_stock_update(phone, receipt):
    phone.add_stock_item(barcode=BARCODE)

    assert read_preview(phone, receipt)["items"][0]["stockUpdate"]["addedQuantity"] == "1"


def test_preview_offers_the_list_items_that_were_bought(phone, receipt):
    phone.add_item(name="Leite", barcode=BARCODE)

    assert [item["name"] for item in read_preview(phone, receipt)["matchedListItems"]] == ["Leite"]


def test_save_and_its_retry_say_that_it_is_hidden(phone, receipt):
    import_id = create_ready_import(phone, receipt)

    assert [post_save(phone, import_id).json["isOutsideWindow"] for _ in range(2)] == [True, True]


def test_stock_of_a_free_user_is_updated(phone, receipt):
    phone.add_stock_item(barcode=BARCODE, quantity="1")

    import_receipt(phone, receipt)

    assert phone.read_stock_quantities() == ["2"]


def test_undo_takes_back_the_stock(phone, receipt):
    phone.add_stock_item(barcode=BARCODE, quantity="1")

    delete_purchase(phone, import_receipt(phone, receipt))

    assert phone.read_stock_quantities() == ["1"]


def test_undo_frees_the_access_key(phone, receipt):
    delete_purchase(phone, import_receipt(phone, receipt))

    assert post_save(phone, create_ready_import(phone, receipt)).status_code == 201


def test_receipt_that_became_hidden_after_its_import_is_not_deleted(clock, phone, receipt):
    grant_pro(phone, timedelta(days=1))
    phone.add_stock_item(barcode=BARCODE, quantity="1")
    purchase_id = import_receipt(phone, receipt)
    clock.shift(timedelta(days=2))

    delete_purchase(phone, purchase_id)

    assert phone.read_stock_quantities() == ["2"]


def test_purchase_appears_on_upgrade(phone, receipt):
    import_receipt(phone, receipt)

    grant_pro(phone, timedelta(days=1))

    assert read_history_totals(phone) == ["25.00"]


def test_second_import_does_not_name_the_hidden_purchase(phone, receipt):
    first_id, second_id = (create_ready_import(phone, receipt) for _ in range(2))
    post_save(phone, first_id)

    error = post_save(phone, second_id).json

    assert (error["code"], error["purchaseId"]) == ("receipt_already_imported", None)
