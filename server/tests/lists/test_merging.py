"""Two phones add the same product, and neither has seen the other's item."""

import pytest

from tests.support.factories import build_checkout, build_delete, build_restore, build_update
from tests.support.phone import get_rejection_codes


@pytest.fixture
def first_item(phone):
    return phone.add_item(name="Leite", quantity="2", position=1)


@pytest.fixture
def second_item(second_phone, first_item):
    return second_phone.add_item(name="leite", quantity="1", position=2)


def read_rows(phone):
    return [(item["name"], item["quantity"], item["inCart"]) for item in phone.read_list_items()]


def apply_after_seeing_the_merge(phone, *operations):
    return phone.send(phone.enqueue(*operations), phone.read_snapshot()["revision"])


def test_quantities_are_summed_in_one_row(phone, second_item):
    assert read_rows(phone) == [("Leite", "3", False)]


def test_convertible_units_are_summed(phone, second_phone):
    phone.add_item(name="Carne", quantity="1", unit="kg")
    second_phone.add_item(name="Carne", quantity="500", unit="g")

    assert read_rows(phone) == [("Carne", "1.5", False)]


def test_merged_row_keeps_the_scanned_barcode(phone, second_phone, first_item):
    second_phone.add_item(name="Leite", barcode="7890000000000")

    assert [item["barcode"] for item in phone.read_list_items()] == ["7890000000000"]


@pytest.mark.parametrize(
    ("first_fields", "second_fields"),
    [
        ({"unit": "l"}, {"unit": "un"}),
        ({"inCart": True}, {}),
        ({}, {"inCart": True}),
        ({"barcode": "7890000000000"}, {"barcode": "7890000000017"}),
        ({"quantity": "99999"}, {}),
    ],
)
def test_items_that_cannot_be_summed_stay_apart(phone, second_phone, first_fields, second_fields):
    phone.add_item(**first_fields)
    second_phone.add_item(**second_fields)

    assert len(phone.read_list_items()) == 2


def test_undo_on_the_second_phone_removes_only_its_share(second_phone, second_item):
    second_phone.apply(build_delete(second_item))

    assert read_rows(second_phone) == [("Leite", "2", False)]


def test_undo_on_the_first_phone_removes_only_its_share(phone, first_item, second_item):
    phone.apply(build_delete(first_item))

    assert read_rows(phone) == [("leite", "1", False)]


def test_restored_share_is_summed_again(second_phone, second_item):
    second_phone.apply(build_delete(second_item), build_restore(second_item))

    assert read_rows(second_phone) == [("Leite", "3", False)]


def test_quantity_typed_before_seeing_the_merge_changes_one_share(phone, first_item, second_item):
    phone.apply(build_update(first_item, quantity="5"))

    assert read_rows(phone) == [("Leite", "6", False)]


def test_quantity_typed_after_seeing_the_merge_is_the_total(phone, first_item, second_item):
    apply_after_seeing_the_merge(phone, build_update(first_item, quantity="5"))

    assert read_rows(phone) == [("Leite", "5", False)]


def test_delete_after_seeing_the_merge_removes_the_row(phone, first_item, second_item):
    apply_after_seeing_the_merge(phone, build_delete(first_item))

    assert read_rows(phone) == []


def test_renamed_share_becomes_its_own_row(second_phone, second_item):
    second_phone.apply(build_update(second_item, name="Leite de coco"))

    assert read_rows(second_phone) == [("Leite", "2", False), ("Leite de coco", "1", False)]


def test_ticked_share_goes_to_the_cart_alone(second_phone, second_item):
    second_phone.apply(build_update(second_item, inCart=True))

    assert read_rows(second_phone) == [("Leite", "2", False), ("leite", "1", True)]


def test_buying_one_share_leaves_the_other(phone, first_item, second_item):
    phone.apply(build_checkout(phone.create_store(), [{**first_item, "pricePaid": "4.00"}]))

    assert read_rows(phone) == [("leite", "1", False)]


def test_rejected_checkout_leaves_the_row_merged(phone, first_item, second_item):
    snapshot = phone.sync(build_checkout(phone.create_store(), [first_item]))

    assert get_rejection_codes(snapshot) == ["no_priced_item"]
    assert read_rows(phone) == [("Leite", "3", False)]


def test_late_edit_does_not_restore_a_share_of_a_bought_row(
    phone, second_phone, first_item, second_item
):
    merged_item = {**first_item, "quantity": "3", "pricePaid": "4.00"}
    apply_after_seeing_the_merge(phone, build_checkout(phone.create_store(), [merged_item]))

    second_phone.apply(build_update(second_item, quantity="4"))

    assert read_rows(phone) == []
