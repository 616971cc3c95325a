from datetime import timedelta

import pytest

from cesta_clara.common.clock import get_current_time
from tests.support.history import read_history_totals
from tests.support.receipts import (
    build_line,
    build_link,
    build_receipt,
    import_receipt,
    read_preview,
)

BARCODE = "7890000010078"
OTHER_BARCODE = "7890000010085"
SCANNED_RICE = {"name": "Arroz Grão Norte", "barcode": BARCODE, "pricePaid": "25.00"}


def replace_purchase(phone, manual_items, lines, **options):
    """Return the items of the receipt that replaced a purchase of `manual_items`."""
    manual_id = phone.buy_items(*manual_items)
    receipt = build_receipt(*lines)
    purchase_id = import_receipt(phone, receipt, replacePurchaseId=manual_id, **options)
    return phone.get(f"/purchases/{purchase_id}").json["items"]


def test_preview_offers_the_manual_purchase_of_the_same_local_day(clock, phone):
    clock.move_to(get_current_time().replace(hour=3, minute=30) + timedelta(days=1))
    phone.buy_items({}, age=timedelta(hours=24))
    same_day_id = phone.buy_items({}, age=timedelta(hours=20))

    preview = read_preview(phone, build_receipt())

    assert [purchase["id"] for purchase in preview["replaceablePurchases"]] == [same_day_id]


@pytest.mark.parametrize("links", [[build_link(name="Arroz")], []], ids=["linked", "unlinked"])
def test_replaced_purchase_counts_the_trip_once(phone, links):
    phone.add_stock_item(name="Arroz", quantity="1")
    manual_id = phone.buy_items({"name": "Arroz"})

    import_receipt(phone, build_receipt(), links=links, replacePurchaseId=manual_id)

    assert read_history_totals(phone) == ["25.00"]
    assert phone.read_stock_quantities() == ["2"]


def test_deleting_the_receipt_takes_back_the_stock_of_the_replaced_purchase(phone):
    phone.add_stock_item(name="Arroz", quantity="1")
    manual_id = phone.buy_items({"name": "Arroz"})
    receipt_id = import_receipt(phone, build_receipt(), replacePurchaseId=manual_id)

    phone.apply({"type": "deletePurchase", "purchaseId": receipt_id, "revertStock": True})

    assert phone.read_stock_quantities() == ["1"]


def test_purchase_of_another_user_is_not_replaced(phone, other_user_phone):
    import_receipt(phone, build_receipt(), replacePurchaseId=other_user_phone.buy_items({}))

    assert read_history_totals(other_user_phone) == ["1.00"]


def test_receipt_that_adds_less_than_the_replaced_purchase_loses_no_stock(phone):
    phone.add_stock_item(name="Ovos", quantity="0")
    manual_id = phone.buy_items({"name": "Ovos", "quantity": "30"})

    import_receipt(
        phone, build_receipt(), links=[build_link(name="Ovos")], replacePurchaseId=manual_id
    )

    assert phone.read_stock_quantities() == ["30"]


@pytest.mark.parametrize(("line_count", "expected"), [(1, "Bebida gelada"), (2, None)])
def test_manual_item_is_suggested_for_the_only_line_with_its_total(phone, line_count, expected):
    phone.buy_items({"name": "Bebida gelada", "pricePaid": "3.50"})
    lines = [build_line(description="XPT LT", unit_price="3.5")] * line_count

    suggestion = read_preview(phone, build_receipt(*lines))["items"][0]["receiptLine"]["suggestion"]

    assert (suggestion and suggestion["name"]) == expected


def test_line_keeps_the_scanned_product_whose_price_it_confirms(phone):
    [item] = replace_purchase(phone, [SCANNED_RICE], [build_line()])

    assert (item["name"], item["barcode"]) == ("Arroz Grão Norte", BARCODE)


def test_kept_product_is_suggested_but_not_linked(phone):
    [item] = replace_purchase(phone, [SCANNED_RICE], [build_line()])

    line = item["receiptLine"]
    assert (line["link"], line["suggestion"]["barcode"]) == (None, BARCODE)


def test_product_on_several_lines_keeps_its_barcode(phone):
    items = replace_purchase(phone, [SCANNED_RICE | {"quantity": "2"}], [build_line()] * 2)

    assert [item["barcode"] for item in items] == [BARCODE, BARCODE]


def test_linked_line_keeps_its_name_and_takes_the_barcode(phone):
    [item] = replace_purchase(phone, [SCANNED_RICE], [build_line()], links=[build_link()])

    assert (item["name"], item["barcode"]) == ("Arroz", BARCODE)


def test_category_separates_lines_with_equal_totals(phone):
    lines = [build_line(), build_line(description="SABAO PO 1KG", store_code="7")]

    items = replace_purchase(phone, [SCANNED_RICE], lines)

    assert [item["barcode"] for item in items] == [BARCODE, None]


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param([build_line(unit_price="24")], id="another price"),
        pytest.param([build_line(barcode=OTHER_BARCODE)], id="another barcode"),
        pytest.param([build_line(description="SABAO PO 1KG")], id="another category"),
        pytest.param([build_line(), build_line(store_code="7")], id="two candidates"),
    ],
)
def test_doubtful_line_takes_no_scanned_barcode(phone, lines):
    items = replace_purchase(phone, [SCANNED_RICE], lines)

    assert BARCODE not in [item["barcode"] for item in items]
