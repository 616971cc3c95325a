"""A typed store and its CNPJ have different keys, and must not show as two stores."""

from datetime import timedelta

import pytest

from tests.support.phone import sign_in_phone
from tests.support.receipts import build_line, build_receipt, import_receipt
from tests.support.reference_prices import (
    PRICES,
    buy_on_each_phone,
    buy_product,
    import_on_each_phone,
)

TYPED_NAME = "Mercado Ipê"
ISSUER_NAME = "Ipê Comércio Ltda"


@pytest.fixture
def other_phones(app):
    return [sign_in_phone(app, f"neighbor-{index}@example.com") for index in range(3)]


def merge_with_issuer(phone, *, keeps_typed_name=False):
    [typed_store] = phone.read_snapshot()["stores"]
    purchase_id = import_receipt(phone, build_receipt())
    issuer_store = phone.get(f"/purchases/{purchase_id}").json["store"]
    source, target = (
        (issuer_store, typed_store) if keeps_typed_name else (typed_store, issuer_store)
    )
    phone.apply(
        {"type": "mergeStores", "sourceStoreId": source["id"], "targetStoreId": target["id"]}
    )


@pytest.mark.parametrize("keeps_typed_name", [False, True])
def test_merged_store_is_shown_once(phones, read_prices, run_tasks, keeps_typed_name):
    buy_on_each_phone(phones)
    run_tasks()

    for phone in phones:
        merge_with_issuer(phone, keeps_typed_name=keeps_typed_name)

    assert read_prices("storeName") == [ISSUER_NAME]


def test_typed_store_that_takes_a_cnpj_is_shown_once(phones, read_prices, run_tasks):
    for phone in phones:
        buy_product(phone, "5.00", store=phone.create_store(name=ISSUER_NAME))
    run_tasks()

    for phone in phones:
        import_receipt(phone, build_receipt())

    assert read_prices("storeName") == [ISSUER_NAME]


def test_scanned_prices_follow_the_receipts_that_replace_them(phones, read_prices, run_tasks):
    purchase_ids = buy_on_each_phone(phones)
    run_tasks()

    for phone, price, purchase_id in zip(phones, PRICES, purchase_ids, strict=True):
        receipt = build_receipt(build_line(description="LEITE SERRA", unit_price=price))
        import_receipt(phone, receipt, replacePurchaseId=purchase_id)

    assert read_prices("storeName") == [ISSUER_NAME]


def test_earlier_row_stays_while_the_cnpj_has_no_price(phones, read_prices, run_tasks):
    buy_on_each_phone(phones)
    run_tasks()

    merge_with_issuer(phones[0])

    assert read_prices("storeName") == [TYPED_NAME]


def test_earlier_row_gives_way_to_a_later_price_of_the_cnpj(
    phones, other_phones, read_prices, run_tasks
):
    buy_on_each_phone(phones)
    run_tasks()
    for phone in phones:
        merge_with_issuer(phone)
    run_tasks()

    import_on_each_phone(other_phones)

    assert read_prices("storeName") == [ISSUER_NAME]


def test_price_that_three_users_still_give_is_not_hidden(
    phones, other_phones, read_prices, run_tasks
):
    buy_on_each_phone(phones)
    buy_on_each_phone(other_phones)
    run_tasks()

    for phone in phones:
        merge_with_issuer(phone)

    assert sorted(read_prices("storeName")) == [ISSUER_NAME, TYPED_NAME]


def test_one_contributor_cannot_hide_a_row(phones, other_phones, read_prices, run_tasks):
    buy_on_each_phone(phones)
    import_on_each_phone(other_phones)
    run_tasks()

    merge_with_issuer(phones[0])

    assert sorted(read_prices("storeName")) == [ISSUER_NAME, TYPED_NAME]


def test_one_later_shopper_cannot_hide_a_row_whose_samples_have_expired(
    clock, phone, phones, other_phones, read_prices, run_tasks
):
    buy_on_each_phone(phones, age=timedelta(days=89))
    run_tasks()
    clock.shift(timedelta(days=2))
    import_on_each_phone(other_phones)
    buy_product(phone, "5.00")

    merge_with_issuer(phone)

    assert sorted(read_prices("storeName")) == [ISSUER_NAME, TYPED_NAME]


def test_nightly_task_hides_a_duplicate_that_no_task_has_hidden(
    phones, read_prices, run_tasks, run_nightly_task, task_queue
):
    buy_on_each_phone(phones)
    run_tasks()
    for phone in phones:
        merge_with_issuer(phone, keeps_typed_name=True)
    task_queue.clear()

    run_nightly_task()

    assert read_prices("storeName") == [ISSUER_NAME]
