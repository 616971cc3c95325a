from datetime import timedelta

import pytest
from sqlalchemy import func, select

from cesta_clara.auth.models import SignInCode, UserSession
from cesta_clara.cleanup.tasks import TOMBSTONE_LIFETIME
from cesta_clara.lists.models import ListItem
from cesta_clara.receipts.models import ReceiptImport
from cesta_clara.stock.models import StockItem
from tests.support.factories import (
    build_add,
    build_checkout,
    build_delete,
    build_list_item,
    build_stock_item,
    build_update,
)
from tests.support.phone import get_rejection_codes, sign_in_phone
from tests.support.receipts import build_receipt, create_ready_import

MINUTE = timedelta(minutes=1)


@pytest.fixture
def clean_up_after(app, clock):
    """Advances the clock, and runs every scheduled task."""

    def run_scheduled_tasks(delay):
        clock.shift(delay)
        celery = app.extensions["celery"]
        for entry in celery.conf.beat_schedule.values():
            celery.tasks[entry["task"]]()

    return run_scheduled_tasks


@pytest.fixture
def count_rows(engine):
    def count_model_rows(model):
        with engine.connect() as connection:
            return connection.execute(select(func.count()).select_from(model)).scalar_one()

    return count_model_rows


@pytest.fixture
def expire_tombstones(app, clean_up_after):
    """The phone's session expires meanwhile, so it signs in again and keeps its outbox."""

    def expire_and_sign_in(phone):
        clean_up_after(TOMBSTONE_LIFETIME + MINUTE)
        phone.token = sign_in_phone(app, phone.email).token

    return expire_and_sign_in


@pytest.mark.parametrize(("age", "expected"), [(timedelta(hours=23), 1), (timedelta(hours=25), 0)])
def test_code_is_kept_while_it_counts_toward_a_limit(
    client, clean_up_after, count_rows, age, expected
):
    client.post("/api/v1/auth/codes", json={"email": "shopper@example.com", "language": "en"})

    clean_up_after(age)

    assert count_rows(SignInCode) == expected


@pytest.mark.usefixtures("phone")
@pytest.mark.parametrize(("age", "expected"), [(timedelta(days=89), 1), (timedelta(days=91), 0)])
def test_session_is_kept_for_90_idle_days(clean_up_after, count_rows, age, expected):
    clean_up_after(age)

    assert count_rows(UserSession) == expected


@pytest.mark.parametrize(("age", "expected"), [(59 * MINUTE, 1), (61 * MINUTE, 0)])
def test_preview_is_kept_for_an_hour(phone, clean_up_after, count_rows, age, expected):
    create_ready_import(phone, build_receipt())

    clean_up_after(age)

    assert count_rows(ReceiptImport) == expected


@pytest.mark.parametrize(("age", "expected"), [(timedelta(days=179), 1), (timedelta(days=181), 0)])
def test_tombstones_are_kept_for_180_days(phone, clean_up_after, count_rows, age, expected):
    stock_item = build_stock_item()
    phone.apply(
        build_delete(phone.add_item()),
        {"type": "addStockItem", "item": stock_item},
        {"type": "deleteStockItem", "itemId": stock_item["id"]},
    )

    clean_up_after(age)

    assert (count_rows(ListItem), count_rows(StockItem)) == (expected, expected)


def test_late_edit_of_an_expired_item_is_reported(phone, second_phone, clock, expire_tombstones):
    item = phone.add_item()
    phone.apply(build_delete(item))
    clock.shift(MINUTE)
    batch = second_phone.enqueue(build_update(item, inCart=True))
    expire_tombstones(second_phone)

    snapshot = second_phone.send(batch)

    assert (get_rejection_codes(snapshot), snapshot["list"]["items"]) == (
        ["list_item_not_found"],
        [],
    )


def test_resent_addition_does_not_restore_an_expired_item(
    phone, second_phone, clock, expire_tombstones
):
    item = build_list_item()
    batch = phone.enqueue(build_add(item))
    phone.send(batch)
    clock.shift(MINUTE)
    second_phone.apply(build_delete(item))
    expire_tombstones(phone)

    assert phone.send(batch)["list"]["items"] == []


def test_expired_item_is_not_bought_twice(phone, second_phone, expire_tombstones):
    store, item = phone.create_store(), phone.add_item(pricePaid="1.00")
    batch = second_phone.enqueue(build_checkout(store, [item]))
    phone.apply(build_checkout(store, [item]))
    expire_tombstones(second_phone)

    assert get_rejection_codes(second_phone.send(batch)) == ["already_purchased"]


def test_late_deletion_of_a_merged_share_still_applies(phone, second_phone, expire_tombstones):
    phone.add_item(quantity="2")
    share = second_phone.add_item(quantity="1")
    batch = second_phone.enqueue(build_delete(share))
    expire_tombstones(second_phone)

    assert [item["quantity"] for item in second_phone.send(batch)["list"]["items"]] == ["2"]
