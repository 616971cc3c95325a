from datetime import timedelta

import pytest

from cesta_clara.sync.schemas import Snapshot
from tests.support.accounts import fill_account
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_add, build_adjust, build_list_item, build_update
from tests.support.phone import get_rejection_codes


def test_new_user_has_one_empty_unnamed_list(phone):
    snapshot = phone.read_snapshot()

    assert snapshot["list"] == {"name": "", "items": []}
    assert snapshot["stores"] == []


def test_snapshot_is_formatted_as_its_schema_would(phone):
    fill_account(phone)
    phone.add_item(quantity="1000", pricePaid="5.5", categoryTags=["en:milks"])
    phone.add_item(quantity="0.2500", unit="kg", lineTotal="10")
    phone.add_stock_item(quantity="0")

    snapshot = phone.sync({"type": "unknown"})

    assert snapshot == Snapshot.model_validate(snapshot).model_dump(mode="json", by_alias=True)


def test_reply_acknowledges_the_last_sequence(phone):
    snapshot = phone.sync(build_add(build_list_item()), build_add(build_list_item()))

    assert snapshot["lastAppliedSequence"] == 2


def test_sequences_are_per_phone(phone, second_phone):
    phone.add_item()

    assert second_phone.read_snapshot()["lastAppliedSequence"] == 0


def test_repeated_batch_changes_nothing(phone, second_phone):
    item = phone.add_item()
    batch = phone.enqueue(build_update(item, name="Leite integral"))
    phone.send(batch)
    expected = second_phone.sync(build_update(item, name="Leite desnatado"))

    snapshot = phone.send(batch)

    assert (snapshot["revision"], snapshot["list"]) == (expected["revision"], expected["list"])


def test_concurrent_copies_of_a_first_batch_apply_once(phone):
    batch = phone.enqueue(build_add(build_list_item()))

    snapshots = run_concurrently(*[lambda: phone.send(batch)] * 4)

    assert [snapshot["revision"] for snapshot in snapshots] == [1, 1, 1, 1]


def test_concurrent_copies_of_a_later_batch_apply_once(phone):
    batch = phone.enqueue(build_adjust(phone.add_stock_item(quantity="1"), "1"))

    run_concurrently(*[lambda: phone.send(batch)] * 4)

    assert phone.read_stock_quantities() == ["2"]


def test_unchanged_sections_are_null(phone):
    revision = phone.sync(build_add(build_list_item()))["revision"]
    phone.create_store()

    snapshot = phone.read_snapshot(knownRevision=revision)

    assert snapshot["list"] is None
    assert len(snapshot["stores"]) == 1


def test_phone_ahead_of_the_server_gets_every_section(phone):
    assert phone.read_snapshot(knownRevision=99)["list"] is not None


@pytest.mark.parametrize(
    "operation",
    [
        {"type": "unknown"},
        {"type": ["addListItem"]},
        {"type": "renameList", "name": "Feira", "editedAt": "yesterday"},
        build_add(build_list_item(name="   ")),
        build_add(build_list_item(name="a\0b")),
        build_add(build_list_item(quantity="0")),
        build_add(build_list_item(quantity="0.00001")),
        build_add(build_list_item(quantity="NaN")),
        build_add(build_list_item(pricePaid="1.999")),
        build_add(build_list_item(pricePaid=1.5)),
        build_add(build_list_item(barcode="7890000000001")),
        build_add(build_list_item(position=2**63)),
        build_update(build_list_item(), name=None),
    ],
)
def test_invalid_operation_is_rejected_and_the_rest_apply(phone, operation):
    snapshot = phone.sync(operation, build_add(build_list_item(name="Arroz")))

    assert snapshot["rejections"] == [{"sequence": 1, "code": "invalid_operation"}]
    assert [item["name"] for item in snapshot["list"]["items"]] == ["Arroz"]


def test_operation_without_a_sequence_fails_the_request(phone):
    assert phone.post_batch([{"type": "renameList", "name": "Feira"}]).status_code == 422


def test_retry_after_a_lost_reply_reports_the_rejection_again(phone):
    lost_batch = phone.enqueue({"type": "unknown"})
    phone.send(lost_batch)

    snapshot = phone.send(lost_batch + phone.enqueue(build_add(build_list_item())))

    assert get_rejection_codes(snapshot) == ["invalid_operation"]


def test_snapshot_reports_a_rejection_whose_reply_was_lost(phone):
    phone.sync({"type": "unknown"})

    assert get_rejection_codes(phone.read_snapshot()) == ["invalid_operation"]


def test_rejection_is_discarded_once_the_phone_has_dropped_the_operation(phone):
    phone.sync({"type": "unknown"})

    assert phone.sync(build_add(build_list_item()))["rejections"] == []


def test_fast_clock_does_not_let_an_older_edit_win(clock, phone, second_phone):
    item = phone.add_item()
    phone.clock_offset = timedelta(hours=1)
    older_batch = phone.enqueue(build_update(item, name="Older"))
    clock.shift(timedelta(minutes=1))
    second_phone.apply(build_update(item, name="Newer"))

    assert phone.send(older_batch)["list"]["items"][0]["name"] == "Newer"


def test_slow_clock_does_not_make_a_newer_edit_lose(clock, phone, second_phone):
    item = second_phone.add_item(name="Older")
    phone.clock_offset = timedelta(hours=-1)
    clock.shift(timedelta(minutes=1))

    assert phone.sync(build_update(item, name="Newer"))["list"]["items"][0]["name"] == "Newer"


def test_own_edits_apply_in_order_when_the_clock_is_set_back(phone):
    item = phone.add_item()
    batch = phone.enqueue(build_update(item, name="First"))
    phone.clock_offset = timedelta(hours=-1)
    batch += phone.enqueue(build_update(item, name="Second"))
    phone.clock_offset = timedelta(0)

    assert phone.send(batch)["list"]["items"][0]["name"] == "Second"


@pytest.mark.parametrize("edited_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"])
def test_extreme_edit_time_is_accepted(phone, edited_at):
    snapshot = phone.sync({**build_add(build_list_item()), "editedAt": edited_at})

    assert len(snapshot["list"]["items"]) == 1


def test_snapshot_takes_one_query_after_authentication(phone, query_log):
    phone.add_item()
    query_log.clear()

    phone.read_snapshot()

    assert len(query_log) == 2


def test_edit_takes_three_queries_after_authentication(phone, query_log):
    item = phone.add_item()
    query_log.clear()

    phone.apply(build_update(item, inCart=True))

    assert len(query_log) == 4


def test_phone_reads_every_section_after_a_restore_that_the_server_has_overtaken(app, phone):
    revision_before_restore = 2
    app.test_cli_runner().invoke(args=["mark-restored"])
    for _ in range(3):
        phone.add_item()

    snapshot = phone.read_snapshot(knownRevision=revision_before_restore)

    assert (snapshot["stores"], snapshot["stock"]) == ([], [])
