from tests.support.factories import build_store
from tests.support.phone import get_rejection_codes


def build_create(**fields):
    return {"type": "createStore", "store": build_store(**fields)}


def test_created_store_is_in_the_snapshot(phone):
    store = phone.create_store()

    assert phone.read_snapshot()["stores"] == [{**store, "cnpj": None}]


def test_blank_city_is_stored_as_null(phone):
    assert phone.apply(build_create(city=" "))["stores"][0]["city"] is None


def test_same_name_in_another_city_is_another_store(phone):
    assert len(phone.apply(build_create(city="Cuiabá"), build_create(city="Sinop"))["stores"]) == 2


def test_store_created_on_two_phones_exists_once(phone, second_phone):
    store = phone.create_store(name="Mercado Ipê", city="Cuiabá")

    snapshot = second_phone.apply(build_create(name="mercado  IPE", city="cuiaba"))

    assert [listed["id"] for listed in snapshot["stores"]] == [store["id"]]


def test_checkout_at_a_duplicate_store_uses_the_surviving_one(phone, second_phone):
    store = phone.create_store()

    purchase_id = second_phone.buy_items({}, store=second_phone.create_store())

    assert phone.get(f"/purchases/{purchase_id}").json["store"]["id"] == store["id"]


def test_store_past_the_limit_is_rejected(phone):
    snapshot = phone.sync(*(build_create(name=f"Mercado {index}") for index in range(201)))

    assert get_rejection_codes(snapshot) == ["too_many_stores"]
