from datetime import timedelta

import pytest
from sqlalchemy import update

from cesta_clara.stores.models import Store
from tests.support.phone import get_rejection_codes

CNPJ = "11222333000181"


@pytest.fixture
def source(phone):
    return phone.create_store(name="COMERCIAL IPE LTDA")


@pytest.fixture
def target(phone):
    return phone.create_store(name="Mercado Ipê")


def build_rename(store, name):
    return {"type": "renameStore", "storeId": store["id"], "name": name, "city": store["city"]}


def build_merge(source, target):
    return {"type": "mergeStores", "sourceStoreId": source["id"], "targetStoreId": target["id"]}


def set_cnpj(engine, store, cnpj):
    with engine.begin() as connection:
        connection.execute(update(Store).where(Store.id == store["id"]).values(cnpj=cnpj))


def read_store_id(phone, purchase_id):
    return phone.get(f"/purchases/{purchase_id}").json["store"]["id"]


def test_newest_name_wins(clock, phone, second_phone, source):
    older_batch = phone.enqueue(build_rename(source, "Older"))
    clock.shift(timedelta(minutes=1))
    second_phone.apply(build_rename(source, "Newer"))

    assert phone.send(older_batch)["stores"][0]["name"] == "Newer"


def test_name_of_another_store_is_rejected(phone, source, target):
    snapshot = phone.sync(build_rename(source, "mercado ipe"))

    assert get_rejection_codes(snapshot) == ["store_name_taken"]


def test_merged_store_keeps_its_name_and_takes_the_cnpj(engine, phone, source, target):
    set_cnpj(engine, source, CNPJ)

    assert phone.apply(build_merge(source, target))["stores"] == [{**target, "cnpj": CNPJ}]


def test_merged_store_takes_the_purchases(phone, source, target):
    purchase_id = phone.buy_items({}, store=source)

    phone.apply(build_merge(source, target))

    assert read_store_id(phone, purchase_id) == target["id"]


def test_different_cnpjs_do_not_merge(engine, phone, source, target):
    set_cnpj(engine, source, CNPJ)
    set_cnpj(engine, target, "11222333000262")

    assert get_rejection_codes(phone.sync(build_merge(source, target))) == ["store_cnpj_conflict"]


def test_late_checkout_follows_two_merges(phone, second_phone, source, target):
    final_store = phone.create_store(name="Ipê Centro")
    phone.apply(build_merge(source, target), build_merge(target, final_store))

    assert read_store_id(phone, second_phone.buy_items({}, store=source)) == final_store["id"]


def test_opposite_merges_on_two_phones_leave_one_store(phone, second_phone, source, target):
    phone.apply(build_merge(source, target))

    assert len(second_phone.apply(build_merge(target, source))["stores"]) == 1


def test_store_of_another_user_cannot_be_merged(phone, other_user_phone, source):
    snapshot = other_user_phone.sync(build_merge(source, other_user_phone.create_store()))

    assert get_rejection_codes(snapshot) == ["store_not_found"]
