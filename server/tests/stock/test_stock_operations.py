from datetime import timedelta

import pytest

from tests.support.factories import build_adjust, build_stock_item
from tests.support.phone import get_rejection_codes


def build_operation(action, item, **fields):
    return {"type": f"{action}StockItem", "itemId": item["id"], **fields}


def test_added_item_reads_back_unchanged(phone):
    item = phone.add_stock_item(quantity="0", barcode="7890000000000")

    assert phone.read_snapshot()["stock"] == [item]


def test_update_changes_only_the_given_fields(phone):
    item = phone.add_stock_item()

    snapshot = phone.apply(build_operation("update", item, changes={"name": "Arroz"}))

    assert snapshot["stock"] == [{**item, "name": "Arroz"}]


def test_deleted_item_leaves_the_stock(phone):
    assert phone.apply(build_operation("delete", phone.add_stock_item()))["stock"] == []


def test_restore_undoes_a_delete(phone):
    item = phone.add_stock_item()

    snapshot = phone.apply(build_operation("delete", item), build_operation("restore", item))

    assert snapshot["stock"] == [item]


def test_deltas_of_two_phones_add_up_in_any_order(clock, phone, second_phone):
    item = phone.add_stock_item(quantity="5")
    older_batch = phone.enqueue(build_adjust(item, "-1"))
    clock.shift(timedelta(minutes=1))
    second_phone.apply(build_adjust(item, "3"))

    phone.send(older_batch)

    assert phone.read_stock_quantities() == ["7"]


@pytest.mark.parametrize(("delta", "expected"), [("-9", "0"), ("99999", "99999")])
def test_delta_stops_at_the_limits(phone, delta, expected):
    phone.apply(build_adjust(phone.add_stock_item(quantity="5"), delta))

    assert phone.read_stock_quantities() == [expected]


def test_delta_converts_to_a_unit_that_another_phone_chose(phone, second_phone):
    item = phone.add_stock_item(quantity="1", unit="kg")
    second_phone.apply(build_operation("update", item, changes={"quantity": "1000", "unit": "g"}))

    phone.apply(build_adjust(item, "-0.25"))

    assert phone.read_stock_quantities() == ["750"]


def test_older_count_does_not_erase_a_later_purchase(clock, phone, second_phone):
    item = phone.add_stock_item(quantity="1")
    older_batch = phone.enqueue(build_operation("update", item, changes={"quantity": "0"}))
    clock.shift(timedelta(minutes=1))
    second_phone.buy_items({"quantity": "2"})

    phone.send(older_batch)

    assert phone.read_stock_quantities() == ["3"]


def test_product_added_on_two_phones_is_one_row(phone, second_phone):
    phone.add_stock_item(name="Açúcar", quantity="2")
    second_phone.add_stock_item(name="acucar", quantity="1")

    assert phone.read_stock_quantities() == ["3"]


def test_delta_to_a_merged_item_reaches_the_surviving_row(phone, second_phone):
    phone.add_stock_item(quantity="2")

    second_phone.apply(build_adjust(second_phone.add_stock_item(quantity="1"), "4"))

    assert phone.read_stock_quantities() == ["7"]


def test_undo_of_a_merged_item_removes_only_its_share(phone, second_phone):
    phone.add_stock_item(quantity="0")

    second_phone.apply(build_operation("delete", second_phone.add_stock_item(quantity="1")))

    assert phone.read_stock_quantities() == ["0"]


def test_item_past_the_limit_is_rejected(phone):
    def build_additions(count):
        return [{"type": "addStockItem", "item": build_stock_item()} for _ in range(count)]

    for _ in range(4):
        phone.apply(*build_additions(500))

    assert get_rejection_codes(phone.sync(*build_additions(1))) == ["stock_full"]


def test_item_of_another_user_cannot_be_adjusted(phone, other_user_phone):
    snapshot = other_user_phone.sync(build_adjust(phone.add_stock_item(), "1"))

    assert get_rejection_codes(snapshot) == ["stock_item_not_found"]
