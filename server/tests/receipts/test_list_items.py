from datetime import timedelta

import pytest

from cesta_clara.common.clock import get_current_time
from tests.support.receipts import (
    build_line,
    build_link,
    build_receipt,
    import_receipt,
    put_links,
    read_preview,
)


def read_matched_names(phone, receipt):
    return [item["name"] for item in read_preview(phone, receipt)["matchedListItems"]]


def test_preview_offers_the_list_items_that_were_bought(phone):
    rice = phone.add_item(name="arroz")
    phone.add_item(name="Feijão")
    put_links(phone, build_link(name="Arroz"))

    preview = read_preview(phone, build_receipt())

    assert preview["matchedListItems"] == [{"id": rice["id"], "name": "arroz"}]


def test_only_the_chosen_items_leave_the_list(phone):
    rice, beans = phone.add_item(name="Arroz"), phone.add_item(name="Feijão")

    import_receipt(phone, build_receipt(), removeListItemIds=[rice["id"]])

    assert [item["id"] for item in phone.read_list_items()] == [beans["id"]]


def test_line_with_a_barcode_in_stock_matches_the_typed_list_item(phone):
    phone.add_stock_item(name="Leite integral", barcode="7890000010078")
    phone.add_item(name="Leite")
    line = build_line(description="LEITE UHT AURORA INT", barcode="7890000010078")

    assert read_matched_names(phone, build_receipt(line)) == ["Leite"]


def test_unconfirmed_suggestion_does_not_match_an_item_that_is_still_to_buy(phone):
    phone.add_item(name="Leite")
    line = build_line(description="LEITE UHT AURORA INT", barcode="7890000010078")

    assert read_matched_names(phone, build_receipt(line)) == []


def test_cart_item_that_resembles_a_line_matches_without_a_link(phone):
    phone.add_item(name="Arroz", inCart=True)

    assert read_matched_names(phone, build_receipt()) == ["Arroz"]


def test_cart_item_from_another_store_does_not_match(phone):
    phone.add_item(name="Pão francês", inCart=True, pricePaid="9.00")

    assert read_matched_names(phone, build_receipt()) == []


def test_rest_of_the_cart_is_offered_separately(phone):
    phone.add_item(name="Arroz", inCart=True)
    phone.add_item(name="Café")
    salt = phone.add_item(name="Sal", inCart=True)

    preview = read_preview(phone, build_receipt())

    assert preview["otherCartItems"] == [{"id": salt["id"], "name": "Sal"}]


@pytest.mark.parametrize("hours_after_edit", [-2, 24])
def test_cart_of_another_trip_is_not_offered(phone, hours_after_edit):
    phone.add_item(name="Arroz", inCart=True)
    issued_at = get_current_time() + timedelta(hours=hours_after_edit)

    preview = read_preview(phone, build_receipt(issued_at=issued_at))

    assert preview["matchedListItems"] == preview["otherCartItems"] == []
