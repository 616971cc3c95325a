from datetime import timedelta

from tests.support.receipts import build_line, build_receipt, import_receipt


def read_suggestions(phone):
    return phone.get("/suggestions").json["items"]


def test_most_often_bought_item_is_first(phone):
    phone.buy_items({"name": "Arroz"}, {"name": "Leite"})
    phone.buy_items({"name": "Leite"})

    assert [item["name"] for item in read_suggestions(phone)] == ["Leite", "Arroz"]


def test_spellings_of_a_name_are_one_suggestion_with_the_latest_details(phone):
    phone.buy_items({"name": "acucar"}, age=timedelta(days=2))
    phone.buy_items({"name": "Açúcar", "unit": "kg"})

    assert read_suggestions(phone) == [
        {"name": "Açúcar", "barcode": None, "unit": "kg", "category": "pantry", "count": 2}
    ]


def test_printed_description_is_suggested_in_sentence_case(phone):
    import_receipt(phone, build_receipt(build_line(description="ARROZ GRAO NORTE T1")))

    assert read_suggestions(phone)[0]["name"] == "Arroz grao norte t1"


def test_typed_name_keeps_its_capitals(phone):
    phone.buy_items({"name": "OMO"})

    assert read_suggestions(phone)[0]["name"] == "OMO"


def test_items_of_another_user_are_not_suggested(phone, other_user_phone):
    phone.buy_items({"name": "Arroz"})

    assert read_suggestions(other_user_phone) == []
