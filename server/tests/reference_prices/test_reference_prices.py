from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import delete, select

from cesta_clara.reference_prices.models import ReferencePrice
from cesta_clara.users.models import User
from tests.support.phone import sign_in_phone
from tests.support.receipts import build_line, build_link, build_receipt, import_receipt
from tests.support.reference_prices import (
    BARCODE,
    PRICES,
    buy_on_each_phone,
    buy_product,
    import_on_each_phone,
)


def delete_purchase(phone, purchase_id):
    phone.apply({"type": "deletePurchase", "purchaseId": purchase_id, "revertStock": False})


def rename_only_store(phone, name):
    [store] = phone.read_snapshot()["stores"]
    phone.apply({"type": "renameStore", "storeId": store["id"], "name": name, "city": "Cuiabá"})


def test_three_users_give_their_median(phones, read_prices):
    buy_on_each_phone(phones)

    assert (read_prices(), read_prices("sampleCount")) == (["5.00"], [3])


def test_two_users_give_no_price(phones, read_prices):
    buy_product(phones[0], "4.00")
    buy_product(phones[1], "5.00")

    assert read_prices() == []


def test_one_user_three_times_gives_no_price(phones, read_prices):
    for other_phone in phones[1:]:
        other_phone.create_store()
    buy_on_each_phone([phones[0]] * 3)

    assert read_prices() == []


def test_median_of_an_even_count_is_rounded_half_up(phone, phones, read_prices):
    buy_on_each_phone(phones)
    buy_product(phone, "5.01")

    assert read_prices() == ["5.01"]


def test_only_the_latest_price_of_a_user_counts(phones, read_prices):
    buy_on_each_phone(phones)
    buy_product(phones[1], "8.00", age=timedelta(days=1))

    assert read_prices() == ["5.00"]


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"age": timedelta(days=91)}, id="older than 90 days"),
        pytest.param({"unit": "kg"}, id="priced per kg"),
    ],
)
def test_purchase_is_no_sample(phones, read_prices, run_nightly_task, options):
    buy_on_each_phone(phones, **options)
    run_nightly_task()

    assert read_prices() == []


def test_unpriced_item_is_no_sample(phones, read_prices):
    buy_product(phones[0], "4.00")
    buy_product(phones[1], "5.00")
    phones[2].buy_items({"barcode": BARCODE, "pricePaid": None}, {"name": "Café"})

    assert read_prices() == []


def test_linked_barcode_is_no_sample(phones, read_prices, run_nightly_task):
    for phone in phones:
        import_receipt(phone, build_receipt(), links=[build_link(barcode=BARCODE)])
    run_nightly_task()

    assert read_prices() == []


def test_typed_stores_match_by_normalized_name_and_city(phones, read_prices):
    for phone, name in zip(phones, ["Mercado Ipê", "MERCADO IPE", "Mercado Ipê"], strict=True):
        buy_product(phone, "5.00", store=phone.create_store(name=name))

    assert read_prices("storeName") == ["Mercado Ipê"]


def test_stores_in_other_cities_are_separate(phones, read_prices):
    for phone, city in zip(phones, ["Cuiabá", "Cuiabá", "Sinop"], strict=True):
        buy_product(phone, "5.00", store=phone.create_store(city=city))

    assert read_prices() == []


def test_store_with_a_cnpj_has_the_name_of_the_issuer(phones, read_prices):
    import_on_each_phone(phones)
    for phone in phones:
        rename_only_store(phone, "Perto da casa da mãe")

    assert read_prices("storeName") == ["Ipê Comércio Ltda"]


def test_private_names_are_not_published_when_no_receipt_is_left(phones, read_prices):
    for index, phone in enumerate(phones):
        delete_purchase(phone, import_receipt(phone, build_receipt()))
        rename_only_store(phone, f"Meu mercado {index}")
        buy_product(phone, "5.00", store=phone.read_snapshot()["stores"][0])

    assert read_prices() == []


def test_deleting_a_purchase_refreshes_the_price(phone, phones, read_prices, run_tasks):
    buy_on_each_phone(phones)
    purchase_id = buy_product(phone, "20.00")
    run_tasks()

    delete_purchase(phone, purchase_id)

    assert read_prices() == ["5.00"]


def test_merging_stores_refreshes_the_price(phones, read_prices, run_tasks):
    for phone, price in zip(phones[:2], PRICES, strict=False):
        import_receipt(phone, build_receipt(build_line(barcode=BARCODE, unit_price=price)))
    import_receipt(phones[2], build_receipt())
    [issuer_store] = phones[2].read_snapshot()["stores"]
    typed_store = phones[2].create_store()
    buy_product(phones[2], "9.00", store=typed_store)
    run_tasks()

    phones[2].apply(
        {
            "type": "mergeStores",
            "sourceStoreId": issuer_store["id"],
            "targetStoreId": typed_store["id"],
        }
    )

    assert read_prices() == ["5.00"]


def test_renaming_a_store_refreshes_the_price(phones, read_prices, run_tasks):
    for phone, name in zip(phones, ["Mercado Ipê", "Mercado Ipê", "Mercado Ip"], strict=True):
        buy_product(phone, "5.00", store=phone.create_store(name=name))
    run_tasks()

    rename_only_store(phones[2], "Mercado Ipê")

    assert read_prices() == ["5.00"]


def test_month_is_that_of_the_newest_sample(app, clock, read_prices):
    clock.move_to(datetime(2026, 3, 10, tzinfo=UTC))
    for age_days in (20, 60, 85):
        phone = sign_in_phone(app, f"shopper-{age_days}@example.com")
        buy_product(phone, "5.00", age=timedelta(days=age_days))

    assert read_prices("month") == ["2026-02"]


def test_row_keeps_its_month_when_samples_age_out(clock, phones, read_prices, run_nightly_task):
    buy_on_each_phone(phones)
    [month] = read_prices("month")

    clock.shift(timedelta(days=91))
    run_nightly_task()

    assert read_prices("month") == [month]


def test_nightly_task_makes_up_for_lost_tasks(phones, read_prices, task_queue, run_nightly_task):
    buy_on_each_phone(phones)
    task_queue.clear()

    run_nightly_task()

    assert read_prices() == ["5.00"]


def test_price_outlives_the_accounts(phones, read_prices, engine, run_tasks, run_nightly_task):
    buy_on_each_phone(phones)
    run_tasks()

    with engine.begin() as connection:
        connection.execute(delete(User))
    run_nightly_task()

    assert read_prices() == ["5.00"]


def test_row_contains_no_user_id(phones, engine, run_tasks):
    buy_on_each_phone(phones)
    run_tasks()

    with engine.connect() as connection:
        row_text = str(connection.execute(select(ReferencePrice)).one())

    assert [phone for phone in phones if str(phone.user_id) in row_text] == []


def test_purchase_without_barcodes_queues_no_task(phone, task_queue):
    phone.buy_items({"name": "Tomate"})

    assert task_queue == []


def test_invalid_barcode_is_refused(client):
    assert client.get("/api/v1/reference-prices?barcode=123").status_code == 422


def test_free_gift_is_not_a_sample(phones, read_prices):
    buy_on_each_phone(phones, age=timedelta(days=1))

    for phone in phones[:2]:
        buy_product(phone, "0.00")

    assert read_prices() == ["5.00"]
