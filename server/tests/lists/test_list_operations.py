from datetime import timedelta

import pytest

from tests.support.factories import (
    build_add,
    build_delete,
    build_list_item,
    build_move,
    build_restore,
    build_update,
)
from tests.support.phone import get_rejection_codes


@pytest.fixture
def send_older_edit(clock, phone, second_phone):
    """Make an offline edit, then a newer one on another phone, and send the older one last."""

    def send_edits(older, newer):
        batch = phone.enqueue(older)
        clock.shift(timedelta(minutes=1))
        second_phone.apply(newer)
        return phone.send(batch)["list"]

    return send_edits


def fill_list(phone, item_count):
    phone.apply(*(build_add(build_list_item()) for _ in range(item_count)))


def test_added_item_reads_back_unchanged(phone):
    item = phone.add_item(quantity="1.5", unit="kg", pricePaid="5.50", barcode="7890000000000")

    assert phone.read_list_items() == [{**item, "category": "dairy"}]


def test_barcode_is_normalized(phone):
    phone.add_item(barcode="078000003864")

    assert phone.read_list_items()[0]["barcode"] == "0078000003864"


@pytest.mark.parametrize("name", ["  Pão \n francês ", "Pão francês\ud83e"])
def test_name_is_cleaned(phone, name):
    phone.add_item(name=name)

    assert phone.read_list_items()[0]["name"] == "Pão francês"


def test_excess_category_tags_do_not_reject_the_item(phone):
    phone.add_item(categoryTags=["en:" + "a" * 500] * 300)

    assert len(phone.read_list_items()) == 1


def test_update_changes_only_the_given_fields(phone):
    item = phone.add_item(quantity="3", pricePaid="2.00")

    phone.apply(build_update(item, inCart=True, pricePaid=None))

    assert phone.read_list_items() == [
        {**item, "category": "dairy", "inCart": True, "pricePaid": None}
    ]


def test_items_are_ordered_by_position(phone):
    first, second = phone.add_item(position=1024), phone.add_item(position=2048)

    phone.apply(build_move(second, -1024))

    assert [item["id"] for item in phone.read_list_items()] == [second["id"], first["id"]]


def test_deleted_item_leaves_the_list(phone):
    assert phone.apply(build_delete(phone.add_item()))["list"]["items"] == []


def test_restore_undoes_a_delete(phone):
    item = phone.add_item()

    assert phone.apply(build_delete(item), build_restore(item))["list"]["items"] == [
        {**item, "category": "dairy"}
    ]


def test_move_does_not_restore_a_deleted_item(phone):
    item = phone.add_item()

    assert phone.apply(build_delete(item), build_move(item, 1))["list"]["items"] == []


def test_older_update_loses(phone, send_older_edit):
    item = phone.add_item()

    result = send_older_edit(build_update(item, quantity="2"), build_update(item, quantity="3"))

    assert result["items"][0]["quantity"] == "3"


def test_older_update_does_not_restore_a_deleted_item(phone, send_older_edit):
    item = phone.add_item()

    assert send_older_edit(build_update(item, inCart=True), build_delete(item))["items"] == []


def test_older_delete_loses(phone, send_older_edit):
    item = phone.add_item()

    assert len(send_older_edit(build_delete(item), build_update(item, inCart=True))["items"]) == 1


def test_newer_update_restores_a_deleted_item(phone, second_phone):
    item = phone.add_item()
    phone.apply(build_delete(item))

    second_phone.apply(build_update(item, inCart=True))

    assert phone.read_list_items() == [{**item, "category": "dairy", "inCart": True}]


def test_newer_move_does_not_discard_a_tick(phone, send_older_edit):
    item = phone.add_item()

    result = send_older_edit(build_update(item, inCart=True), build_move(item, 7))

    assert result["items"] == [{**item, "category": "dairy", "inCart": True, "position": 7}]


def test_newest_list_name_wins(send_older_edit):
    older, newer = ({"type": "renameList", "name": name} for name in ("Feira", "Churrasco"))

    assert send_older_edit(older, newer)["name"] == "Churrasco"


def test_item_past_the_limit_is_rejected(phone):
    fill_list(phone, 500)

    assert get_rejection_codes(phone.sync(build_add(build_list_item()))) == ["list_full"]


def test_restore_past_the_limit_is_rejected(phone):
    item = phone.add_item()
    phone.apply(build_delete(item))
    fill_list(phone, 500)

    assert get_rejection_codes(phone.sync(build_restore(item))) == ["list_full"]


def test_item_of_another_user_cannot_be_edited(phone, other_user_phone):
    item = phone.add_item()

    snapshot = other_user_phone.sync(
        build_update(item, name="Other"), build_move(item, 1), build_delete(item)
    )

    assert get_rejection_codes(snapshot) == ["list_item_not_found"]
    assert phone.read_list_items() == [{**item, "category": "dairy"}]
